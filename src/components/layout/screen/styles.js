import { StyleSheet } from 'react-native';

export const createStyles = ({ colors, spacing }) =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.background },
    scrollContent: { flexGrow: 1 },
    fixedContent: { flex: 1 },
    padded: {
      gap: spacing.lg,
      paddingHorizontal: spacing.gutter,
      paddingTop: spacing.sm,
      paddingBottom: spacing.xl,
    },
    statusBarBackground: { backgroundColor: colors.header },
    // Cuts off the space that the header reserves for the status bar.
    headerClip: { overflow: 'hidden' },
    footer: {
      gap: spacing.md,
      paddingHorizontal: spacing.gutter,
      paddingVertical: spacing.md,
      borderTopWidth: 1,
      borderTopColor: colors.divider,
    },
  });
