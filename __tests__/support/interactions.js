import { act, fireEvent, screen } from '@testing-library/react-native';

import { SIGN_IN_CODE } from '../../dev/fakes/backend';

export const pressControl = async (role, name) => {
  const control = await screen.findByRole(role, { name });
  await act(async () => {
    fireEvent.press(control);
  });
};

export const pressButton = (name) => pressControl('button', name);

export const fillField = async (label, text) => {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
};

/** Completes the email and code screens. The email screen must be open. */
export const completeSignIn = async (email) => {
  await fillField('Email', email);
  await pressButton('Send code');
  await fillField('Sign-in code', SIGN_IN_CODE);
};

export const pickDate = async (label, instant) => {
  await pressButton(label);
  fireEvent(screen.getByTestId('date-picker'), 'change', new Date(instant));
  await pressButton('Done');
};

/** Waits for the map and gives it a size; it draws nothing before its first layout. */
export const layOutMap = async (label = 'Map') => {
  const maps = await screen.findAllByLabelText(label);
  fireEvent(maps.at(-1), 'layout', { nativeEvent: { layout: { width: 390, height: 400 } } });
};

/** Picks `value` in the SelectField labelled `label`, through its iOS picker wheel. */
export const selectOption = async (label, value) => {
  fireEvent.press(await screen.findByRole('combobox', { name: label }));
  const wheel = screen.getByTestId('ios_picker');
  const newIndex = wheel.props.items.findIndex((item) => item.value === value);
  fireEvent(wheel, 'change', { nativeEvent: { newValue: value, newIndex } });
  fireEvent.press(screen.getByTestId('done_button'));
};
