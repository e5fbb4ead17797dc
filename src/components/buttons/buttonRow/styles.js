import { StyleSheet } from 'react-native';

export const createStyles = ({ spacing }) =>
  StyleSheet.create({
    row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
    cell: { flexGrow: 1, minWidth: '47%', maxWidth: '100%' },
    // A short label gives up width, so that a long one still fits beside it.
    narrowCell: { minWidth: '38%' },
  });
