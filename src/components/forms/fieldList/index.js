import { memo } from 'react';
import { useFormContext } from 'react-hook-form';

import { isTypedField } from '../../../domain/validation';
import FormField from '../formField';

/**
 * Draws `fields` in order. The return key moves to the next field while that one is typed too.
 * `hints` maps a field name to the text below its input.
 */
const FieldList = ({ fields, hints, DatePicker }) => {
  const { setFocus } = useFormContext();

  const getInputProps = (field, nextField) => {
    if (!isTypedField(field)) return { DatePicker };
    if (field.type === 'note') return {};
    if (!nextField || !isTypedField(nextField)) return { enterKeyHint: 'done' };
    return {
      enterKeyHint: 'next',
      submitBehavior: 'submit',
      onSubmitEditing: () => setFocus(nextField.name),
    };
  };

  return fields.map((field, index) => (
    <FormField
      key={field.name}
      field={field}
      hint={hints?.[field.name]}
      {...getInputProps(field, fields[index + 1])}
    />
  ));
};

export default memo(FieldList);
