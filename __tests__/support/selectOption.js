import { fireEvent, screen } from '@testing-library/react-native';

/** Picks `value` in the SelectField labelled `label`, through its iOS picker wheel. */
export const selectOption = async (label, value) => {
  fireEvent.press(await screen.findByRole('combobox', { name: label }));
  const wheel = screen.getByTestId('ios_picker');
  const newIndex = wheel.props.items.findIndex((item) => item.value === value);
  fireEvent(wheel, 'change', { nativeEvent: { newValue: value, newIndex } });
  fireEvent.press(screen.getByTestId('done_button'));
};
