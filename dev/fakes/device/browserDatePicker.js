const VIETNAM_OFFSET_MS = 7 * 60 * 60 * 1000;
const INPUT_LENGTHS = { date: 'YYYY-MM-DD'.length, datetime: 'YYYY-MM-DDTHH:mm'.length };

const INPUT_STYLE = {
  alignSelf: 'stretch',
  margin: '16px 0',
  padding: 16,
  border: '1px solid #6F949F',
  borderRadius: 6,
  background: 'none',
  font: '18px BeVietnamPro-Regular, sans-serif',
};

const formatVietnamTime = (date) =>
  new Date(date.getTime() + VIETNAM_OFFSET_MS).toISOString().replace('Z', '+07:00');

const BrowserDatePicker = ({
  mode,
  value,
  onChange,

  maximumDate,
  colorScheme,
  accessibilityLabel,
}) => {
  const formatInput = (date) => date && formatVietnamTime(date).slice(0, INPUT_LENGTHS[mode]);

  // Like the native picker, keep the parts of `value` that the mode does not show.
  const handleChange = ({ target }) => {
    const date = new Date(target.value + formatVietnamTime(value).slice(INPUT_LENGTHS[mode]));
    if (target.value && !Number.isNaN(date.getTime())) onChange(date);
  };

  return (
    <input
      data-testid='date-picker'
      aria-label={accessibilityLabel}
      type={mode === 'date' ? 'date' : 'datetime-local'}
      defaultValue={formatInput(value)}

      max={formatInput(maximumDate)}
      onChange={handleChange}
      style={{ ...INPUT_STYLE, colorScheme }}
    />
  );
};

export default BrowserDatePicker;
