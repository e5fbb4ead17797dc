import { StyleSheet } from 'react-native';

export const createStyles = ({ spacing }) =>
  StyleSheet.create({
    scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.gutter },
    content: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
    group: { flexDirection: 'row', gap: spacing.sm },
  });
