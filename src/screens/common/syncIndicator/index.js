import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useState } from 'react';
import { View } from 'react-native';

import IconButton from '../../../components/buttons/iconButton';
import Touchable from '../../../components/buttons/touchable';
import Icon from '../../../components/icons/icon';
import AppText from '../../../components/text/appText';
import useSyncStatus from '../../../hooks/useSyncStatus';
import { useStyles } from '../../../themes';
import { useTranslation } from '../../../translations';
import { createStyles } from './styles';
import SyncSheet from './SyncSheet';

const getBadge = ({ isDatabaseLoaded, refusedCount, waitingCount }, t) => {
  if (!isDatabaseLoaded) return { tone: 'error', icon: CircleAlert, label: t('sync.storageBadge') };
  if (refusedCount > 0) {
    return { tone: 'error', icon: CircleAlert, label: t('sync.refused', { count: refusedCount }) };
  }
  if (waitingCount > 0) {
    return {
      tone: 'warning',
      icon: CloudUpload,
      label: t('sync.waiting', { count: waitingCount }),
    };
  }
  return null;
};

/** A header element that counts the unsent work and opens its list. */
const SyncIndicator = () => {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const syncStatus = useSyncStatus();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const badge = getBadge(syncStatus, t);
  const openSheet = () => setIsSheetVisible(true);

  return (
    <>
      {badge ? (
        <Touchable onPress={openSheet} style={styles.touchTarget}>
          <View style={[styles.badge, styles[badge.tone]]}>
            <Icon icon={badge.icon} size={18} color={badge.tone} />
            <AppText variant='caption' weight='semiBold' color={badge.tone}>
              {badge.label}
            </AppText>
          </View>
        </Touchable>
      ) : (
        <IconButton
          icon={syncStatus.isOnline ? CloudCheck : CloudOff}
          label={t('sync.allSent')}
          onPress={openSheet}
        />
      )}
      <SyncSheet
        syncStatus={syncStatus}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
};

export default SyncIndicator;
