import { StyleSheet } from 'react-native';

// A fixed height keeps the search field still while the number of results changes.
const RESULTS_HEIGHT = 600;

export const createStyles = ({ spacing }) =>
  StyleSheet.create({
    results: { height: RESULTS_HEIGHT, flexShrink: 1 },
    searchField: { marginHorizontal: spacing.gutter, marginBottom: spacing.md },
  });
