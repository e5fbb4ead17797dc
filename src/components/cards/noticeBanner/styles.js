import { StyleSheet } from 'react-native';

export const createStyles = ({ spacing }) =>
  StyleSheet.create({
    banner: { flexDirection: 'row', gap: 10, padding: spacing.md },
    content: { flex: 1 },
    action: { alignSelf: 'flex-start', justifyContent: 'flex-start', marginBottom: -spacing.md },
  });
