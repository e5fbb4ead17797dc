import { View } from 'react-native';

import { useStyles } from '../../../themes';
import Touchable from '../../buttons/touchable';
import Icon from '../../icons/icon';
import AppText from '../../text/appText';
import { createStyles } from './styles';

const Chip = ({ label, icon, isSelected = false, ...touchableProps }) => {
  const styles = useStyles(createStyles);
  const color = isSelected ? 'onSelected' : 'text';
  return (
    <Touchable style={styles.touchArea} {...touchableProps}>
      <View style={[styles.chip, isSelected && styles.selectedChip]}>
        {icon && <Icon icon={icon} size={16} color={color} />}
        <AppText color={color} weight={isSelected ? 'semiBold' : 'regular'} style={styles.label}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
};

export default Chip;
