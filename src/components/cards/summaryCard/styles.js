import { StyleSheet } from 'react-native';

export const createStyles = ({ spacing }) =>
  StyleSheet.create({
    card: { gap: spacing.md },
    action: { justifyContent: 'flex-end' },
  });
