import { StyleSheet } from 'react-native';

export const createStyles = ({ colors, radius, sizes, spacing }) =>
  StyleSheet.create({
    button: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.sm,
      minHeight: sizes.control,
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.xs,
      borderRadius: radius,
      borderWidth: 1,
    },
    primary: { backgroundColor: colors.primary, borderColor: colors.primary },
    secondary: { borderColor: colors.text },
    danger: { borderColor: colors.error },
    label: { flexShrink: 1 },
  });
