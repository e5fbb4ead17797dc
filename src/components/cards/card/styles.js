import { StyleSheet } from 'react-native';

export const createStyles = ({ colors, radius, spacing }) =>
  StyleSheet.create({
    card: { padding: spacing.lg, borderRadius: radius },
    outlined: { borderWidth: 1, borderColor: colors.divider, backgroundColor: colors.card },
  });
