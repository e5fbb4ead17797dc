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
