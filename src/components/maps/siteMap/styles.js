import { StyleSheet } from 'react-native';
import { MARKER_SIZE } from './markers';

const HALO_SIZE = 64;

export const createStyles = ({ colors, spacing }) =>
  StyleSheet.create({
    frame: { overflow: 'hidden', backgroundColor: colors.mapWater },
    embedded: { height: 240 },
    fullScreen: { flex: 1 },
    markerAnchor: {
      position: 'absolute',
      width: HALO_SIZE,
      height: HALO_SIZE,
      marginLeft: -HALO_SIZE / 2,
      marginTop: -HALO_SIZE / 2,
      alignItems: 'center',
      justifyContent: 'center',
      pointerEvents: 'box-none',
    },
    halo: {
      position: 'absolute',
      inset: 0,
      borderRadius: HALO_SIZE / 2,
      opacity: 0.25,
      pointerEvents: 'none',
    },
    marker: {
      minWidth: MARKER_SIZE,
      height: MARKER_SIZE,
      paddingHorizontal: spacing.xs,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: MARKER_SIZE / 2,
      borderWidth: 2,
      borderColor: colors.white,
    },
    enlarged: { transform: [{ scale: 1.25 }] },
  });
