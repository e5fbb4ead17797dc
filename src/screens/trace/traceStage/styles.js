import { StyleSheet } from 'react-native';

export const createStyles = ({ colors, spacing }) =>
  StyleSheet.create({
    failures: { gap: spacing.sm, padding: spacing.gutter },
    site: { flexDirection: 'row' },
    siteRow: { flex: 1 },
    siteAction: {
      justifyContent: 'center',
      paddingRight: spacing.md,
      borderBottomWidth: 1,
      borderBottomColor: colors.divider,
    },
    event: { borderBottomWidth: 1, borderBottomColor: colors.divider },
    eventHeading: {
      flexDirection: 'row',
      gap: spacing.md,
      paddingHorizontal: spacing.gutter,
      paddingVertical: spacing.md,
    },
    eventText: { flex: 1, alignItems: 'flex-start', gap: 2 },
    eventDetail: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingBottom: spacing.lg },
  });
