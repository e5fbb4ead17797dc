import { StyleSheet } from 'react-native';

export const createStyles = ({ spacing }) =>
  StyleSheet.create({
    add: { alignSelf: 'flex-start', marginBottom: -spacing.md },
  });
