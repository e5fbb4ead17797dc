import { StyleSheet } from 'react-native';

export const createStyles = ({ radius, spacing }) =>
  StyleSheet.create({
    // The row keeps the badge at its content width inside a stretching parent.
    container: { flexDirection: 'row', maxWidth: '100%' },
    badge: {
      flexDirection: 'row',
      flexShrink: 1,
      alignItems: 'center',
      gap: spacing.xs,
      paddingHorizontal: spacing.sm,
      paddingVertical: 2,
      borderRadius: radius,
    },
    label: { flexShrink: 1 },
  });
