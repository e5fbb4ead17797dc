import { getFieldPlaceholder } from '../../../domain/fieldFormat';
import { useTranslation } from '../../../translations';
import TextField from '../../inputs/textField';

const CODE_INPUT_PROPS = { autoCapitalize: 'characters', autoCorrect: false };

const PlainTextInput = ({ field, binding, ...textFieldProps }) => {
  const { t } = useTranslation();
  return (
    <TextField
      ref={binding.inputRef}
      isRequired={field.required}
      multiline={field.type === 'note'}
      placeholder={getFieldPlaceholder(field, t)}
      value={binding.value ?? ''}
      error={binding.errorText}
      onChangeText={binding.setValue}
      onBlur={() => binding.value && !binding.errorText && binding.validate()}
      {...(field.isCode && CODE_INPUT_PROPS)}
      {...textFieldProps}
    />
  );
};

export default PlainTextInput;
