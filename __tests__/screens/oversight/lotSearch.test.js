import { screen } from '@testing-library/react-native';

import { buildPage } from '../../../dev/fakes/backend';
import { fillField, pressButton, pressControl } from '../../support/interactions';
import { buildRow } from '../../support/recordFactories';
import { renderOversightRoute } from '../../support/renderOversight';
import { getLastQuery } from '../../support/requests';

const renderSearch = (params) =>
  renderOversightRoute('FacilityRecords', {
    params,
    replies: { 'GET /records': ({ query }) => buildPage(query.q ? [] : [buildRow('harvest_lot')]) },
  });

test('a row names its facility and opens the record', async () => {
  const { navigations } = await renderSearch();

  await pressButton(/Rạch Gốc Mangrove Farm/);

  expect(navigations).toEqual([{ name: 'RecordDetail', params: { recordId: 'record-1' } }]);
});

test('a chip filters by kind', async () => {
  const { backend } = await renderSearch();

  await pressControl('radio', 'Seed batch');

  expect(getLastQuery(backend, 'GET /records')).toEqual({ kind: 'seed_batch' });
});

test('the route parameter limits the search to one facility', async () => {
  const { backend } = await renderSearch({ facilityId: 'farm-1', title: 'Farm' });

  await screen.findByText('RG-261214-1');

  expect(getLastQuery(backend, 'GET /records')).toEqual({ facilityId: 'farm-1' });
});

test('a search without a match can be cleared', async () => {
  await renderSearch();
  await fillField('Lot code, product or facility', 'zzz');

  await pressButton('Clear filters');

  expect(await screen.findByText('RG-261214-1')).toBeOnTheScreen();
});

test('offline, a new filter shows no rows of the previous one', async () => {
  const { backend } = await renderSearch();
  await screen.findByText('RG-261214-1');
  backend.setOnline(false);

  await pressControl('radio', 'Trip');

  expect(await screen.findByText('No connection – try again')).toBeOnTheScreen();
  expect(screen.queryByText('RG-261214-1')).toBeNull();
});
