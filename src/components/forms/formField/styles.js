import { StyleSheet } from 'react-native';

export const createStyles = ({ colors, radius, sizes, spacing }) =>
  StyleSheet.create({
    signButton: {
      justifyContent: 'center',
      width: sizes.touchTarget,
      height: sizes.touchTarget,
      marginLeft: -spacing.xs,
    },
    signKey: {
      alignItems: 'center',
      paddingVertical: 6,
      borderRadius: radius,
      backgroundColor: colors.surface,
    },
    prompt: { gap: spacing.sm, marginTop: spacing.sm },
    datePicker: { alignItems: 'center' },
  });
