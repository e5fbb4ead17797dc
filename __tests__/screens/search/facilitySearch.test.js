import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildPage, createFakeBackend } from '../../../dev/fakes/backend';
import FacilitySearch from '../../../src/screens/search/facilitySearch';
import { layOutMap } from '../../support/interactions';
import { renderScreen } from '../../support/renderScreen';
import { buildPublicFacility } from '../../support/traceFactories';

const renderSearch = async (account) => {
  const backend = createFakeBackend();
  backend.reply('GET /facilities', buildPage([buildPublicFacility()]));
  backend.reply('GET /facilities/pins', buildPage([buildPublicFacility()]));
  const view = await renderScreen(FacilitySearch, { backend, account });
  await screen.findByText('Rạch Gốc Farm');
  return view;
};

const typeSearch = (text) =>
  fireEvent.changeText(screen.getByLabelText('Name, code or district'), text);

const getQueries = (backend) => backend.getRequests('GET /facilities').map(({ query }) => query);

test('quick typing sends one request, for the last text', async () => {
  const { backend } = await renderSearch();

  ['d', 'dam', 'dam doi'].forEach(typeSearch);

  await waitFor(() => expect(getQueries(backend)).toEqual([{}, { q: 'dam doi' }]));
});

test('the role and district filters combine', async () => {
  const { backend } = await renderSearch();

  fireEvent.press(screen.getByRole('radio', { name: 'Farm' }));
  fireEvent.press(screen.getByRole('button', { name: 'Filter by district' }));
  fireEvent.press(await screen.findByText('Đầm Dơi'));

  await waitFor(() =>
    expect(getQueries(backend).at(-1)).toEqual({ role: 'farm', district: 'Đầm Dơi' }),
  );
});

test('an inspector filters by status', async () => {
  const { backend } = await renderSearch({ facility: { role: 'agency', status: 'approved' } });

  fireEvent.press(await screen.findByRole('radio', { name: 'Suspended' }));

  await waitFor(() => expect(getQueries(backend).at(-1)).toEqual({ status: 'suspended' }));
});

test('a pending agency has no status filter', async () => {
  await renderSearch({ facility: { role: 'agency', status: 'pending' } });

  expect(screen.queryByRole('radio', { name: 'Suspended' })).toBeNull();
});

test('a search without a match offers to clear itself', async () => {
  const { backend } = await renderSearch();
  backend.reply('GET /facilities', ({ query }) =>
    buildPage(query.q ? [] : [buildPublicFacility()]),
  );
  typeSearch('zzz');

  fireEvent.press(await screen.findByRole('button', { name: 'Show all facilities' }));

  expect(await screen.findByText('Rạch Gốc Farm')).toBeOnTheScreen();
});

test('an offline search does not show the results of the previous search', async () => {
  const { backend } = await renderSearch();
  backend.setOnline(false);

  typeSearch('dam doi');

  expect(await screen.findByText('No connection – try again')).toBeOnTheScreen();
  expect(screen.queryByText('Rạch Gốc Farm')).toBeNull();
});

test('the card of a selected pin opens Facility detail', async () => {
  const { navigations } = await renderSearch();
  fireEvent.press(screen.getByRole('radio', { name: 'Map' }));
  await screen.findByText('1 facility found');
  await layOutMap();

  fireEvent.press(screen.getByRole('button', { name: 'Rạch Gốc Farm' }));
  fireEvent.press(screen.getByText('Farm · Ngọc Hiển'));

  expect(navigations).toEqual([{ name: 'FacilityDetail', params: { facilityId: 'farm-1' } }]);
});

test('a trace code that matches no facility can be traced', async () => {
  const { backend, navigations } = await renderSearch();
  backend.reply('GET /facilities', buildPage([]));

  typeSearch('k7m2q 9xw4a');
  fireEvent.press(await screen.findByRole('button', { name: 'Trace this code' }));

  expect(navigations).toEqual([{ name: 'TraceResult', params: { code: 'K7M2Q9XW4A' } }]);
});
