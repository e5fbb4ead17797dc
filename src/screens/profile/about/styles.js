import { StyleSheet } from 'react-native';

export const createStyles = ({ spacing }) =>
  StyleSheet.create({
    brand: { alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.sm },
  });
