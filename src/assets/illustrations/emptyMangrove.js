import { useWindowDimensions } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { useTheme } from '../../themes';
import MangroveTree from './mangroveTree';

const MAX_SIZE = 200;
const WINDOW_HEIGHT_RATIO = 0.21;

const EmptyMangrove = () => {
  const { colors } = useTheme();
  const size = Math.min(MAX_SIZE, Math.round(useWindowDimensions().height * WINDOW_HEIGHT_RATIO));
  return (
    <Svg aria-hidden width={size} height={size} viewBox='0 0 200 200'>
      <Circle cx={100} cy={100} r={100} fill={colors.surface} />
      <Circle cx={150} cy={52} r={20} fill={colors.sun} />
      <Path d='M21.5 162H178.5A100 100 0 0 1 21.5 162Z' fill={colors.header} />
      <MangroveTree x={96} y={180} scale={0.73} color={colors.foliageMiddle} />
    </Svg>
  );
};

export default EmptyMangrove;
