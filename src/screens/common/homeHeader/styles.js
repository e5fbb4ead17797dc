import { StyleSheet } from 'react-native';

export const createStyles = ({ spacing }) =>
  StyleSheet.create({
    connection: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    shrinkingText: { flexShrink: 1 },
    facilityDetails: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      gap: spacing.sm,
      marginTop: -spacing.xs,
      marginBottom: spacing.xs,
    },
  });
