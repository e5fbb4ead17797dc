import { StyleSheet } from 'react-native';

import { CORNER_SIZE } from '../fieldOutline/styles';

export const createStyles = ({ colors, spacing, typography }) =>
  StyleSheet.create({
    input: {
      // With a lineHeight, iOS draws the text of a single-line input off centre.
      fontFamily: typography.input.fontFamily,
      fontSize: typography.input.fontSize,
      flex: 1,
      minWidth: 0,
      padding: 0,
      paddingBottom: CORNER_SIZE,
      color: colors.text,
    },
    multiline: {
      ...typography.input,
      minHeight: 80,
      paddingTop: spacing.xs,
      textAlignVertical: 'top',
    },
    accessory: { justifyContent: 'center', marginTop: -CORNER_SIZE },
  });
