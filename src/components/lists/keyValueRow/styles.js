import { StyleSheet } from 'react-native';

export const createStyles = ({ colors, spacing }) =>
  StyleSheet.create({
    row: { flexDirection: 'row', gap: spacing.lg, paddingVertical: 5 },
    totalRow: {
      alignItems: 'center',
      marginTop: spacing.sm,
      paddingTop: spacing.md,
      paddingBottom: 0,
      borderTopWidth: StyleSheet.hairlineWidth,
      borderTopColor: colors.inputBorder,
    },
    label: { maxWidth: '55%' },
    value: { flex: 1, alignItems: 'flex-end' },
    valueText: { maxWidth: '100%' },
  });
