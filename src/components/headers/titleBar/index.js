import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useStyles } from '../../../themes';
import { useTranslation } from '../../../translations';
import IconButton from '../../buttons/iconButton';
import AppText from '../../text/appText';
import { createStyles } from './styles';

/** The top row of every header, below the status bar. */
const TitleBar = ({ title, onBack, isModal = false, left, right, color }) => {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.bar, onBack && styles.barWithBackButton, { marginTop: insets.top }]}>
      {onBack && (
        <IconButton
          icon={isModal ? X : ArrowLeft}
          label={isModal ? t('common.actions.close') : t('common.actions.back')}
          color={color}
          onPress={() => onBack()}
        />
      )}
      <View style={styles.title}>
        {left}
        {!left && Boolean(title) && (
          <AppText role='heading' variant='title' color={color} numberOfLines={2}>
            {title}
          </AppText>
        )}
      </View>
      {right && <View style={styles.right}>{right}</View>}
    </View>
  );
};

export default TitleBar;
