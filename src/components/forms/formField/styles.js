import { StyleSheet } from 'react-native';

export const createStyles = ({ colors, radius, spacing }) =>
  StyleSheet.create({
    signButton: { marginLeft: -spacing.md, borderRadius: radius, backgroundColor: colors.surface },
    prompt: { gap: spacing.sm, marginTop: spacing.sm },
    datePicker: { alignItems: 'center' },
  });
