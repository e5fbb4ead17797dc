import { screen, waitFor } from '@testing-library/react-native';

import JoinFacility from '../../../src/screens/access/joinFacility';
import { createTranslator, LOCALES } from '../../../src/translations';
import { fillField, pressButton } from '../../support/interactions';
import { renderScreen } from '../../support/renderScreen';

const USE_INVITE = 'POST /invites/:code/use';

const INVITATIONS = LOCALES.map((locale) =>
  createTranslator(locale)('profile.invite.invitation', {
    facility: 'Rạch Gốc',
    date: '15/01/2027, 05:30',
    code: 'K7M2 9XW4',
  }),
);

const renderJoin = () => renderScreen(JoinFacility, { account: { facility: null } });

test.each(['k7m2-9xw4', ' K7M2 9XW4 ', ...INVITATIONS])('%j is sent as K7M29XW4', async (text) => {
  const { backend } = await renderJoin();
  backend.reply(USE_INVITE, {});

  await fillField('Invite code', text);
  await pressButton('Join');

  await waitFor(() =>
    expect(backend.getRequests(USE_INVITE)).toMatchObject([{ params: { code: 'K7M29XW4' } }]),
  );
});

test.each([
  [404, 'invite_not_found', /No invite has this code/],
  [422, 'invite_expired', /This invite code has expired/],
  [422, 'invite_used', /This invite code has already been used/],
])('%d %s is explained', async (status, code, expectedText) => {
  const { backend } = await renderJoin();
  backend.refuse(USE_INVITE, status, code);

  await fillField('Invite code', 'K7M29XW4');
  await pressButton('Join');

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('the code is typed on a keyboard without Vietnamese composition', async () => {
  await renderJoin();

  expect(screen.getByLabelText('Invite code')).toHaveProp('keyboardType', 'ascii-capable');
});
