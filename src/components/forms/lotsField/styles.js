import { StyleSheet } from 'react-native';

export const createStyles = ({ colors, radius, spacing }) =>
  StyleSheet.create({
    gutter: { paddingHorizontal: spacing.gutter },
    list: { borderTopWidth: 1, borderBottomWidth: 1, borderColor: colors.divider },
    adjust: { alignSelf: 'flex-start', marginVertical: -spacing.md },
    weights: {
      gap: spacing.md,
      padding: spacing.md,
      borderRadius: radius,
      backgroundColor: colors.surface,
    },
  });
