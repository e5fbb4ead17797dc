import { memo } from 'react';
import { View } from 'react-native';

import { getFieldLabel } from '../../../domain/fieldFormat';
import { useTranslation } from '../../../translations';
import useFormField from '../useFormField';
import ChoiceInput from './ChoiceInput';
import DateInput from './DateInput';
import NumberInput from './NumberInput';
import PlainTextInput from './PlainTextInput';

const INPUTS = {
  text: PlainTextInput,
  note: PlainTextInput,
  number: NumberInput,
  choice: ChoiceInput,
  date: DateInput,
  dateTime: DateInput,
};

/** Draws the input for the definition `field`. A date needs the device's `DatePicker` as a prop. */
const FormField = ({ field, label, ...inputProps }) => {
  const { t } = useTranslation();
  const binding = useFormField(field);
  const Input = INPUTS[field.type];
  return (
    <View ref={binding.containerRef} collapsable={false}>
      <Input
        field={field}
        label={label ?? getFieldLabel(field, t)}
        binding={binding}
        {...inputProps}
      />
    </View>
  );
};

export default memo(FormField);
