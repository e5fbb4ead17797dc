import { StyleSheet } from 'react-native';

export const createStyles = ({ spacing }) =>
  StyleSheet.create({
    label: { marginBottom: spacing.xs, fontSize: 14 },
  });
