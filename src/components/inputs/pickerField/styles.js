import { StyleSheet } from 'react-native';

import { CORNER_SIZE } from '../fieldOutline/styles';

export const createStyles = ({ spacing }) =>
  StyleSheet.create({
    content: {
      flex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      paddingBottom: CORNER_SIZE,
    },
    value: { flex: 1 },
  });
