import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import Button from '../../../components/buttons/button';
import ButtonRow from '../../../components/buttons/buttonRow';
import Touchable from '../../../components/buttons/touchable';
import Icon from '../../../components/icons/icon';
import useIsNarrow from '../../../components/layout/useIsNarrow';
import AppText from '../../../components/text/appText';
import { useStyles } from '../../../themes';
import { useTranslation } from '../../../translations';
import { createStyles } from './styles';

const HomeLinks = ({ actions, shortcuts }) => {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const hasRoomForIcons = !useIsNarrow() || actions.length === 1;
  return (
    <>
      {actions.length > 0 && (
        <ButtonRow>
          {actions.map(({ name, icon, route }, index) => (
            <Button
              key={name}
              variant={index === 0 ? 'primary' : 'secondary'}
              icon={hasRoomForIcons ? icon : undefined}
              label={t(`home.links.${name}`)}
              onPress={() => navigation.navigate(...route)}
            />
          ))}
        </ButtonRow>
      )}
      <View style={styles.shortcuts}>
        {shortcuts.map(({ name, icon, route }) => (
          <Touchable
            key={name}
            feedback='highlight'
            onPress={() => navigation.navigate(...route)}
            style={styles.shortcut}
          >
            <Icon icon={icon} color='link' />
            <AppText variant='caption' weight='semiBold' align='center'>
              {t(`home.links.${name}`)}
            </AppText>
          </Touchable>
        ))}
      </View>
    </>
  );
};

export default HomeLinks;
