import { StyleSheet } from 'react-native';

export const createStyles = ({ colors, radius, sizes, spacing }) =>
  StyleSheet.create({
    group: { gap: spacing.sm },
    card: {
      justifyContent: 'center',
      minHeight: sizes.control,
      padding: spacing.md,
      borderWidth: 1.5,
      borderColor: colors.divider,
      borderRadius: radius,
    },
    selectedCard: { borderColor: colors.selected, backgroundColor: colors.surface },
    selectedAvatar: { backgroundColor: colors.background },
  });
