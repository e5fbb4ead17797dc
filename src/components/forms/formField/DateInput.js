import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { View } from 'react-native';

import { useStyles, useTheme } from '../../../themes';
import { useTranslation } from '../../../translations';
import { getCurrentTime } from '../../../utils/clock';
import {
  formatRelativeDateTime,
  formatRelativeDay,
  getToday,
  toInstant,
  toMinuteInstant,
  toVietnamDate,
} from '../../../utils/dates';
import Button from '../../buttons/button';
import ButtonRow from '../../buttons/buttonRow';
import PickerField from '../../inputs/pickerField';
import BottomSheet from '../../modals/bottomSheet';
import PeriodPresets from './PeriodPresets';
import { createStyles } from './styles';

const MODES = {
  date: { mode: 'date', icon: Calendar, format: formatRelativeDay, toValue: toVietnamDate },
  dateTime: {
    mode: 'datetime',
    icon: Clock,
    format: formatRelativeDateTime,
    toValue: toMinuteInstant,
  },
};

/** The form value is 'YYYY-MM-DD' for a date, an ISO instant for a date and time, or null. */
const DateInput = ({ field, label, binding, hint, DatePicker }) => {
  const { t, locale } = useTranslation();
  const { isDark } = useTheme();
  const styles = useStyles(createStyles);
  const [isOpen, setIsOpen] = useState(false);
  const [pickedDate, setPickedDate] = useState(() => new Date());
  const { mode, icon, format, toValue } = MODES[field.type];

  const openSheet = () => {
    setPickedDate(new Date(binding.value || getCurrentTime()));
    setIsOpen(true);
  };

  const applyValue = (value) => {
    setIsOpen(false);
    binding.setValue(value);
    binding.validate();
  };

  const footer = (
    <ButtonRow>
      {!field.required && Boolean(binding.value) && (
        <Button
          variant='secondary'
          label={t('fields.clearDate')}
          onPress={() => applyValue(null)}
        />
      )}
      <Button label={t('common.actions.done')} onPress={() => applyValue(toValue(pickedDate))} />
    </ButtonRow>
  );

  return (
    <>
      <PickerField
        label={label}
        isRequired={field.required}
        icon={icon}
        value={binding.value ? format(binding.value, locale) : ''}
        placeholder={t(`fields.placeholders.${field.type}`)}
        hint={hint}
        error={binding.errorText}
        onPress={openSheet}
      />
      <BottomSheet
        isVisible={isOpen}
        title={label}
        footer={footer}
        onClose={() => setIsOpen(false)}
      >
        {field.periodStartField && (
          <PeriodPresets field={field} label={label} value={binding.value} onSelect={applyValue} />
        )}
        <View style={styles.datePicker}>
          <DatePicker
            mode={mode}
            value={pickedDate}
            maximumDate={field.allowsFuture ? undefined : new Date(toInstant(getToday(), '23:59'))}
            language={locale}
            colorScheme={isDark ? 'dark' : 'light'}
            accessibilityLabel={label}
            onChange={setPickedDate}
          />
        </View>
      </BottomSheet>
    </>
  );
};

export default DateInput;
