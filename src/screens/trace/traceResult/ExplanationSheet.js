import Info from 'lucide-react-native/icons/info';
import Lock from 'lucide-react-native/icons/lock';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShieldX from 'lucide-react-native/icons/shield-x';
import { View } from 'react-native';
import Button from '../../../components/buttons/button';
import IconAvatar from '../../../components/icons/iconAvatar';
import BottomSheet from '../../../components/modals/bottomSheet';
import AppText from '../../../components/text/appText';
import { useStyles } from '../../../themes';
import { useTranslation } from '../../../translations';
import { createStyles, STAGE_AVATAR_SIZE } from './styles';

const SEALED_POINT = { name: 'sealed', icon: Lock, tone: 'default' };
const POINTS_BY_BADGE = {
  verified: [
    SEALED_POINT,
    { name: 'unchanged', icon: ShieldCheck, tone: 'success' },
    { name: 'limits', icon: Info, tone: 'warning' },
  ],
  mismatch: [
    SEALED_POINT,
    { name: 'changed', icon: ShieldX, tone: 'error' },
    { name: 'advice', icon: Info, tone: 'warning' },
  ],
};

const ExplanationSheet = ({ badge, isVisible, onClose }) => {
  const styles = useStyles(createStyles);
  const { t } = useTranslation();
  return (
    <BottomSheet
      isVisible={isVisible}
      onClose={onClose}
      title={t(`trace.explanation.${badge}`)}
      footer={<Button label={t('trace.explanation.dismiss')} onPress={onClose} />}
    >
      {POINTS_BY_BADGE[badge].map(({ name, icon, tone }) => (
        <View key={name} style={styles.stageRow}>
          <IconAvatar icon={icon} tone={tone} size={STAGE_AVATAR_SIZE} />
          <View style={styles.textColumn}>
            <AppText variant='rowTitle'>{t(`trace.explanation.${name}.title`)}</AppText>
            <AppText color='textSecondary'>{t(`trace.explanation.${name}.message`)}</AppText>
          </View>
        </View>
      ))}
    </BottomSheet>
  );
};

export default ExplanationSheet;
