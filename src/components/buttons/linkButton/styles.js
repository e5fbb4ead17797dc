import { StyleSheet } from 'react-native';

export const createStyles = ({ sizes, spacing }) =>
  StyleSheet.create({
    link: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.sm,
      minHeight: sizes.touchTarget,
      minWidth: sizes.touchTarget,
    },
    label: { flexShrink: 1 },
  });
