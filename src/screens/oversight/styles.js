import { StyleSheet } from 'react-native';

export const createStyles = ({ spacing }) =>
  StyleSheet.create({
    banner: { marginHorizontal: spacing.gutter, marginVertical: spacing.md },
    statusLine: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'space-between',
      columnGap: spacing.sm,
      marginTop: spacing.xs,
    },
    codeCard: { alignSelf: 'stretch', alignItems: 'center', paddingBottom: spacing.xs },
  });
