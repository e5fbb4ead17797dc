import { StyleSheet } from 'react-native';
import { OVERSCAN } from './camera';

export const CONTROL_SIZE = 48;

export const createStyles = ({ colors, radius, shadow, spacing }) =>
  StyleSheet.create({
    layer: { flex: 1 },
    drawing: { position: 'absolute', left: -OVERSCAN, top: -OVERSCAN, pointerEvents: 'none' },
    controls: { position: 'absolute', top: spacing.xs, right: spacing.xs },
    controlTarget: { width: CONTROL_SIZE, height: CONTROL_SIZE, padding: 5 },
    control: {
      ...shadow,
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius,
      backgroundColor: colors.card,
    },
    pressedControl: { backgroundColor: colors.divider },
    scale: {
      position: 'absolute',
      top: spacing.sm,
      left: spacing.sm,
      paddingHorizontal: spacing.xs,
      paddingBottom: spacing.xs,
      borderRadius: radius,
      backgroundColor: colors.mapLand,
      pointerEvents: 'none',
    },
    scaleBar: { height: 5, borderWidth: 1, borderTopWidth: 0, borderColor: colors.textSecondary },
  });
