import { View } from 'react-native';

import { useStyles } from '../../../themes';
import AppText from '../../text/appText';
import { createStyles } from './styles';

const StatsCard = ({ items }) => {
  const styles = useStyles(createStyles);
  if (items.length === 0) return null;
  return (
    <View style={styles.card}>
      {items.map(({ label, value }, index) => (
        <View key={label} accessible style={[styles.item, index > 0 && styles.dividedItem]}>
          <AppText
            variant='title'
            weight='bold'
            align='center'
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {value}
          </AppText>
          <AppText variant='caption' color='textSecondary' align='center'>
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
};

export default StatsCard;
