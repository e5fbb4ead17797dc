import { StyleSheet } from 'react-native';

const BAR_HEIGHT = 22;

export const createStyles = ({ colors, spacing, tones }) =>
  StyleSheet.create({
    material: { gap: spacing.md },
    step: {
      flexDirection: 'row',
      columnGap: spacing.sm,
      borderTopWidth: StyleSheet.hairlineWidth,
      borderTopColor: colors.divider,
    },
    term: { width: '40%', paddingVertical: spacing.xs },
    plot: { flex: 1, justifyContent: 'center' },
    bar: { height: BAR_HEIGHT, minWidth: 2, borderRadius: 2 },
    connector: {
      position: 'absolute',
      width: 1,
      height: '50%',
      backgroundColor: colors.inputBorder,
    },
    incomingConnector: { top: 0 },
    outgoingConnector: { bottom: 0 },
    opening: { backgroundColor: colors.text },
    received: { backgroundColor: tones.success.text },
    produced: { backgroundColor: tones.success.text },
    used: { backgroundColor: tones.transport.text },
    sent: { backgroundColor: tones.transport.text },
    lost: { backgroundColor: colors.primary },
    closing: { backgroundColor: colors.text },
  });
