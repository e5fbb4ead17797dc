import { StyleSheet } from 'react-native';

export const createStyles = ({ colors, radius, sizes }) =>
  StyleSheet.create({
    button: {
      alignItems: 'center',
      justifyContent: 'center',
      width: sizes.touchTarget,
      height: sizes.touchTarget,
      borderRadius: sizes.touchTarget / 2,
    },
    filled: { backgroundColor: colors.card, borderRadius: radius },
  });
