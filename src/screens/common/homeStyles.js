import { StyleSheet } from 'react-native';

export const createStyles = ({ spacing }) =>
  StyleSheet.create({
    actions: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingTop: spacing.sm },
    inbox: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
  });
