import { StyleSheet } from 'react-native';

export const createStyles = ({ colors, radius, sizes, spacing }) =>
  StyleSheet.create({
    viewfinder: {
      width: '100%',
      aspectRatio: 5 / 4,
      maxHeight: 360,
      alignItems: 'center',
      gap: spacing.lg,
      padding: spacing.md,
      paddingTop: spacing.xxl,
      overflow: 'hidden',
      borderRadius: radius,
      backgroundColor: colors.black,
    },
    frame: { flex: 1, aspectRatio: 1 },
    instruction: {
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.xs,
      borderRadius: radius,
      backgroundColor: colors.scrim,
    },
    torch: {
      position: 'absolute',
      top: spacing.sm,
      right: spacing.sm,
      borderRadius: sizes.touchTarget / 2,
      backgroundColor: colors.scrim,
    },
    prompt: {
      alignItems: 'center',
      gap: spacing.sm,
      padding: spacing.xl,
      borderRadius: radius,
      backgroundColor: colors.surface,
    },
    promptAction: { alignSelf: 'stretch', marginTop: spacing.sm },
  });
