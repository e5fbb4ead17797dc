import House from 'lucide-react-native/icons/house';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Search from 'lucide-react-native/icons/search';
import UserRound from 'lucide-react-native/icons/user-round';
import { View } from 'react-native';

import Touchable from '../../components/buttons/touchable';
import NoticeBanner from '../../components/cards/noticeBanner';
import Icon from '../../components/icons/icon';
import AppText from '../../components/text/appText';
import useSession from '../../hooks/useSession';
import { useStyles } from '../../themes';
import { useTranslation } from '../../translations';
import { createStyles } from './styles';

const TAB_ICONS = {
  Home: House,
  Records: NotebookText,
  Search,
  Profile: UserRound,
  Trace: ScanLine,
};

const Tab = ({ route, isSelected, navigation }) => {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);

  const handlePress = () => {
    const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!isSelected && !event.defaultPrevented) navigation.navigate(route.name);
  };

  return (
    <Touchable role='tab' aria-selected={isSelected} onPress={handlePress} style={styles.tab}>
      <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
        <Icon icon={TAB_ICONS[route.name]} color={isSelected ? 'text' : 'textSecondary'} />
      </View>
      <AppText
        variant='caption'
        color={isSelected ? 'text' : 'textSecondary'}
        weight={isSelected ? 'semiBold' : 'regular'}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.3}
      >
        {t(`common.tabs.${route.name.toLowerCase()}`)}
      </AppText>
    </Touchable>
  );
};

/** While the session is expired, a notice above the tabs leads back to sign-in. */
const TabBar = ({ state, navigation, insets }) => {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { status } = useSession();
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {status === 'expired' && (
        <NoticeBanner
          tone='warning'
          message={t('access.expired.notice')}
          actionLabel={t('access.expired.title')}
          onAction={() => navigation.navigate('SignInEmail')}
          style={styles.notice}
        />
      )}
      <View role='tablist' style={styles.tabs}>
        {state.routes.map((route, index) => (
          <Tab
            key={route.key}
            route={route}
            isSelected={index === state.index}
            navigation={navigation}
          />
        ))}
      </View>
    </View>
  );
};

export default TabBar;
