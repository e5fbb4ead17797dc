import { StyleSheet } from 'react-native';

export const createStyles = ({ colors, radius, spacing }) =>
  StyleSheet.create({
    connection: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    shrinkingText: { flexShrink: 1 },
    facilityDetails: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      gap: spacing.sm,
      marginTop: -spacing.xs,
      marginBottom: spacing.xs,
    },
    actions: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingTop: spacing.sm },
    shortcuts: {
      flexDirection: 'row',
      overflow: 'hidden',
      borderRadius: radius,
      backgroundColor: colors.surface,
    },
    shortcut: {
      flex: 1,
      alignItems: 'center',
      gap: spacing.xs,
      paddingHorizontal: spacing.xs,
      paddingVertical: spacing.md,
    },
    inbox: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
  });
