import { Pressable, View } from 'react-native';
import { useStyles, useTheme } from '../../../themes';
import { useTranslation } from '../../../translations';
import { formatNumber } from '../../../utils/numbers';
import Icon from '../../icons/icon';
import { TYPE_ICONS } from '../../icons/typeIcons';
import AppText from '../../text/appText';
import { createStyles } from './styles';

const Marker = ({ marker, isSelected, onPress }) => {
  const styles = useStyles(createStyles);
  const { tones } = useTheme();
  const { t, locale } = useTranslation();
  const { x, y, role, pinCount } = marker;
  const fill = { backgroundColor: tones[role ?? 'default'].solid };

  return (
    <View style={[styles.markerAnchor, { left: x, top: y }]}>
      {isSelected && <View style={[styles.halo, fill]} />}
      <Pressable
        role='button'
        aria-label={
          pinCount === 1 ? marker.getPins()[0].name : t('map.facilityCount', { count: pinCount })
        }
        hitSlop={7}
        disabled={!onPress}
        onPress={onPress}
        style={({ pressed }) => [styles.marker, fill, (pressed || isSelected) && styles.enlarged]}
      >
        {pinCount === 1 ? (
          <Icon icon={TYPE_ICONS[role]} size={17} color='white' />
        ) : (
          <AppText variant='caption' weight='bold' color='white' allowFontScaling={false}>
            {formatNumber(pinCount, locale)}
          </AppText>
        )}
      </Pressable>
    </View>
  );
};

export default Marker;
