import { StyleSheet } from 'react-native';

export const createStyles = ({ colors, radius, spacing }) =>
  StyleSheet.create({
    container: { gap: spacing.lg },
    frame: {
      height: 220,
      overflow: 'hidden',
      borderRadius: radius,
      backgroundColor: colors.mapWater,
    },
    crosshair: {
      position: 'absolute',
      inset: 0,
      alignItems: 'center',
      justifyContent: 'center',
      pointerEvents: 'none',
    },
    fields: { flexDirection: 'row', gap: spacing.sm },
    field: { flex: 1 },
  });
