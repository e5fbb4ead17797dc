import { useState } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import AppText from '../../../../components/text/appText';
import { useStyles, useTheme } from '../../../../themes';
import { getAxisRange, projectSamples } from './controller';
import { CHART_HEIGHT, createStyles } from './styles';

const MARKER_RADIUS = 4;
// Half a caption's line height, which centres the axis labels on their grid lines.
const TOP = 9;
const BOTTOM = CHART_HEIGHT - TOP;

/** Draws two or more `samples` (`{ date, value }`, oldest first). `summary` is for screen readers. */
const LineChart = ({ samples, axisStep, color, summary }) => {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const [width, setWidth] = useState(0);

  const range = getAxisRange(
    samples.map(({ value }) => value),
    axisStep,
  );
  const area = { top: TOP, width: width - MARKER_RADIUS, height: BOTTOM - TOP };
  const points = projectSamples(samples, range, area);
  const line = `M${points.map(({ x, y }) => `${x} ${y}`).join('L')}`;
  const lastPoint = points.at(-1);

  return (
    <View accessible role='img' aria-label={summary} style={styles.chart}>
      <View style={styles.valueAxis}>
        {[range.max, range.min].map((value) => (
          <AppText key={value} variant='caption' color='textSecondary'>
            {value}
          </AppText>
        ))}
      </View>
      <View style={styles.plot} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        <Svg width={width} height={CHART_HEIGHT} fill='none'>
          <Path d={`M0 ${TOP}H${width}M0 ${BOTTOM}H${width}`} stroke={colors.divider} />
          <Path d={`${line}V${BOTTOM}H0Z`} fill={colors[color]} fillOpacity={0.12} />
          <Path d={line} stroke={colors[color]} strokeWidth={2} strokeLinejoin='round' />
          <Circle cx={lastPoint.x} cy={lastPoint.y} r={MARKER_RADIUS} fill={colors[color]} />
        </Svg>
      </View>
    </View>
  );
};

export default LineChart;
