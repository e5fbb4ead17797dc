import { StyleSheet } from 'react-native';
import NativeDatePicker from 'react-native-date-picker';

const VIETNAM_OFFSET_MINUTES = 7 * 60;
// Both locales put the day first and use a 24-hour clock, as the rest of the app does.
const LOCALES = { vi: 'vi-VN', en: 'en-GB' };

const styles = StyleSheet.create({ picker: { alignSelf: 'center', maxWidth: '100%' } });

const DatePicker = ({ value, onChange, language, colorScheme, ...pickerProps }) => (
  <NativeDatePicker
    {...pickerProps}
    date={value}
    onDateChange={onChange}
    locale={LOCALES[language]}
    is24hourSource='locale'
    theme={colorScheme}
    timeZoneOffsetInMinutes={VIETNAM_OFFSET_MINUTES}
    style={styles.picker}
  />
);

export default DatePicker;
