import { StyleSheet } from 'react-native';

export const createStyles = ({ spacing }) =>
  StyleSheet.create({
    content: { paddingBottom: spacing.xl },
    inset: { paddingHorizontal: spacing.gutter },
  });
