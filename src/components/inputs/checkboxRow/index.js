import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';

import { useStyles } from '../../../themes';
import Touchable from '../../buttons/touchable';
import Icon from '../../icons/icon';
import RowContent from '../../lists/rowContent';
import { createStyles } from './styles';

const CheckboxRow = ({ isChecked, onChange, isDisabled, ...contentProps }) => {
  const styles = useStyles(createStyles);
  const box = (
    <View style={[styles.box, isChecked && styles.checkedBox]}>
      {isChecked && <Icon icon={Check} size={18} color='onSelected' />}
    </View>
  );
  return (
    <Touchable
      role='checkbox'
      aria-checked={Boolean(isChecked)}
      isDisabled={isDisabled}
      onPress={() => onChange(!isChecked)}
      style={styles.row}
    >
      <RowContent left={box} {...contentProps} />
    </Touchable>
  );
};

export default CheckboxRow;
