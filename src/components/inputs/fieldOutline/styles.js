import { StyleSheet } from 'react-native';

const BORDER_WIDTH = 1.5;

/** The part of the outline above the body. Content adds it as bottom padding to look centred. */
export const CORNER_SIZE = 10;

export const createStyles = ({ radius, sizes, spacing }) =>
  StyleSheet.create({
    notchRow: { flexDirection: 'row', alignItems: 'flex-end' },
    leftCorner: {
      width: CORNER_SIZE,
      height: CORNER_SIZE,
      borderTopWidth: BORDER_WIDTH,
      borderLeftWidth: BORDER_WIDTH,
      borderTopLeftRadius: radius,
    },
    label: { flexShrink: 1, paddingHorizontal: 6, fontSize: 14, lineHeight: 2 * CORNER_SIZE },
    rightCorner: {
      flexGrow: 1,
      width: CORNER_SIZE,
      height: CORNER_SIZE,
      borderTopWidth: BORDER_WIDTH,
      borderRightWidth: BORDER_WIDTH,
      borderTopRightRadius: radius,
    },
    body: {
      flexDirection: 'row',
      gap: spacing.sm,
      minHeight: sizes.touchTarget,
      paddingHorizontal: spacing.lg - BORDER_WIDTH,
      borderWidth: BORDER_WIDTH,
      borderTopWidth: 0,
      borderBottomLeftRadius: radius,
      borderBottomRightRadius: radius,
    },
  });
