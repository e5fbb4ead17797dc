import { StyleSheet } from 'react-native';

const SHUTTER_SIZE = 64;

export const createStyles = ({ colors, radius, spacing }) =>
  StyleSheet.create({
    field: { gap: spacing.md },
    heading: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
    suggestion: {
      alignItems: 'center',
      gap: spacing.md,
      padding: spacing.xxl,
      borderWidth: 1.5,
      borderStyle: 'dashed',
      borderColor: colors.inputBorder,
      borderRadius: radius,
    },
    camera: { flex: 1, backgroundColor: colors.black },
    closeButton: { margin: spacing.sm },
    viewfinder: { flex: 1 },
    shutterRing: {
      alignSelf: 'center',
      margin: spacing.xl,
      padding: spacing.xs,
      borderWidth: 3,
      borderColor: colors.white,
      borderRadius: SHUTTER_SIZE,
    },
    shutter: {
      width: SHUTTER_SIZE,
      height: SHUTTER_SIZE,
      borderRadius: SHUTTER_SIZE / 2,
      backgroundColor: colors.white,
    },
  });
