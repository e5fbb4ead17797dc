import { StyleSheet } from 'react-native';

export const createStyles = ({ spacing }) =>
  StyleSheet.create({
    signButton: { marginLeft: -spacing.md },
    prompt: { gap: spacing.sm, marginTop: spacing.sm },
    datePicker: { alignItems: 'center' },
  });
