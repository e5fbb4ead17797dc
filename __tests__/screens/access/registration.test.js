import { screen, waitFor } from '@testing-library/react-native';

import { createMemoryDevice } from '../../../dev/fakes/device/memoryDevice';
import FacilityRegistration from '../../../src/screens/access/facilityRegistration';
import { fillField, pressButton, selectOption } from '../../support/interactions';
import { renderScreen } from '../../support/renderScreen';

const renderRegistration = async (role, device) => {
  const view = await renderScreen(FacilityRegistration, {
    params: { role },
    account: { facility: null },
    device,
  });
  view.backend.reply('POST /facilities', {});
  return view;
};

const fillDetails = async (code = 'RACHGOC01') => {
  await fillField('Facility name', ' Vuông Rạch Gốc ');
  await fillField('Facility code', code);
  await selectOption('District', 'Ngọc Hiển');
  await fillField('Address', 'Ấp Kinh Ba');
};

const submitRegistration = async (backend) => {
  await pressButton('Submit for approval');
  await waitFor(() => expect(backend.getRequests('POST /facilities')).toHaveLength(1));
  return backend.getRequests('POST /facilities')[0].body;
};

test('a farm is registered with its GPS pin and a normalised code', async () => {
  const { backend } = await renderRegistration('farm');

  await fillDetails('rạch gốc-01');
  await pressButton('Use my GPS location');

  expect(await submitRegistration(backend)).toEqual({
    role: 'farm',
    name: 'Vuông Rạch Gốc',
    code: 'RACHGOC01',
    district: 'Ngọc Hiển',
    addressText: 'Ấp Kinh Ba',
    lat: 8.6512,
    lng: 105.0034,
  });
});

test('with location denied, typed coordinates replace the GPS button', async () => {
  const device = createMemoryDevice({ location: { getPermission: async () => 'denied' } });
  const { backend } = await renderRegistration('hatchery', device);

  await fillDetails();
  await fillField('Latitude', '8,76');
  await fillField('Longitude', '104,99');

  expect(screen.getByRole('button', { name: 'Use my GPS location' })).toBeDisabled();
  expect(await submitRegistration(backend)).toMatchObject({ lat: 8.76, lng: 104.99 });
});

test('an agency is registered with its name only', async () => {
  const { backend } = await renderRegistration('agency');

  await fillField('Agency name', 'Chi cục Thủy sản');

  expect(await submitRegistration(backend)).toEqual({ role: 'agency', name: 'Chi cục Thủy sản' });
});

test('an empty form names every missing field', async () => {
  await renderRegistration('farm');

  await pressButton('Submit for approval');

  expect(await screen.findAllByText('Fill in this field')).toHaveLength(3);
  expect(screen.getByText('Choose a district')).toBeOnTheScreen();
  expect(screen.getByText(/^Set the pin/)).toBeOnTheScreen();
});

test.each(['AB123', 'ABCDEFGHIJ123', 'RACH/GOC'])('the code %s is refused', async (code) => {
  await renderRegistration('farm');

  await fillField('Facility code', code);
  await pressButton('Submit for approval');

  expect(await screen.findByText('Use 6–12 letters or digits')).toBeOnTheScreen();
});

test('a code that is taken is reported on its field', async () => {
  const { backend } = await renderRegistration('farm');
  backend.refuse('POST /facilities', 409, 'facility_code_taken', {
    fieldErrors: [{ field: 'code', code: 'facility_code_taken' }],
  });
  await fillDetails();
  await pressButton('Use my GPS location');

  await pressButton('Submit for approval');

  expect(
    await screen.findByHintText('Another facility already uses this code.'),
  ).toHaveDisplayValue('RACHGOC01');
});

test.each([
  ['Keep editing', 'Tested'],
  ['Discard', 'Previous'],
])('going back from typed input and choosing %s shows the route %s', async (choice, routeName) => {
  const { navigation } = await renderRegistration('farm');
  await fillField('Facility name', 'Vuông Rạch Gốc');

  await pressButton('Back');
  await pressButton(choice);

  expect(navigation.getCurrentRoute().name).toBe(routeName);
});
