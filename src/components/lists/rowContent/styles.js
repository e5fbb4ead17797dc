import { StyleSheet } from 'react-native';

export const createStyles = ({ spacing }) =>
  StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    // The trailing column wraps below the texts when it leaves them less than their flexBasis.
    columns: {
      flex: 1,
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'flex-end',
      columnGap: spacing.sm,
    },
    texts: { flexGrow: 1, flexShrink: 1, flexBasis: 100 },
    trailing: { alignItems: 'flex-end', gap: 2, maxWidth: '100%' },
    stackedTrailing: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'space-between',
      columnGap: spacing.sm,
      width: '100%',
      marginTop: spacing.xs,
    },
  });
