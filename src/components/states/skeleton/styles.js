import { StyleSheet } from 'react-native';

export const createStyles = ({ colors, radius, sizes, spacing }) =>
  StyleSheet.create({
    container: { flexShrink: 1, gap: 28, padding: spacing.gutter, overflow: 'hidden' },
    card: { height: 160, borderRadius: radius, backgroundColor: colors.skeleton },
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    avatar: {
      width: sizes.avatar,
      height: sizes.avatar,
      borderRadius: sizes.avatar / 2,
      backgroundColor: colors.skeleton,
    },
    texts: { flex: 1, gap: spacing.sm },
    line: { height: 14, borderRadius: radius, backgroundColor: colors.skeleton },
    title: { width: '75%' },
    subtitle: { width: '50%' },
    value: { width: 56 },
  });
