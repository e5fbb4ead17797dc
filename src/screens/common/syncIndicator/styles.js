import { StyleSheet } from 'react-native';

export const createStyles = ({ colors, radius, sizes, spacing, tones }) =>
  StyleSheet.create({
    touchTarget: {
      justifyContent: 'center',
      minHeight: sizes.touchTarget,
      marginRight: spacing.sm,
    },
    badge: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.xs,
      paddingHorizontal: 10,
      paddingVertical: 6,
      borderRadius: radius,
    },
    warning: { backgroundColor: tones.warning.background },
    error: { backgroundColor: tones.error.background },
    notice: { marginHorizontal: spacing.gutter, marginBottom: spacing.sm },
    operation: {
      paddingHorizontal: spacing.gutter,
      borderBottomWidth: 1,
      borderBottomColor: colors.divider,
    },
    explanation: { marginLeft: sizes.avatar + spacing.md, marginTop: -spacing.sm },
    actions: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      columnGap: spacing.xl,
      minHeight: spacing.md,
    },
  });
