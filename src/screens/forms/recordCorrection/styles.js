import { StyleSheet } from 'react-native';

export const createStyles = ({ spacing }) =>
  StyleSheet.create({
    changes: { gap: spacing.md },
    values: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
    value: { flexShrink: 1 },
    sealedValue: { textDecorationLine: 'line-through' },
  });
