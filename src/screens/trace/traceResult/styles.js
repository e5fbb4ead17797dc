import { StyleSheet } from 'react-native';

export const STAGE_AVATAR_SIZE = 40;
export const GAUGE_SIZE = 56;

export const createStyles = ({ colors, radius, spacing }) =>
  StyleSheet.create({
    textColumn: { flex: 1, gap: 2 },
    centered: { alignSelf: 'center' },
    pressed: { opacity: 0.7 },

    verifiedBand: {
      gap: spacing.md,
      paddingHorizontal: spacing.gutter,
      paddingBottom: spacing.lg,
      backgroundColor: colors.header,
    },
    badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
    verifiedCard: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      padding: spacing.md,
      borderRadius: radius,
      backgroundColor: colors.card,
    },
    infoIcon: { position: 'absolute', top: spacing.md, right: spacing.md },
    mismatchBand: { backgroundColor: colors.errorHeader },
    mismatchContent: { alignItems: 'center', gap: spacing.xs, paddingHorizontal: spacing.gutter },
    recallBanner: {
      flexDirection: 'row',
      alignSelf: 'stretch',
      gap: spacing.md,
      padding: spacing.md,
      borderRadius: radius,
      borderWidth: 2,
      borderColor: colors.white,
      backgroundColor: colors.errorHeader,
    },
    productHeading: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      marginBottom: spacing.xs,
    },
    thumbnail: { width: 64, height: 64, borderRadius: radius, backgroundColor: colors.surface },

    timeline: { paddingTop: spacing.xl, paddingHorizontal: spacing.gutter },
    stage: { paddingBottom: spacing.xl },
    stageConnector: {
      position: 'absolute',
      top: STAGE_AVATAR_SIZE,
      bottom: 0,
      left: STAGE_AVATAR_SIZE / 2 - 1,
      width: 2,
      backgroundColor: colors.divider,
    },
    stageRow: { flexDirection: 'row', gap: spacing.md },
    stageHeading: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'space-between',
      columnGap: spacing.sm,
      paddingRight: spacing.xl,
    },
    stageChevron: { position: 'absolute', top: 3, right: -spacing.xs },
    stageStatus: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
    stageFailures: {
      gap: spacing.sm,
      marginTop: spacing.sm,
      marginLeft: STAGE_AVATAR_SIZE + spacing.md,
    },

    sections: { gap: spacing.lg, paddingHorizontal: spacing.gutter, paddingBottom: spacing.xl },
    section: { gap: spacing.sm },
    originCard: { gap: spacing.lg, padding: spacing.md },
    belowMap: { paddingTop: spacing.xl },
    highlight: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
    },
    gauge: {
      width: GAUGE_SIZE,
      height: GAUGE_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
    },
    gaugeRing: { position: 'absolute', inset: 0, transform: [{ rotate: '-90deg' }] },
    photos: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.sm },
    photo: {
      flexGrow: 1,
      flexBasis: '40%',
      aspectRatio: 4 / 3,
      borderRadius: radius,
      backgroundColor: colors.surface,
    },
  });
