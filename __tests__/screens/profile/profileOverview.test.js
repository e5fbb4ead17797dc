import { screen, waitFor } from '@testing-library/react-native';

import { fillField, pressButton, pressControl } from '../../support/interactions';
import { renderApp } from '../../support/renderApp';

const openProfile = async (account = {}) => {
  const view = await renderApp({ account });
  view.backend.reply('PATCH /me', ({ body }) => view.backend.saveUser({ ...account, user: body }));
  await pressControl('tab', 'Profile');
  return view;
};

test('a saved name appears in the header', async () => {
  await openProfile();

  await pressButton('Edit name');
  await fillField('Your name', 'Night shift');
  await pressButton('Save');

  expect(await screen.findByText('Night shift')).toBeOnTheScreen();
});

test('the language changes without a connection', async () => {
  const { backend } = await openProfile();
  backend.setOnline(false);

  await pressButton(/^Language/);
  await pressControl('radio', 'Tiếng Việt');

  expect(await screen.findByRole('tab', { name: 'Tài khoản' })).toBeOnTheScreen();
});

test('a staff member is offered neither the staff list nor the facility form', async () => {
  await openProfile({ isOwner: false });

  expect(screen.getByText('Staff member')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Staff/ })).toBeNull();
  expect(screen.queryByRole('button', { name: 'Edit' })).toBeNull();
});

test('a staff member who leaves the facility gets Onboarding', async () => {
  const { backend } = await openProfile({ isOwner: false });
  backend.reply('DELETE /members/user-1', () => backend.saveUser({ facility: null }));

  await pressButton('Leave facility');
  await pressButton('Leave now');

  expect(await screen.findByText('Where do you work?')).toBeOnTheScreen();
});

test('signing out deletes the token and opens Welcome', async () => {
  const { device } = await openProfile();

  await pressButton('Sign out');
  await pressButton('Sign out now');

  expect(await screen.findByText('No account needed to trace')).toBeOnTheScreen();
  expect(await device.tokenStore.getToken()).toBeNull();
});

test('deleting the account erases its data from the phone', async () => {
  const { backend, device } = await openProfile();
  backend.reply('DELETE /me', null);

  await pressButton('Delete account');
  await pressButton('Delete permanently');

  await screen.findByText('No account needed to trace');
  await waitFor(async () => expect(await device.storage.getAllKeys()).toEqual(['persist:root']));
});

test('a failed deletion is shown and keeps the session', async () => {
  const { backend, device } = await openProfile();
  backend.refuse('DELETE /me', 503, 'database_unavailable');

  await pressButton('Delete account');
  await pressButton('Delete permanently');

  expect(await screen.findByText(/The service is briefly unavailable/)).toBeOnTheScreen();
  expect(await device.tokenStore.getToken()).not.toBeNull();
});

test('About credits the map data, the font and the icons', async () => {
  await openProfile();

  await pressButton('About Gốc Tôm');

  expect(screen.getAllByText(/^(Natural Earth|GeoNames|Be Vietnam Pro|Lucide)$/)).toHaveLength(4);
});

test("About leads to the text of a library's licence", async () => {
  await openProfile();
  await pressButton('About Gốc Tôm');
  await pressButton('Open-source licences');

  await pressButton(/^@babel\/runtime/);

  expect(screen.getByText(/Permission is hereby granted, free of charge/)).toBeOnTheScreen();
});
