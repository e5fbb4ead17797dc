import { View } from 'react-native';

import { useStyles } from '../../../themes';
import LinkButton from '../../buttons/linkButton';
import Icon from '../../icons/icon';
import { TONE_ICONS } from '../../icons/toneIcons';
import AppText from '../../text/appText';
import Card from '../card';
import { createStyles } from './styles';

/** `tone` is 'info', 'warning', 'error' or 'success'. `title` is a bold lead-in to `message`. */
const NoticeBanner = ({
  tone = 'info',
  icon = TONE_ICONS[tone],
  title,
  message,
  actionLabel,
  onAction,
  style,
}) => {
  const styles = useStyles(createStyles);
  return (
    <Card
      tone={tone}
      role={tone === 'error' ? 'alert' : undefined}
      aria-live='polite'
      style={[styles.banner, style]}
    >
      <Icon icon={icon} color={tone} />
      <View style={styles.content}>
        <AppText color={tone}>
          {Boolean(title) && (
            <AppText variant='label' color={tone}>
              {title}
            </AppText>
          )}
          {Boolean(title && message) && ' '}
          {Boolean(message) && <AppText color={tone}>{message}</AppText>}
        </AppText>
        {Boolean(actionLabel) && (
          <LinkButton label={actionLabel} onPress={onAction} style={styles.action} />
        )}
      </View>
    </Card>
  );
};

export default NoticeBanner;
