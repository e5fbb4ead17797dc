import { StyleSheet } from 'react-native';

export const createStyles = ({ radius, shadow, spacing }) =>
  StyleSheet.create({
    host: { position: 'absolute', inset: 0, pointerEvents: 'none' },
    toast: {
      ...shadow,
      alignSelf: 'stretch',
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      marginHorizontal: spacing.md,
      padding: spacing.lg,
      borderRadius: radius,
      pointerEvents: 'none',
    },
    message: { flex: 1 },
  });
