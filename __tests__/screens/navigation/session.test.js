import { screen } from '@testing-library/react-native';

import { createFakeBackend } from '../../../dev/fakes/backend';
import { completeSignIn, fillField, pressButton, pressControl } from '../../support/interactions';
import { renderApp } from '../../support/renderApp';

const OWNER_EMAIL = 'owner@example.test';

/** Starts the app as a hatchery, and keeps one seed batch as a draft on the phone. */
const renderAppWithDraft = async () => {
  const view = await renderApp({ account: { facility: { role: 'hatchery' } } });
  await pressButton('Seed batch');
  await fillField('Batch code', 'PL15-0412');
  await screen.findByText('Draft saved');
  await pressButton('Back');
  return view;
};

/** Starts the app, and submits the facility form after the token has expired. */
const submitFormWithExpiredToken = async () => {
  const view = await renderApp({ account: {} });
  await pressControl('tab', 'Profile');
  await pressButton('Edit');
  await fillField('Address', 'Ấp Ô Rô');
  view.backend.expireTokens();
  await pressButton('Save');
  await screen.findByRole('heading', { name: 'Sign in again' });
  return view;
};

describe('signed out', () => {
  test('the first launch follows the language of the phone', async () => {
    await renderApp({ locale: 'vi' });

    expect(await screen.findByRole('button', { name: 'Đăng nhập' })).toBeOnTheScreen();
  });

  test('Welcome switches the language', async () => {
    await renderApp({ locale: 'vi' });

    await pressControl('radio', 'English');

    expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });

  test('a customer has only the Trace and Search tabs', async () => {
    await renderApp();

    await pressButton('Trace a product');

    expect(screen.getAllByRole('tab')).toHaveLength(2);
    expect(screen.getByRole('tab', { name: 'Trace' })).toBeSelected();
    expect(screen.getByRole('tab', { name: 'Search' })).toBeOnTheScreen();
  });
});

describe('signing in', () => {
  test('a new user gets Onboarding', async () => {
    await renderApp();

    await pressButton('Sign in');
    await completeSignIn('new@example.test');

    expect(await screen.findByText('Where do you work?')).toBeOnTheScreen();
  });

  test('an account that failed to load can be loaded again', async () => {
    const backend = createFakeBackend();
    backend.setOnline(false);
    await renderApp({ backend, account: {} });
    await screen.findByText('No connection – try again');

    backend.setOnline(true);
    await pressButton('Try again');

    expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
  });

  test('after a keychain failure at start-up, Welcome opens and the drafts survive', async () => {
    const { device, backend, unmount } = await renderAppWithDraft();
    unmount();
    jest.spyOn(device.tokenStore, 'getToken').mockRejectedValue(new Error('Keystore unavailable'));
    await renderApp({ device, backend });

    await pressButton('Sign in');
    await completeSignIn(OWNER_EMAIL);
    await pressControl('tab', 'Records');

    expect(await screen.findByRole('button', { name: /PL15-0412/ })).toBeOnTheScreen();
  });
});

test('signing out warns about unsent work', async () => {
  await renderAppWithDraft();

  await pressControl('tab', 'Profile');
  await pressButton('Sign out');

  expect(screen.getByText('1 item has not been sent.')).toBeOnTheScreen();
});

describe('a 401', () => {
  test('opens sign-in with the email filled in', async () => {
    await submitFormWithExpiredToken();

    expect(screen.getByLabelText('Email')).toHaveDisplayValue(OWNER_EMAIL);
  });

  test('returns the same user to the form with its input', async () => {
    await submitFormWithExpiredToken();

    await completeSignIn(OWNER_EMAIL);

    expect(await screen.findByLabelText('Address')).toHaveDisplayValue('Ấp Ô Rô');
  });

  test('never shows the form to another user', async () => {
    const { backend } = await submitFormWithExpiredToken();
    backend.saveUser({ user: { email: 'staff@example.test' }, isOwner: false });

    await completeSignIn('staff@example.test');

    expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
    expect(screen.queryByLabelText('Address', { includeHiddenElements: true })).toBeNull();
  });

  test('can be answered later from the notice above the tabs', async () => {
    await submitFormWithExpiredToken();
    await pressButton('Close');
    await pressButton('Back');
    await pressButton('Discard');

    await pressButton('Sign in again');

    expect(screen.getByLabelText('Email')).toBeOnTheScreen();
  });
});
