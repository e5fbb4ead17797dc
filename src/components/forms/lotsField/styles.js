import { StyleSheet } from 'react-native';

export const createStyles = ({ colors, spacing }) =>
  StyleSheet.create({
    gutter: { paddingHorizontal: spacing.gutter },
    list: { borderTopWidth: 1, borderBottomWidth: 1, borderColor: colors.divider },
    preview: { gap: 0, paddingTop: spacing.sm, paddingBottom: 0 },
    adjust: { alignSelf: 'flex-start' },
    weights: { gap: spacing.md, padding: spacing.md },
  });
