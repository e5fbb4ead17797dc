import { StyleSheet } from 'react-native';

export const createStyles = ({ colors, radius, sizes, spacing }) =>
  StyleSheet.create({
    field: { gap: spacing.sm },
    cells: { flexDirection: 'row', gap: spacing.xs },
    cell: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      height: sizes.control,
      borderWidth: 1.5,
      borderColor: colors.inputBorder,
      borderRadius: radius,
    },
    secondGroupStart: { marginLeft: spacing.sm },
    activeCell: { borderColor: colors.text, backgroundColor: colors.surface },
    invalidCell: { borderColor: colors.error },
    // iOS ignores touches below opacity 0.01. The tiny font keeps the caret at the end after a tap.
    input: { position: 'absolute', inset: 0, opacity: 0.02, color: 'transparent', fontSize: 1 },
  });
