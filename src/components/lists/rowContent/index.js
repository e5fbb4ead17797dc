import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';

import { useStyles } from '../../../themes';
import StatusBadge from '../../badges/statusBadge';
import Icon from '../../icons/icon';
import IconAvatar from '../../icons/iconAvatar';
import useIsNarrow from '../../layout/useIsNarrow';
import AppText from '../../text/appText';
import { createStyles } from './styles';

/** The layout that rows, option cards and card headers share: avatar, texts, trailing values. */
const RowContent = ({
  type,
  icon,
  tone,
  avatarStyle,
  left,
  title,
  titleColor,
  subtitle,
  value,
  detail,
  status,
  right,
  hasChevron = false,
  children,
}) => {
  const styles = useStyles(createStyles);
  const hasWideTrailing = Boolean(status || (value && (right || hasChevron)));
  const isStacked = useIsNarrow() && hasWideTrailing;
  return (
    <View style={styles.row}>
      {left}
      {(type || icon) && <IconAvatar type={type} icon={icon} tone={tone} style={avatarStyle} />}
      <View style={styles.columns}>
        <View style={styles.texts}>
          <AppText variant='rowTitle' color={titleColor} numberOfLines={4}>
            {title}
          </AppText>
          {Boolean(subtitle) && <AppText color='textSecondary'>{subtitle}</AppText>}
          {children}
        </View>
        {Boolean(value || detail || status) && (
          <View style={isStacked ? styles.stackedTrailing : styles.trailing}>
            {Boolean(value) && (
              <AppText variant='rowTitle' align='right'>
                {value}
              </AppText>
            )}
            {Boolean(detail) && (
              <AppText color='textSecondary' align='right'>
                {detail}
              </AppText>
            )}
            {status && <StatusBadge status={status} />}
          </View>
        )}
      </View>
      {right}
      {hasChevron && <Icon icon={ChevronRight} color='textSecondary' />}
    </View>
  );
};

export default RowContent;
