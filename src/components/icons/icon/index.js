import { memo } from 'react';
import { View } from 'react-native';

import { useTheme } from '../../../themes';

/** A decorative Lucide icon in `color` (a key of theme.colors) or in the text colour of `tone`. */
const Icon = ({ icon: Glyph, size = 22, color = 'text', tone }) => {
  const { colors, tones } = useTheme();
  return (
    <View aria-hidden>
      <Glyph size={size} color={tone ? tones[tone].text : colors[color]} />
    </View>
  );
};

export default memo(Icon);
