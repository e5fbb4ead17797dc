import { StyleSheet } from 'react-native';

const SHEET_RADIUS = 18;

export const createStyles = ({ colors, spacing }) =>
  StyleSheet.create({
    overlay: { flex: 1, backgroundColor: colors.scrim },
    backdrop: { flexGrow: 1, minHeight: spacing.xxl },
    sheet: {
      flexShrink: 1,
      borderTopLeftRadius: SHEET_RADIUS,
      borderTopRightRadius: SHEET_RADIUS,
      backgroundColor: colors.card,
    },
    header: {
      flexDirection: 'row',
      alignItems: 'center',
      padding: spacing.sm,
      paddingTop: spacing.md,
      paddingLeft: spacing.gutter,
    },
    title: { flex: 1, paddingVertical: spacing.sm },
    fixedContent: { flexShrink: 1 },
    padded: { gap: spacing.lg, paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
    footer: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingVertical: spacing.md },
  });
