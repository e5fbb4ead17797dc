import { View } from 'react-native';

import EmptyMangrove from '../../../assets/illustrations/emptyMangrove';
import { useStyles } from '../../../themes';
import Button from '../../buttons/button';
import IconAvatar from '../../icons/iconAvatar';
import AppText from '../../text/appText';
import { createStyles } from './styles';

const EmptyState = ({
  icon,
  tone,
  title,
  message,
  actionLabel,
  actionIcon,
  onAction,
  children,
}) => {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.container}>
      <View style={styles.picture}>
        {icon ? <IconAvatar icon={icon} tone={tone} size={96} /> : <EmptyMangrove />}
      </View>
      <View style={styles.texts}>
        <AppText role='heading' variant='title' align='center'>
          {title}
        </AppText>
        {Boolean(message) && (
          <AppText color='textSecondary' align='center'>
            {message}
          </AppText>
        )}
      </View>
      {Boolean(actionLabel) && (
        <Button label={actionLabel} icon={actionIcon} onPress={() => onAction()} />
      )}
      {children}
    </View>
  );
};

export default EmptyState;
