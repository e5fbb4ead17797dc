import ScanLine from 'lucide-react-native/icons/scan-line';
import { useWindowDimensions, View } from 'react-native';

import Logo from '../../../assets/illustrations/logo';
import MangroveScene from '../../../assets/illustrations/mangroveScene';
import Button from '../../../components/buttons/button';
import HeaderBand from '../../../components/headers/headerBand';
import SegmentedControl from '../../../components/inputs/segmentedControl';
import Screen from '../../../components/layout/screen';
import AppText from '../../../components/text/appText';
import useLocale from '../../../hooks/useLocale';
import { useStyles } from '../../../themes';
import { LANGUAGE_NAMES, LOCALES, useTranslation } from '../../../translations';
import { createStyles } from './styles';

const COMPACT_WINDOW_HEIGHT = 720;

const LANGUAGE_OPTIONS = LOCALES.map((locale) => ({
  value: locale,
  label: locale.toUpperCase(),
  accessibilityLabel: LANGUAGE_NAMES[locale],
}));

const Welcome = ({ navigation }) => {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { locale, setLocale } = useLocale();
  const isCompact = useWindowDimensions().height < COMPACT_WINDOW_HEIGHT;

  const languageSwitch = (
    <View style={styles.languageSwitch}>
      <SegmentedControl
        label={t('profile.language')}
        options={LANGUAGE_OPTIONS}
        value={locale}
        onChange={setLocale}
      />
    </View>
  );

  return (
    <Screen
      header={<HeaderBand hasWave={false} right={languageSwitch} />}
      isHeaderScrollable
      isPadded={false}
    >
      <View style={styles.scene}>
        <MangroveScene />
      </View>
      <View style={styles.brand}>
        <Logo size={isCompact ? 60 : 88} />
        <AppText role='heading' variant='display'>
          {t('common.appName')}
        </AppText>
        <AppText color='textSecondary' align='center' style={!isCompact && styles.largeTagline}>
          {t('access.welcome.tagline')}
        </AppText>
      </View>
      <View style={styles.actions}>
        <Button
          icon={ScanLine}
          label={t('access.welcome.trace')}
          onPress={() => navigation.navigate('CustomerTabs')}
        />
        <Button
          variant='secondary'
          label={t('access.signIn')}
          onPress={() => navigation.navigate('SignInEmail')}
        />
        <AppText variant='caption' color='textSecondary' align='center'>
          {t('access.welcome.noAccountNeeded')}
        </AppText>
      </View>
    </Screen>
  );
};

export default Welcome;
