import { StyleSheet } from 'react-native';

export const createStyles = ({ colors, spacing }) =>
  StyleSheet.create({
    entry: { flexDirection: 'row', gap: spacing.md, marginTop: spacing.md },
    rail: { alignItems: 'center' },
    connector: { flex: 1, width: 2, marginBottom: -spacing.md, backgroundColor: colors.divider },
    body: { flex: 1, paddingBottom: spacing.xs },
    titleRow: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      justifyContent: 'space-between',
      alignItems: 'center',
      columnGap: spacing.sm,
    },
    details: { marginTop: spacing.sm, paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  });
