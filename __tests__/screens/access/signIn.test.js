import { act, screen, waitFor } from '@testing-library/react-native';

import SignInCode from '../../../src/screens/access/signInCode';
import SignInEmail from '../../../src/screens/access/signInEmail';
import { fillField, pressButton } from '../../support/interactions';
import { renderScreen } from '../../support/renderScreen';

const EMAIL = 'farm@example.test';

const renderCodeScreen = () => renderScreen(SignInCode, { params: { email: EMAIL } });

describe('email', () => {
  test('ignores case and spaces', async () => {
    const { navigations } = await renderScreen(SignInEmail);

    await fillField('Email', ' Farm@Example. test ');
    await pressButton('Send code');

    await waitFor(() =>
      expect(navigations).toEqual([{ name: 'SignInCode', params: { email: EMAIL } }]),
    );
  });

  test.each(['', 'farm', 'farm@example', 'farm@@example.test'])(
    '%j is refused without a request',
    async (text) => {
      const { backend } = await renderScreen(SignInEmail);

      await fillField('Email', text);
      await pressButton('Send code');

      expect(await screen.findByText('Enter an email such as name@example.com')).toBeOnTheScreen();
      expect(backend.getRequests('POST /auth/request')).toEqual([]);
    },
  );

  test('stays in the field when there is no connection', async () => {
    const { backend } = await renderScreen(SignInEmail);
    backend.setOnline(false);

    await fillField('Email', EMAIL);
    await pressButton('Send code');

    expect(await screen.findByText('No connection – try again')).toBeOnTheScreen();
    expect(screen.getByLabelText('Email')).toHaveDisplayValue(EMAIL);
  });
});

describe('code', () => {
  test.each(['12345678', ' 1234 5678 ', 'For 10 minutes your code is 12345678.'])(
    '%j is submitted without a tap',
    async (text) => {
      const { backend } = await renderCodeScreen();

      await fillField('Sign-in code', text);

      await waitFor(() =>
        expect(backend.getRequests('POST /auth/verify')).toMatchObject([
          { body: { email: EMAIL, code: '12345678' } },
        ]),
      );
    },
  );

  test('a wrong code is cleared for another attempt', async () => {
    await renderCodeScreen();

    await fillField('Sign-in code', '00000000');

    expect(await screen.findByText(/That code is not right/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Sign-in code')).toHaveDisplayValue('');
  });

  test('a code that could not be sent can be submitted again', async () => {
    const { backend } = await renderCodeScreen();
    backend.setOnline(false);
    await fillField('Sign-in code', '12345678');
    await screen.findByText('No connection – try again');

    backend.setOnline(true);
    await pressButton('Sign in');

    await waitFor(() => expect(backend.getRequests('POST /auth/verify')).toHaveLength(1));
  });

  test.each([
    [401, 'code_expired', /That code has expired/],
    [429, 'code_attempts_exceeded', /Too many wrong codes/],
  ])('after %d %s, a new code can be requested at once', async (status, code, expectedText) => {
    const { backend } = await renderCodeScreen();
    backend.refuse('POST /auth/verify', status, code);
    await fillField('Sign-in code', '12345678');
    await screen.findByText(expectedText);

    await pressButton('Send a new code');

    await waitFor(() => expect(backend.getRequests('POST /auth/request')).toHaveLength(1));
  });

  test('the resend countdown includes time during which timers were suspended', async () => {
    await renderCodeScreen();
    expect(screen.queryByRole('button', { name: 'Send a new code' })).toBeNull();

    jest.setSystemTime(Date.now() + 44_000);
    await act(() => jest.advanceTimersByTimeAsync(1000));

    expect(screen.getByRole('button', { name: 'Send a new code' })).toBeOnTheScreen();
  });
});
