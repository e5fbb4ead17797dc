import { useWindowDimensions } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { useTheme } from '../../themes';
import MangroveTree from './mangroveTree';

const WIDTH = 390;
const HEIGHT = 226;
const WATERLINE = 198;

/** A full-width mangrove forest that continues the header band. */
const MangroveScene = () => {
  const { colors } = useTheme();
  const { width } = useWindowDimensions();
  return (
    <Svg
      aria-hidden
      width={width}
      height={Math.round((width * HEIGHT) / WIDTH)}
      viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
      preserveAspectRatio='none'
    >
      <Rect width={WIDTH} height={WATERLINE} fill={colors.header} />
      <Circle cx={200} cy={50} r={44} fill={colors.sun} />
      <MangroveTree x={10} y={WATERLINE} scale={0.56} color={colors.foliageFar} />
      <MangroveTree x={150} y={WATERLINE} scale={0.55} color={colors.foliageFar} />
      <MangroveTree x={246} y={WATERLINE} scale={0.48} color={colors.foliageFar} />
      <MangroveTree x={376} y={WATERLINE} scale={0.58} color={colors.foliageFar} />
      <MangroveTree x={316} y={WATERLINE} scale={0.83} color={colors.foliageMiddle} />
      <MangroveTree x={76} y={WATERLINE} scale={1.01} color={colors.foliageNear} />
      <Path
        d='M0 196H390V216C330 210 290 200 215 208S70 228 0 214Z'
        fill={colors.foliageNear}
        opacity={0.4}
      />
      <Path d='M0 196H390V206C340 202 310 216 245 213S110 196 0 211Z' fill={colors.foliageNear} />
    </Svg>
  );
};

export default MangroveScene;
