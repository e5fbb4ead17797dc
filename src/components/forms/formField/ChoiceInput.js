import { formatFieldValue } from '../../../domain/fieldFormat';
import { useTranslation } from '../../../translations';
import FieldMessage from '../../inputs/fieldMessage';
import SegmentedControl from '../../inputs/segmentedControl';
import FieldLabel from '../fieldLabel';

const ChoiceInput = ({ field, label, binding, hint }) => {
  const translation = useTranslation();
  const options = field.options.map((value) => ({
    value,
    label: formatFieldValue(field, value, translation),
  }));
  return (
    <>
      <FieldLabel label={label} isRequired={field.required} hasError={binding.errorText} />
      <SegmentedControl
        isFullWidth
        label={label}
        options={options}
        value={binding.value}
        onChange={binding.setValue}
      />
      <FieldMessage hint={hint} error={binding.errorText} />
    </>
  );
};

export default ChoiceInput;
