import { StyleSheet } from 'react-native';

export const createStyles = ({ colors, radius, spacing }) =>
  StyleSheet.create({
    card: {
      flexDirection: 'row',
      paddingVertical: spacing.md,
      borderRadius: radius,
      backgroundColor: colors.card,
    },
    item: { flexGrow: 1, flexShrink: 1, minWidth: '25%', paddingHorizontal: spacing.xs },
    dividedItem: { borderLeftWidth: 1, borderLeftColor: colors.divider },
  });
