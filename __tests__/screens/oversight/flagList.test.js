import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildPage } from '../../../dev/fakes/backend';
import { pressButton, pressControl } from '../../support/interactions';
import { buildFlag } from '../../support/oversightFactories';
import { renderOversightRoute } from '../../support/renderOversight';

const renderFlags = (flags) =>
  renderOversightRoute('FlagList', {
    replies: {
      'GET /flags': ({ query }) =>
        buildPage(flags.filter(({ kind }) => !query.kind || kind === query.kind)),
    },
  });

test.each([
  ['pond_yield', 1250.5, 500, 'Harvested 1,250.5 kg/ha', /threshold of 500 kg\/ha/],
  ['processing_yield', 80, 72, 'Processing yield of 80%', /threshold of 72%/],
  ['trip_temperature', 11, 4, 'Carried at 11 °C', /threshold of 4 °C/],
  ['shortfall', 10, 5, 'Arrived 10% short', /threshold of 5%/],
  ['test_result_reversed', null, null, 'Failed test changed to passed', /corrected the result/],
])('a %s flag is explained in words', async (kind, value, threshold, title, message) => {
  await renderFlags([buildFlag({ kind, value, threshold })]);

  expect(await screen.findByText(title)).toBeOnTheScreen();
  expect(screen.getByText(message)).toBeOnTheScreen();
});

test('a flag opens its record', async () => {
  const { navigations } = await renderFlags([
    buildFlag({ kind: 'shortfall', subjectId: 'handover-1', recordId: 'lot-1' }),
  ]);

  await pressButton(/short/);

  expect(navigations).toEqual([{ name: 'RecordDetail', params: { recordId: 'lot-1' } }]);
});

test('a kind without flags shows an empty state', async () => {
  await renderFlags([buildFlag()]);

  await pressControl('radio', 'Pond yield');

  expect(await screen.findByText('No flags of this kind')).toBeOnTheScreen();
});

test('a failed request can be retried', async () => {
  const { backend } = await renderFlags([buildFlag()]);
  backend.setOnline(false);
  await pressControl('radio', 'Temperature');
  await screen.findByText('No connection – try again');
  backend.setOnline(true);

  await pressButton('Try again');

  expect(await screen.findByText('Carried at 11 °C')).toBeOnTheScreen();
});

test('a failed next page marks the list as incomplete', async () => {
  const { backend } = await renderOversightRoute('FlagList', {
    replies: { 'GET /flags': { items: [buildFlag()], nextCursor: 'cursor-1' } },
  });
  const row = await screen.findByText('Carried at 11 °C');
  backend.setOnline(false);

  await act(async () => fireEvent(row, 'endReached'));

  expect(await screen.findByText('The rest of the list did not load.')).toBeOnTheScreen();
});
