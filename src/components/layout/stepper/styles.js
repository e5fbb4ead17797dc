import { StyleSheet } from 'react-native';

const RING_SIZE = 38;
const MARKER_SIZE = 28;

export const createStyles = ({ colors, spacing }) =>
  StyleSheet.create({
    stepper: { flexDirection: 'row', paddingBottom: spacing.sm },
    step: { flex: 1, alignItems: 'center', gap: 2 },
    connector: {
      position: 'absolute',
      top: RING_SIZE / 2 - 1.5,
      left: '-50%',
      width: '100%',
      paddingHorizontal: RING_SIZE / 2 + spacing.xs,
    },
    line: { height: 3, borderRadius: 2, backgroundColor: colors.divider },
    ring: { padding: (RING_SIZE - MARKER_SIZE) / 2, borderRadius: RING_SIZE / 2 },
    currentRing: { backgroundColor: colors.header },
    marker: {
      alignItems: 'center',
      justifyContent: 'center',
      width: MARKER_SIZE,
      height: MARKER_SIZE,
      borderRadius: MARKER_SIZE / 2,
      backgroundColor: colors.divider,
    },
    reached: { backgroundColor: colors.selected },
  });
