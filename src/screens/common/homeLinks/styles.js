import { StyleSheet } from 'react-native';

export const createStyles = ({ colors, radius, spacing }) =>
  StyleSheet.create({
    shortcuts: {
      flexDirection: 'row',
      overflow: 'hidden',
      borderRadius: radius,
      backgroundColor: colors.surface,
    },
    shortcut: {
      flex: 1,
      alignItems: 'center',
      gap: spacing.xs,
      paddingHorizontal: spacing.xs,
      paddingVertical: spacing.md,
    },
  });
