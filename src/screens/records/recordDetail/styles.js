import { StyleSheet } from 'react-native';

const BAR_HEIGHT = 8;

export const createStyles = ({ colors, radius, spacing, tones }) =>
  StyleSheet.create({
    badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
    lastUpdated: { paddingVertical: 0 },
    changedValue: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      justifyContent: 'flex-end',
      columnGap: spacing.sm,
      maxWidth: '100%',
    },
    valueText: { maxWidth: '100%' },
    previousValue: { textDecorationLine: 'line-through' },
    balanceCard: { gap: spacing.sm },
    balanceTexts: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'baseline',
      columnGap: spacing.sm,
    },
    balanceTrack: {
      height: BAR_HEIGHT,
      borderRadius: BAR_HEIGHT / 2,
      overflow: 'hidden',
      backgroundColor: tones.hatchery.background,
    },
    balanceFill: { height: BAR_HEIGHT, backgroundColor: tones.hatchery.solid },
    qrCard: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.sm,
      padding: spacing.sm,
    },
    qrCode: { padding: 10, borderRadius: radius, backgroundColor: colors.white },
    qrTexts: { flexGrow: 1, flexShrink: 1, flexBasis: 100, gap: 2 },
  });
