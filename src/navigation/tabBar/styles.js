import { StyleSheet } from 'react-native';

export const createStyles = ({ colors, spacing }) =>
  StyleSheet.create({
    bar: { borderTopWidth: 1, borderTopColor: colors.divider, backgroundColor: colors.background },
    notice: { paddingHorizontal: spacing.gutter, borderRadius: 0 },
    tabs: { flexDirection: 'row' },
    tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: spacing.sm },
    indicator: {
      alignItems: 'center',
      justifyContent: 'center',
      width: 58,
      height: 30,
      borderRadius: 15,
      backgroundColor: colors.background,
    },
    selectedIndicator: { backgroundColor: colors.header },
  });
