import { screen, waitFor } from '@testing-library/react-native';

import { buildPage, createFakeBackend } from '../../../dev/fakes/backend';
import StaffList from '../../../src/screens/profile/staffList';
import { pressButton } from '../../support/interactions';
import { renderScreen } from '../../support/renderScreen';

const buildMember = (name, isOwner) => ({
  userId: name,
  displayName: '',
  email: `${name}@example.test`,
  isOwner,
  joinedAt: '2026-12-01T02:00:00.000Z',
});

const OWNER = buildMember('owner', true);
const STAFF = buildMember('staff', false);
const INVITE = { code: 'K7M29XW4', expiresAt: '2027-01-14T22:30:00.000Z' };

const renderStaffList = ({ members = [OWNER], invites = [] } = {}) => {
  const backend = createFakeBackend();
  backend.reply('GET /members', buildPage(members));
  backend.reply('GET /invites', buildPage(invites));
  return renderScreen(StaffList, { backend, account: {} });
};

test('an owner with no staff and no invite sees the empty state', async () => {
  await renderStaffList();

  expect(await screen.findByText('No staff yet')).toBeOnTheScreen();
});

test('a new invite is shared with the facility, expiry and code', async () => {
  const { backend, device } = await renderStaffList();
  backend.reply('POST /invites', INVITE);

  await pressButton('Invite staff');
  await pressButton('Share code');

  expect(device.controls.sharedItems[0].message).toBe(
    'Join Rạch Gốc Mangrove Farm on Gốc Tôm before 15 Jan 2027, 05:30. Sign in, choose “I have an invite code” and enter: K7M2 9XW4',
  );
});

test('a cancelled invite leaves the list', async () => {
  const { backend } = await renderStaffList({ invites: [INVITE] });
  await pressButton(/K7M2 9XW4/);
  backend.reply('DELETE /invites/K7M29XW4', null);
  backend.reply('GET /invites', buildPage([]));

  await pressButton('Cancel this code');

  await waitFor(() => expect(screen.queryAllByText('K7M2 9XW4')).toHaveLength(0));
});

test('a removed staff member leaves the list', async () => {
  const { backend } = await renderStaffList({ members: [OWNER, STAFF] });
  await pressButton('Remove staff@example.test');
  backend.reply('DELETE /members/staff', null);
  backend.reply('GET /members', buildPage([OWNER]));

  await pressButton('Remove from staff');

  expect(await screen.findByText('No staff yet')).toBeOnTheScreen();
  expect(backend.getRequests('DELETE /members/staff')).toHaveLength(1);
});

test('the owner cannot be removed', async () => {
  await renderStaffList({ members: [OWNER, STAFF] });
  await screen.findByText('owner@example.test');

  expect(screen.queryByRole('button', { name: 'Remove owner@example.test' })).toBeNull();
});
