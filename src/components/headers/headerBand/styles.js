import { StyleSheet } from 'react-native';

export const createStyles = ({ spacing }) =>
  StyleSheet.create({
    content: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
  });
