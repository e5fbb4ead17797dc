import { screen, waitFor } from '@testing-library/react-native';

import FacilityEdit from '../../../src/screens/profile/facilityEdit';
import { fillField, pressButton } from '../../support/interactions';
import { renderScreen } from '../../support/renderScreen';

const UPDATE_FACILITY = 'PATCH /facilities/facility-1';

const renderForm = async (facility) => {
  const view = await renderScreen(FacilityEdit, { account: { facility } });
  view.backend.reply(UPDATE_FACILITY, {});
  return view;
};

const saveChanges = async ({ backend, navigation }) => {
  await pressButton('Save');
  await waitFor(() => expect(navigation.getCurrentRoute().name).toBe('Previous'));
  return backend.getRequests(UPDATE_FACILITY)[0].body;
};

test('renaming an approved facility requires a reason', async () => {
  await renderForm({ status: 'approved' });

  await fillField('Facility name', 'Vuông Tân Ân');
  await pressButton('Save');

  expect(await screen.findByText('Say why the public details changed')).toBeOnTheScreen();
});

test('only the changed field is sent, with the reason', async () => {
  const view = await renderForm({ status: 'approved' });

  await fillField('Facility name', 'Vuông Tân Ân');
  await fillField('Reason for the change', 'New licence');

  expect(await saveChanges(view)).toEqual({ name: 'Vuông Tân Ân', reason: 'New licence' });
});

test('the address, which is not sealed, changes without a reason', async () => {
  const view = await renderForm({ status: 'approved' });

  await fillField('Address', 'Ấp Ô Rô');

  expect(await saveChanges(view)).toEqual({ addressText: 'Ấp Ô Rô', reason: null });
});

test('a pending agency is renamed without a reason', async () => {
  const view = await renderForm({
    role: 'agency',
    status: 'pending',
    district: null,
    addressText: null,
    lat: null,
    lng: null,
  });

  await fillField('Agency name', 'Chi cục Thủy sản');

  expect(await saveChanges(view)).toEqual({ name: 'Chi cục Thủy sản', reason: null });
});
