import { StyleSheet } from 'react-native';

export const createStyles = ({ spacing }) =>
  StyleSheet.create({
    languageSwitch: { marginRight: spacing.sm },
    // The overlap hides the seam that pixel rounding leaves under the header.
    scene: { marginTop: -1 },
    brand: {
      flexGrow: 1,
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.xs,
      paddingHorizontal: spacing.gutter,
      paddingTop: spacing.sm,
      paddingBottom: spacing.xl,
    },
    largeTagline: { fontSize: 17, lineHeight: 26 },
    actions: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingBottom: spacing.lg },
  });
