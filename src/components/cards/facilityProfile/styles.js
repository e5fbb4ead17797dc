import { StyleSheet } from 'react-native';

export const createStyles = ({ colors, spacing }) =>
  StyleSheet.create({
    inset: { paddingHorizontal: spacing.gutter },
    band: { gap: spacing.sm, paddingBottom: spacing.lg, backgroundColor: colors.header },
    summary: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
    map: { height: 200 },
    facts: { paddingTop: spacing.md },
    pinNote: { marginBottom: spacing.sm },
  });
