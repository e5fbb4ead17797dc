import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useController, useForm } from 'react-hook-form';

import Button from '../../../components/buttons/button';
import IconButton from '../../../components/buttons/iconButton';
import { ASCII_KEYBOARD } from '../../../components/inputs/asciiKeyboard';
import TextField from '../../../components/inputs/textField';
import { parseTraceCode } from '../../../domain/traceCode';
import { useTranslation } from '../../../translations';
import { describeCodeError } from './controller';

const CodeForm = ({ onSubmit }) => {
  const { t } = useTranslation();
  const { control, handleSubmit, reset } = useForm({ defaultValues: { code: '' } });
  const { field, fieldState } = useController({
    control,
    name: 'code',
    rules: { validate: (text) => parseTraceCode(text) !== null || describeCodeError(text, t) },
  });
  const submitCode = handleSubmit(({ code }) => onSubmit(parseTraceCode(code)));
  const clearButton = field.value !== '' && (
    <IconButton
      icon={X}
      label={t('trace.scanner.clearCode')}
      color='textSecondary'
      onPress={() => reset()}
    />
  );

  return (
    <>
      <TextField
        ref={field.ref}
        label={t('trace.code')}
        hint={t('trace.scanner.codeHint')}
        error={fieldState.error?.message}
        value={field.value}
        right={clearButton}
        onChangeText={field.onChange}
        onSubmitEditing={submitCode}
        autoCapitalize='characters'
        autoComplete='off'
        autoCorrect={false}
        keyboardType={ASCII_KEYBOARD}
        returnKeyType='search'
      />
      <Button icon={Search} label={t('trace.scanner.submit')} onPress={submitCode} />
    </>
  );
};

export default CodeForm;
