import Pencil from 'lucide-react-native/icons/pencil';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState } from 'react';
import { View } from 'react-native';

import IconButton from '../../../components/buttons/iconButton';
import HeaderBand from '../../../components/headers/headerBand';
import IconAvatar from '../../../components/icons/iconAvatar';
import AppText from '../../../components/text/appText';
import { useStyles } from '../../../themes';
import { useTranslation } from '../../../translations';
import NameSheet from './NameSheet';
import { createStyles } from './styles';

const UserHeader = ({ user, onBack }) => {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const [isEditing, setIsEditing] = useState(false);
  return (
    <HeaderBand title={t('common.tabs.profile')} onBack={onBack}>
      <View style={styles.user}>
        <IconAvatar icon={UserRound} size={56} isSolid />
        <View style={styles.userTexts}>
          <AppText variant='title' weight='bold'>
            {user.displayName || t('profile.name.missing')}
          </AppText>
          <AppText>{user.email}</AppText>
        </View>
        <IconButton
          icon={Pencil}
          label={t('profile.name.edit')}
          onPress={() => setIsEditing(true)}
          style={styles.editButton}
        />
      </View>
      <NameSheet
        isVisible={isEditing}
        displayName={user.displayName}
        onClose={() => setIsEditing(false)}
      />
    </HeaderBand>
  );
};

export default UserHeader;
