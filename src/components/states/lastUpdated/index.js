import Clock from 'lucide-react-native/icons/clock';
import { View } from 'react-native';

import { useStyles } from '../../../themes';
import { useTranslation } from '../../../translations';
import { formatRelativeDateTime } from '../../../utils/dates';
import Icon from '../../icons/icon';
import AppText from '../../text/appText';
import { createStyles } from './styles';

/** Says how old the data of `query` is, while it is a saved copy. */
const LastUpdated = ({ query, style }) => {
  const { t, locale } = useTranslation();
  const styles = useStyles(createStyles);
  if (!query.isStale) return null;
  return (
    <View style={[styles.row, style]}>
      <Icon icon={Clock} size={14} color='textSecondary' />
      <AppText variant='caption' color='textSecondary' style={styles.text}>
        {t('sync.lastUpdated', { time: formatRelativeDateTime(query.updatedAt, locale) })}
      </AppText>
    </View>
  );
};

export default LastUpdated;
