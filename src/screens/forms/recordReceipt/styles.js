import { StyleSheet } from 'react-native';

export const createStyles = ({ spacing }) =>
  StyleSheet.create({
    // It overlaps the title bar, whose sync indicator must stay tappable.
    result: {
      alignItems: 'center',
      gap: spacing.sm,
      marginTop: -spacing.xxl,
      pointerEvents: 'none',
    },
  });
