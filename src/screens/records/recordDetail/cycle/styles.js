import { StyleSheet } from 'react-native';

export const CHART_HEIGHT = 84;
const AXIS_WIDTH = 32;

export const createStyles = ({ spacing }) =>
  StyleSheet.create({
    card: { gap: spacing.xs, paddingVertical: spacing.md },
    chart: { flexDirection: 'row', height: CHART_HEIGHT },
    valueAxis: { minWidth: AXIS_WIDTH, justifyContent: 'space-between' },
    plot: { flex: 1, overflow: 'hidden' },
    dateAxis: { flexDirection: 'row', justifyContent: 'space-between', marginLeft: AXIS_WIDTH },
  });
