import { StyleSheet } from 'react-native';

export const createStyles = ({ colors }) =>
  StyleSheet.create({
    splash: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      backgroundColor: colors.background,
    },
  });
