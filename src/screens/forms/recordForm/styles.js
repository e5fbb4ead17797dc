import { StyleSheet } from 'react-native';

export const createStyles = ({ spacing }) =>
  StyleSheet.create({
    // The width is reserved so that the title does not reflow with each save.
    saveStatus: { minWidth: 78, marginRight: spacing.sm },
    narrowSaveStatus: { minWidth: 44, maxWidth: 64 },
    totals: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      justifyContent: 'space-between',
      columnGap: spacing.md,
    },
  });
