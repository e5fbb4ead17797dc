import { StyleSheet } from 'react-native';

export const createStyles = ({ spacing }) =>
  StyleSheet.create({
    user: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    userTexts: { flex: 1 },
    editButton: { marginRight: -spacing.sm },
    facility: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
  });
