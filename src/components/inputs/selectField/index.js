import { View } from 'react-native';
import PickerSelect from 'react-native-picker-select';

import { useStyles, useTheme } from '../../../themes';
import { useTranslation } from '../../../translations';
import FieldMessage from '../fieldMessage';
import PickerValue from '../pickerField/PickerValue';
import { createPickerStyles, createStyles } from './styles';

/** Opens the platform's own picker, which lies as a transparent layer over the outlined value. */
const SelectField = ({ label, isRequired, options, value, onChange, hint, error }) => {
  const { t } = useTranslation();
  const { isDark } = useTheme();
  const styles = useStyles(createStyles);
  const pickerStyles = useStyles(createPickerStyles);
  const selectedValue = value ?? '';
  const selectedLabel = options.find((option) => option.value === value)?.label ?? '';

  // PickerSelect also calls onValueChange when its `value` or `items` prop changes.
  const handleValueChange = (nextValue) => {
    if (nextValue !== selectedValue) onChange(nextValue);
  };

  return (
    <View>
      <View>
        <View aria-hidden>
          <PickerValue
            label={label}
            isRequired={isRequired}
            value={selectedLabel}

            hasError={Boolean(error)}
          />
        </View>
        <View style={styles.overlay}>
          <PickerSelect
            items={options}
            value={selectedValue}
            onValueChange={handleValueChange}
            placeholder={{ label: t('common.actions.select'), value: '' }}

            darkTheme={isDark}
            doneText={t('common.actions.done')}
            fixAndroidTouchableBug
            pickerProps={{ accessibilityLabel: label, prompt: label }}
            touchableWrapperProps={{
              accessibilityRole: 'combobox',
              'aria-label': label,
              'aria-valuetext': selectedLabel,
              style: styles.touchArea,
            }}
            style={pickerStyles}
          >
            <View />
          </PickerSelect>
        </View>
      </View>
      <FieldMessage hint={hint} error={error} />
    </View>
  );
};

export default SelectField;
