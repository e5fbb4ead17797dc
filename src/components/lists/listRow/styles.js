import { StyleSheet } from 'react-native';

export const createStyles = ({ colors, radius, sizes, spacing }) =>
  StyleSheet.create({
    container: {
      justifyContent: 'center',
      minHeight: sizes.control,
      paddingVertical: 14,
      borderColor: colors.divider,
    },
    row: { paddingHorizontal: spacing.gutter, borderBottomWidth: 1 },
    flush: { borderBottomWidth: 1 },
    card: {
      paddingHorizontal: 14,
      borderWidth: 1,
      borderRadius: radius,
      backgroundColor: colors.card,
    },
  });
