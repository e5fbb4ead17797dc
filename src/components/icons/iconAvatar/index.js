import { View } from 'react-native';

import { useStyles, useTheme } from '../../../themes';
import Icon from '../icon';
import { TYPE_ICONS } from '../typeIcons';
import { createStyles } from './styles';

/** A round icon. A role given as `type` also selects that role's tone. */
const IconAvatar = ({ type, icon = TYPE_ICONS[type], tone, size, isSolid = false, style }) => {
  const { sizes, tones } = useTheme();
  const styles = useStyles(createStyles);
  const toneName = tone ?? (type in tones ? type : 'default');
  const diameter = size ?? sizes.avatar;
  const backgroundColor = isSolid ? tones[toneName].solid : tones[toneName].background;
  return (
    <View style={[styles.circle, { width: diameter, height: diameter, backgroundColor }, style]}>
      <Icon
        icon={icon}
        size={Math.round(diameter * 0.48)}
        {...(isSolid ? { color: 'white' } : { tone: toneName })}
      />
    </View>
  );
};

export default IconAvatar;
