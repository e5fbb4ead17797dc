import { StyleSheet } from 'react-native';

export const createStyles = ({ colors, radius, sizes, spacing, typography }) =>
  StyleSheet.create({
    field: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingLeft: spacing.md,
      borderRadius: radius,
      backgroundColor: colors.card,
    },
    outlined: { borderWidth: 1, borderColor: colors.inputBorder },
    input: {
      // With a lineHeight, iOS draws the text of a single-line input off centre.
      fontFamily: typography.body.fontFamily,
      fontSize: typography.body.fontSize,
      flex: 1,
      minWidth: 0,
      minHeight: sizes.touchTarget,
      paddingHorizontal: spacing.sm,
      paddingVertical: 0,
      color: colors.text,
    },
  });
