import { StyleSheet } from 'react-native';

export const createStyles = ({ spacing }) =>
  StyleSheet.create({
    content: { flexGrow: 1, gap: spacing.lg },
  });
