import { StyleSheet } from 'react-native';

export const createStyles = ({ shadow, spacing }) =>
  StyleSheet.create({
    floating: {
      ...shadow,
      position: 'absolute',
      right: spacing.gutter,
      bottom: spacing.lg,
      paddingHorizontal: spacing.xl,
    },
  });
