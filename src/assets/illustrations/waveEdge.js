import Svg, { Path } from 'react-native-svg';

import { useTheme } from '../../themes';

// The overlap hides the seam that pixel rounding leaves under the band.
const OVERLAP = { marginBottom: -1 };

/** The lower edge of a tinted band, drawn in the screen's background colour. */
const WaveEdge = () => {
  const { colors } = useTheme();
  return (
    <Svg
      aria-hidden
      width='100%'
      height={24}
      viewBox='0 0 390 24'
      preserveAspectRatio='none'
      style={OVERLAP}
    >
      <Path
        d='M0 13C50 1 95 0 150 6S250 19 300 14S365 6 390 7V24H0Z'
        fill={colors.background}
        opacity={0.6}
      />
      <Path
        d='M0 15C55 25 105 23 165 12S270 1 320 8S370 16 390 18V24H0Z'
        fill={colors.background}
      />
    </Svg>
  );
};

export default WaveEdge;
