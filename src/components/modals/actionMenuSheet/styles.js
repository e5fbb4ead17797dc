import { StyleSheet } from 'react-native';

export const createStyles = ({ sizes, spacing }) =>
  StyleSheet.create({
    action: {
      justifyContent: 'center',
      minHeight: sizes.control,
      paddingHorizontal: spacing.gutter,
      paddingVertical: spacing.sm,
    },
  });
