import { Fragment, useMemo } from 'react';
import { Circle, Path, Text } from 'react-native-svg';
import { useTheme } from '../../../themes';
import { buildLandPath } from './landPath';
import { LABEL_BASELINE_OFFSET, LABEL_FONT_SIZE } from './townLabels';

/** Draws the land, then `children`, then the town `labels`, inside an SVG. */
const Terrain = ({ viewport, labels, children }) => {
  const { colors, fonts } = useTheme();
  const landPath = useMemo(() => buildLandPath(viewport), [viewport]);
  const font = { fontFamily: fonts.semiBold, fontSize: LABEL_FONT_SIZE, textAnchor: 'middle' };
  const halo = { stroke: colors.mapLand, strokeWidth: 3, strokeLinejoin: 'round' };

  return (
    <>
      <Path d={landPath} fill={colors.mapLand} stroke={colors.mapCoast} strokeLinejoin='round' />
      {children}
      {labels.map(({ id, name, x, y }) => (
        <Fragment key={id}>
          <Circle cx={x} cy={y} r={2.5} fill={colors.textSecondary} />
          <Text {...font} {...halo} x={x} y={y - LABEL_BASELINE_OFFSET} fill={colors.mapLand}>
            {name}
          </Text>
          <Text {...font} x={x} y={y - LABEL_BASELINE_OFFSET} fill={colors.textSecondary}>
            {name}
          </Text>
        </Fragment>
      ))}
    </>
  );
};

export default Terrain;
