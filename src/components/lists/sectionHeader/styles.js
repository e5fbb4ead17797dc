import { StyleSheet } from 'react-native';

export const createStyles = ({ colors, spacing }) =>
  StyleSheet.create({
    header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    row: { paddingHorizontal: spacing.gutter, paddingTop: spacing.xl, paddingBottom: spacing.sm },
    flush: { paddingTop: spacing.xs },
    band: {
      paddingHorizontal: spacing.gutter,
      paddingVertical: 7,
      backgroundColor: colors.surface,
    },
    title: { flex: 1 },
    // The touch target overflows the header, whose height is then the same without an action.
    action: { justifyContent: 'flex-end', marginVertical: -spacing.md },
  });
