import { StyleSheet } from 'react-native';

export const createStyles = ({ colors, radius, sizes, spacing }) =>
  StyleSheet.create({
    row: { justifyContent: 'center', minHeight: sizes.control, paddingVertical: spacing.sm },
    box: {
      alignItems: 'center',
      justifyContent: 'center',
      width: 26,
      height: 26,
      borderWidth: 2,
      borderColor: colors.inputBorder,
      borderRadius: radius,
    },
    checkedBox: { borderColor: colors.selected, backgroundColor: colors.selected },
  });
