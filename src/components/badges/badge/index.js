import { View } from 'react-native';

import { useStyles, useTheme } from '../../../themes';
import Icon from '../../icons/icon';
import AppText from '../../text/appText';
import { createStyles } from './styles';

const Badge = ({ label, icon, tone = 'neutral' }) => {
  const { background, text } = useTheme().tones[tone];
  const styles = useStyles(createStyles);
  return (
    <View style={styles.container}>
      <View style={[styles.badge, { backgroundColor: background }]}>
        {icon && <Icon icon={icon} size={14} tone={tone} />}
        <AppText variant='caption' weight='semiBold' style={[styles.label, { color: text }]}>
          {label}
        </AppText>
      </View>
    </View>
  );
};

export default Badge;
