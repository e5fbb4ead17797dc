import { StyleSheet } from 'react-native';

export const createStyles = ({ spacing }) =>
  StyleSheet.create({
    pondsLink: { paddingHorizontal: spacing.sm },
    searchRow: { flexDirection: 'row', gap: 10 },
    searchField: { flex: 1 },
    notice: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.md },
  });
