import { StyleSheet } from 'react-native';

export const createStyles = ({ spacing }) =>
  StyleSheet.create({
    district: { gap: spacing.lg },
    position: { gap: spacing.sm },
  });
