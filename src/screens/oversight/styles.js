import { StyleSheet } from 'react-native';

export const createStyles = ({ spacing }) =>
  StyleSheet.create({
    banner: { marginHorizontal: spacing.gutter, marginVertical: spacing.md },
    codeCard: { alignSelf: 'stretch', alignItems: 'center', paddingBottom: spacing.xs },
  });
