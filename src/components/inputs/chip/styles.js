import { StyleSheet } from 'react-native';

export const createStyles = ({ colors, sizes, spacing }) =>
  StyleSheet.create({
    touchArea: { justifyContent: 'center', minHeight: sizes.touchTarget },
    chip: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.xs,
      minHeight: 36,
      paddingHorizontal: spacing.lg,
      borderRadius: sizes.touchTarget,
      backgroundColor: colors.surface,
    },
    selectedChip: { backgroundColor: colors.selected },
    label: { fontSize: 14 },
  });
