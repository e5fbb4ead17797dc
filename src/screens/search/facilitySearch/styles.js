import { StyleSheet } from 'react-native';

export const createStyles = ({ colors, radius, shadow, spacing }) =>
  StyleSheet.create({
    viewSwitch: { marginRight: spacing.sm, marginBottom: spacing.xs },
    searchRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    searchField: { flex: 1 },
    activeFilter: { alignSelf: 'flex-start' },
    districtSearch: { marginHorizontal: spacing.gutter, marginBottom: spacing.sm },
    districtList: { height: 420, flexShrink: 1 },
    map: { flex: 1 },
    mapFooter: {
      position: 'absolute',
      left: spacing.lg,
      right: spacing.lg,
      bottom: spacing.lg,
      pointerEvents: 'box-none',
    },
    selectedCard: { ...shadow, borderRadius: radius, backgroundColor: colors.card },
    matchCount: {
      ...shadow,
      alignSelf: 'center',
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.sm,
      borderRadius: spacing.xl,
      backgroundColor: colors.card,
    },
  });
