import { View } from 'react-native';

import { joinDetails } from '../../../utils/text';
import Touchable from '../../buttons/touchable';
import FieldMessage from '../fieldMessage';
import PickerValue from './PickerValue';

const PickerField = ({ label, value, hint, error, onPress, ...valueProps }) => (
  <View>
    <Touchable
      aria-label={label}
      accessibilityHint={joinDetails(value, error)}

      onPress={onPress}
    >
      <PickerValue label={label} value={value} hasError={Boolean(error)} {...valueProps} />
    </Touchable>
    <FieldMessage hint={hint} error={error} />
  </View>
);

export default PickerField;
