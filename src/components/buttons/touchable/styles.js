import { StyleSheet } from 'react-native';

export const createStyles = ({ colors }) =>
  StyleSheet.create({
    opacity: { opacity: 0.7 },
    highlight: { backgroundColor: colors.pressed },
    disabled: { opacity: 0.5 },
  });
