import Svg, { Circle, Path } from 'react-native-svg';

import { useTheme } from '../../themes';

const BODY = 'M76 6H32A28 28 0 0 0 32 62H42V51H34A11.5 11.5 0 0 1 34 28H48C62 28 73 20 76 6Z';
const TAIL = 'M41 56.5C45 49 51 45 58 45L54 56.5L58 68C51 68 45 64 41 56.5Z';
const SHELL_JOINTS = 'M42 5V29M23 6L31 29M4 24L24 35M5 47L24 43M23 62L30 50';
const ANTENNA_AND_LEGS = 'M73 9C85 17 81 36 58 36M48 28L46 35M40 28L38 34';
const WAVE = 'M8 80Q14 74 20 80T32 80T44 80T56 80T68 80T80 80';

const Logo = ({ size = 88 }) => {
  const { colors } = useTheme();
  return (
    <Svg
      aria-hidden
      width={size}
      height={size}
      viewBox='0 0 88 88'
      fill='none'
      strokeLinecap='round'
    >
      <Path d={BODY} fill={colors.primary} />
      <Path d={SHELL_JOINTS} stroke={colors.background} strokeWidth={2} />
      <Path d={TAIL} fill={colors.primary} />
      <Path d={ANTENNA_AND_LEGS} stroke={colors.primary} strokeWidth={2.5} />
      <Circle cx={60} cy={14} r={2.6} fill={colors.background} />
      <Path d={WAVE} stroke={colors.text} strokeWidth={4} />
    </Svg>
  );
};

export default Logo;
