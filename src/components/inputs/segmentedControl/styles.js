import { StyleSheet } from 'react-native';

export const createStyles = ({ colors, radius, sizes, spacing }) =>
  StyleSheet.create({
    control: { flexDirection: 'row', borderRadius: radius, backgroundColor: colors.card },
    outlined: { borderWidth: 1.5, borderColor: colors.inputBorder },
    touchArea: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget, padding: 3 },
    stretched: { flexGrow: 1, flexShrink: 1 },
    divided: { borderLeftWidth: StyleSheet.hairlineWidth, borderLeftColor: colors.inputBorder },
    segment: {
      flexGrow: 1,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.xs,
      paddingHorizontal: spacing.sm,
      borderRadius: radius - 2,
    },
    selectedSegment: { backgroundColor: colors.selected },
    label: { flexShrink: 1, fontSize: 14 },
  });
