import Diff from 'lucide-react-native/icons/diff';
import { View } from 'react-native';

import { formatFieldRange } from '../../../domain/fieldFormat';
import { parseNumber, toggleSign, toInputText } from '../../../domain/numberInput';
import { useStyles } from '../../../themes';
import { useTranslation } from '../../../translations';
import Touchable from '../../buttons/touchable';
import Icon from '../../icons/icon';
import TextField from '../../inputs/textField';
import AmbiguityPrompt from './AmbiguityPrompt';
import { createStyles } from './styles';

// Longer than any valid number with its sign and separators.
const MAX_TEXT_LENGTH = 20;

/** The form value is the typed text, or a number when it was prefilled or disambiguated. */
const NumberInput = ({ field, binding, hint, ...textFieldProps }) => {
  const translation = useTranslation();
  const { t, locale } = translation;
  const styles = useStyles(createStyles);
  const text = toInputText(binding.value, locale);
  const candidates = parseNumber(binding.value, field).error?.params?.candidates;

  // Numeric keypads have no minus key.
  const signButton = field.min < 0 && (
    <Touchable
      aria-label={t('fields.toggleSign')}
      onPress={() => binding.setValue(toggleSign(text))}
      style={styles.signButton}
    >
      <View style={styles.signKey}>
        <Icon icon={Diff} size={20} />
      </View>
    </Touchable>
  );

  return (
    <>
      <TextField
        ref={binding.inputRef}
        isRequired={field.required}
        inputMode={field.decimals > 0 ? 'decimal' : 'numeric'}
        maxLength={MAX_TEXT_LENGTH}
        value={text}
        unit={field.unit && t(`common.units.${field.unit}`)}
        left={signButton}
        hint={hint ?? formatFieldRange(field, translation)}
        error={binding.errorText}
        onChangeText={binding.setValue}
        onBlur={() => /\d/.test(text) && !candidates && !binding.errorText && binding.validate()}
        {...textFieldProps}
      />
      {candidates && (
        <AmbiguityPrompt field={field} candidates={candidates} onSelect={binding.setValue} />
      )}
    </>
  );
};

export default NumberInput;
