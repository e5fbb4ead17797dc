import { fireEvent, render, screen } from '@testing-library/react-native';

import DatePicker from '../../../src/device/datePicker';

jest.mock('react-native-date-picker', () => 'NativeDatePicker');

const DATE = new Date('2027-01-07T22:30:00Z');

test("shows the value in Vietnam time and the app's language", () => {
  render(<DatePicker mode='date' value={DATE} language='vi' />);

  expect(screen.root.props).toMatchObject({
    date: DATE,
    locale: 'vi-VN',
    timeZoneOffsetInMinutes: 420,
  });
});

test('reports the picked date', () => {
  const onChange = jest.fn();
  render(<DatePicker mode='date' value={DATE} language='en' onChange={onChange} />);

  fireEvent(screen.root, 'dateChange', new Date('2027-01-05T22:30:00Z'));

  expect(onChange).toHaveBeenCalledWith(new Date('2027-01-05T22:30:00Z'));
});
