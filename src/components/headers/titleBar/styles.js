import { StyleSheet } from 'react-native';

export const createStyles = ({ spacing }) =>
  StyleSheet.create({
    bar: {
      flexDirection: 'row',
      alignItems: 'center',
      minHeight: 60,
      paddingLeft: spacing.gutter,
      paddingRight: spacing.md,
      paddingTop: spacing.xs,
    },
    barWithBackButton: { paddingLeft: spacing.sm },
    title: { flex: 1 },
    right: { flexDirection: 'row', alignItems: 'center', marginLeft: spacing.sm },
  });
