import { StyleSheet } from 'react-native';

import { CORNER_SIZE } from '../fieldOutline/styles';

export const createStyles = ({ colors, spacing, typography }) =>
  StyleSheet.create({
    input: {
      ...typography.input,
      flex: 1,
      minWidth: 0,
      padding: 0,
      paddingBottom: CORNER_SIZE,
      color: colors.text,
    },
    multiline: { minHeight: 80, paddingTop: spacing.xs, textAlignVertical: 'top' },
    accessory: { justifyContent: 'center', marginTop: -CORNER_SIZE },
  });
