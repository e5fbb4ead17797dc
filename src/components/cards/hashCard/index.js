import Lock from 'lucide-react-native/icons/lock';
import Share2 from 'lucide-react-native/icons/share-2';
import { View } from 'react-native';

import { useStyles } from '../../../themes';
import { useTranslation } from '../../../translations';
import { formatDateTime } from '../../../utils/dates';
import { formatHash } from '../../../utils/text';
import IconButton from '../../buttons/iconButton';
import Icon from '../../icons/icon';
import AppText from '../../text/appText';
import Card from '../card';
import { createStyles } from './styles';

const HashCard = ({ hash, sealedAt, title, onShare }) => {
  const { t, locale } = useTranslation();
  const styles = useStyles(createStyles);
  return (
    <Card tone='default' style={styles.card}>
      <View style={styles.header}>
        <Icon icon={Lock} size={18} />
        <AppText variant='label' style={styles.title}>
          {title ?? t('common.sealedAt', { time: formatDateTime(sealedAt, locale) })}
        </AppText>
        {onShare && (
          <IconButton
            icon={Share2}
            label={t('common.actions.shareHash')}
            onPress={onShare}
            style={styles.shareButton}
          />
        )}
      </View>
      <AppText selectable variant='hash' color='textSecondary'>
        {formatHash(hash)}
      </AppText>
    </Card>
  );
};

export default HashCard;
