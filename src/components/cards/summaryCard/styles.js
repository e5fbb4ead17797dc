import { StyleSheet } from 'react-native';

export const createStyles = ({ colors, spacing }) =>
  StyleSheet.create({
    card: { gap: spacing.md },
    avatar: { backgroundColor: colors.background },
    action: { justifyContent: 'flex-end' },
  });
