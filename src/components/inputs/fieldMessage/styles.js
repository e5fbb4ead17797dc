import { StyleSheet } from 'react-native';

export const createStyles = ({ spacing }) =>
  StyleSheet.create({
    message: { marginTop: spacing.xs, paddingHorizontal: spacing.lg },
  });
