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
    label: { flexShrink: 1, maxWidth: '66%' },
    value: { flex: 1, alignItems: 'flex-end' },
    // Wide enough for a badge on one line.
    elementValue: { minWidth: '48%' },
    valueText: { maxWidth: '100%' },
  });
