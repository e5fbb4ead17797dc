import { Text } from 'react-native';

import { useTheme } from '../../../themes';
import { MAX_FONT_SCALE } from '../../../themes/metrics';

/** `variant` is a key of theme.typography, `color` of theme.colors and `weight` of theme.fonts. */
const AppText = ({ variant = 'body', color = 'text', weight, align, style, ...textProps }) => {
  const { colors, fonts, typography } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        typography[variant],
        { color: colors[color], textAlign: align },
        weight && { fontFamily: fonts[weight] },
        style,
      ]}
      {...textProps}
    />
  );
};

export default AppText;
