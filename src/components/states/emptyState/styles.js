import { StyleSheet } from 'react-native';

export const createStyles = ({ spacing }) =>
  StyleSheet.create({
    container: { flexGrow: 1, justifyContent: 'center', gap: spacing.xl, padding: spacing.gutter },
    picture: { alignItems: 'center' },
    texts: { gap: spacing.sm, paddingHorizontal: spacing.sm },
  });
