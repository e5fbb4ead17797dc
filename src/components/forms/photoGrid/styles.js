import { StyleSheet } from 'react-native';

export const createStyles = ({ colors, radius, sizes, spacing, tones }) =>
  StyleSheet.create({
    grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
    cell: { width: '33.33%', padding: spacing.xs },
    tile: { width: '100%', aspectRatio: 1, borderRadius: radius, backgroundColor: colors.surface },
    missingTile: {
      alignItems: 'center',
      justifyContent: 'flex-end',
      paddingBottom: spacing.md,
      backgroundColor: tones.error.background,
    },
    removeButton: {
      position: 'absolute',
      top: 0,
      right: 0,
      alignItems: 'center',
      justifyContent: 'center',
      width: sizes.touchTarget,
      height: sizes.touchTarget,
    },
    removeIcon: { padding: spacing.xs, borderRadius: spacing.md, backgroundColor: colors.selected },
  });
