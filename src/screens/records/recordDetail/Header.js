import { useNavigation } from '@react-navigation/native';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { useState } from 'react';
import { View } from 'react-native';

import StatusBadge from '../../../components/badges/statusBadge';
import IconButton from '../../../components/buttons/iconButton';
import HeaderBand from '../../../components/headers/headerBand';
import ActionMenuSheet from '../../../components/modals/actionMenuSheet';
import AppText from '../../../components/text/appText';
import { useStyles } from '../../../themes';
import { useTranslation } from '../../../translations';
import { getHeading, listBadgeStatuses } from './controller';
import { createStyles } from './styles';

/** `record` is undefined while it loads. */
const Header = ({ record, menuActions }) => {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  if (!record) return <HeaderBand title={t('records.detail.title')} onBack={navigation.goBack} />;

  const isMismatch = record.badge === 'mismatch';
  const color = isMismatch ? 'white' : 'text';
  const heading = getHeading(record);
  const menuButton = menuActions.length > 0 && (
    <IconButton
      icon={EllipsisVertical}
      label={t('common.actions.more')}
      color={color}
      onPress={() => setIsMenuVisible(true)}
    />
  );

  return (
    <>
      <HeaderBand
        title={t(`common.kinds.${record.kind}`)}
        tone={isMismatch ? 'error' : 'default'}
        onBack={navigation.goBack}
        right={menuButton}
      >
        {Boolean(heading) && (
          <AppText role='heading' variant='heading' color={color} numberOfLines={3}>
            {heading}
          </AppText>
        )}
        <View style={styles.badges}>
          {listBadgeStatuses(record).map((status) => (
            <StatusBadge key={status} status={status} />
          ))}
        </View>
      </HeaderBand>
      <ActionMenuSheet
        isVisible={isMenuVisible}
        onClose={() => setIsMenuVisible(false)}
        title={t('common.actions.more')}
        actions={menuActions}
      />
    </>
  );
};

export default Header;
