import { StyleSheet } from 'react-native';

export const createStyles = ({ spacing }) =>
  StyleSheet.create({
    result: { alignItems: 'center', gap: spacing.sm, marginTop: -spacing.sm },
  });
