import { StyleSheet } from 'react-native';

export const createStyles = () =>
  StyleSheet.create({
    circle: { alignItems: 'center', justifyContent: 'center', borderRadius: '50%' },
  });
