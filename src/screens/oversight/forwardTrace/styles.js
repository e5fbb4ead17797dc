import { StyleSheet } from 'react-native';

export const createStyles = ({ colors, spacing }) =>
  StyleSheet.create({
    summary: {
      gap: spacing.md,
      paddingHorizontal: spacing.gutter,
      paddingTop: spacing.sm,
      paddingBottom: spacing.lg,
    },
    dispatches: {
      gap: spacing.sm,
      marginHorizontal: spacing.gutter,
      marginVertical: spacing.md,
      paddingLeft: spacing.md,
      borderLeftWidth: 3,
      borderLeftColor: colors.header,
    },
  });
