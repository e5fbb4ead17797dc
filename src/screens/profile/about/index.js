import EyeOff from 'lucide-react-native/icons/eye-off';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { View } from 'react-native';

import { version } from '../../../../app.json';
import Logo from '../../../assets/illustrations/logo';
import PlainHeader from '../../../components/headers/plainHeader';
import Screen from '../../../components/layout/screen';
import ListRow from '../../../components/lists/listRow';
import SectionHeader from '../../../components/lists/sectionHeader';
import NoticeBanner from '../../../components/cards/noticeBanner';
import AppText from '../../../components/text/appText';
import { useStyles } from '../../../themes';
import { useTranslation } from '../../../translations';
import { CREDITS } from './credits';
import { createStyles } from './styles';

const About = ({ navigation }) => {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  return (
    <Screen header={<PlainHeader title={t('profile.about.title')} onBack={navigation.goBack} />}>
      <View style={styles.brand}>
        <Logo size={72} />
        <AppText variant='heading'>{t('common.appName')}</AppText>
        <AppText variant='caption' color='textSecondary'>
          {t('profile.about.version', { version })}
        </AppText>
        <AppText color='textSecondary' align='center'>
          {t('profile.about.description')}
        </AppText>
      </View>
      <NoticeBanner
        tone='success'
        icon={ShieldCheck}
        title={t('profile.about.ledgerTitle')}
        message={t('profile.about.ledgerMessage')}
      />
      <NoticeBanner
        icon={EyeOff}
        title={t('profile.about.privacyTitle')}
        message={t('profile.about.privacyMessage')}
      />
      <View>
        <SectionHeader variant='flush' title={t('profile.about.creditsTitle')} />
        {CREDITS.map(({ key, name }) => (
          <ListRow
            key={key}
            variant='flush'
            title={name}
            subtitle={t(`profile.about.credits.${key}`)}
          />
        ))}
        <ListRow
          variant='flush'
          title={t('profile.about.licenses')}
          hasChevron
          onPress={() => navigation.navigate('LicenseList')}
        />
      </View>
    </Screen>
  );
};

export default About;
