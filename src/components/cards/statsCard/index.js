import { View } from 'react-native';

import { useStyles } from '../../../themes';
import Touchable from '../../buttons/touchable';
import AppText from '../../text/appText';
import { createStyles } from './styles';

const Item = ({ label, value, onPress, style }) => {
  const content = (
    <>
      <AppText variant='title' weight='bold' align='center' numberOfLines={1} adjustsFontSizeToFit>
        {value}
      </AppText>
      <AppText
        variant='caption'
        color={onPress ? 'link' : 'textSecondary'}
        weight={onPress ? 'semiBold' : 'regular'}
        align='center'
      >
        {label}
      </AppText>
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={style}>
      {content}
    </Touchable>
  ) : (
    <View accessible style={style}>
      {content}
    </View>
  );
};

/** `items` is a list of `{ label, value, onPress }`, where `onPress` is optional. */
const StatsCard = ({ items }) => {
  const styles = useStyles(createStyles);
  if (items.length === 0) return null;
  return (
    <View style={styles.card}>
      {items.map((item, index) => (
        <Item key={item.label} {...item} style={[styles.item, index > 0 && styles.dividedItem]} />
      ))}
    </View>
  );
};

export default StatsCard;
