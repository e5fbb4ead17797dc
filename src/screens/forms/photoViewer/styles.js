import { StyleSheet } from 'react-native';

export const createStyles = ({ colors, spacing }) =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.black },
    viewport: { flex: 1, overflow: 'hidden' },
    photo: { flex: 1 },
    failure: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.md,
      padding: spacing.xxl,
    },
    controls: { flexDirection: 'row', justifyContent: 'space-between', padding: spacing.lg },
  });
