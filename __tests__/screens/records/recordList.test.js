import { screen, waitFor } from '@testing-library/react-native';

import { buildPage, createFakeBackend } from '../../../dev/fakes/backend';
import RecordList from '../../../src/screens/records/recordList';
import { saveDraft } from '../../../src/sync/drafts';
import { fillField, pressButton, pressControl } from '../../support/interactions';
import { runPreviousLaunch } from '../../support/previousLaunch';
import { buildDraft } from '../../support/queueFactories';
import { buildRow } from '../../support/recordFactories';
import { renderScreen } from '../../support/renderScreen';
import { getLastQuery } from '../../support/requests';

const HARVEST = buildRow('harvest_lot');

const createBackend = (items) => {
  const backend = createFakeBackend();
  backend.reply('GET /records', ({ query }) => ({ items: query.q ? [] : items, nextCursor: null }));
  return backend;
};

const renderList = (items, facility) =>
  renderScreen(RecordList, { backend: createBackend(items), account: { facility } });

test('a row opens its record', async () => {
  const { navigations } = await renderList([HARVEST]);

  await pressButton(/RG-261214-1/);

  expect(navigations).toEqual([{ name: 'RecordDetail', params: { recordId: 'record-1' } }]);
});

test("a draft on the phone is grouped by its date among the server's records", async () => {
  const backend = createBackend([
    HARVEST,
    buildRow('farm_cycle', { id: 'cycle-1', recordDate: '2026-09-01' }),
  ]);
  const draft = buildDraft('pond_log', 'log-1', { date: '2026-10-20' });
  const { device } = await runPreviousLaunch(backend, (app) =>
    app.dispatch(saveDraft({ ...draft, isListed: true })),
  );

  await renderScreen(RecordList, { device, backend });

  const dateHeadings = await screen.findAllByRole('heading', { name: /2026/ });
  expect(dateHeadings.map(({ children }) => children[0])).toEqual([
    '14 Dec 2026',
    '20 Oct 2026',
    '1 Sep 2026',
  ]);
});

test('renders only the first rows of 2,000 records', async () => {
  await renderList(
    Array.from({ length: 2000 }, (_, index) => ({ ...HARVEST, id: `lot-${index}` })),
  );

  expect(await screen.findAllByText('RG-261214-1')).toHaveLength(12);
});

test('a status chip filters the request', async () => {
  const { backend } = await renderList([HARVEST]);

  await pressControl('radio', 'Growing');

  await waitFor(() => expect(getLastQuery(backend, 'GET /records')).toEqual({ status: 'growing' }));
});

test('a plant is offered only its own statuses', async () => {
  await renderList([HARVEST], { role: 'plant' });

  expect(await screen.findByRole('radio', { name: 'Released' })).toBeOnTheScreen();
  expect(screen.queryByRole('radio', { name: 'Growing' })).toBeNull();
});

test.each([
  ['Oldest first', { sort: 'oldest' }],
  ['Pond logs only', { kind: 'pond_log' }],
])('"%s" requests %j', async (label, expected) => {
  const { backend } = await renderList([HARVEST]);

  await pressButton('Sort and filter');
  await pressControl('radio', label);

  await waitFor(() => expect(getLastQuery(backend, 'GET /records')).toEqual(expected));
});

test('a search without a match can be cleared', async () => {
  await renderList([HARVEST]);
  await fillField('Search records', 'xyz');
  await screen.findByText('No matching records');

  await pressButton('Clear filters');

  expect(await screen.findByText('RG-261214-1')).toBeOnTheScreen();
});

test("the empty state opens the form of a hatchery's only kind", async () => {
  const { navigations } = await renderList([], { role: 'hatchery' });

  await pressButton('Create your first record');

  expect(navigations).toEqual([{ name: 'RecordForm', params: { kind: 'seed_batch' } }]);
});

test('New lets a farm choose the kind', async () => {
  const { navigations } = await renderList([HARVEST]);

  await pressButton('New');
  await pressButton(/Stocking/);

  await waitFor(() =>
    expect(navigations).toEqual([{ name: 'RecordForm', params: { kind: 'farm_cycle' } }]),
  );
});

test('a farm reaches its ponds', async () => {
  const { navigations } = await renderList([]);

  await pressButton('Ponds');

  expect(navigations).toEqual([{ name: 'PondList' }]);
});

test('a pending facility is told that it awaits approval', async () => {
  await renderList([], { status: 'pending' });

  expect(await screen.findByText('Your facility is waiting for approval.')).toBeOnTheScreen();
});

test('a suspended facility cannot start a record', async () => {
  await renderList([HARVEST], { status: 'suspended' });
  await screen.findByText('RG-261214-1');

  expect(screen.queryByRole('button', { name: 'New' })).toBeNull();
});

test('opens offline from the saved list and says how old it is', async () => {
  const backend = createBackend([HARVEST]);
  const { device } = await runPreviousLaunch(backend, (app) => app.setOnline(false));

  await renderScreen(RecordList, { device, backend });

  expect(await screen.findByText('RG-261214-1')).toBeOnTheScreen();
  expect(screen.getByText(/Last updated/)).toBeOnTheScreen();
});

test('a failed request can be retried', async () => {
  const backend = createFakeBackend();
  backend.refuse('GET /records', 503, 'database_unavailable');
  await renderScreen(RecordList, { backend, account: {} });
  await screen.findByText('Something went wrong');
  backend.reply('GET /records', buildPage([HARVEST]));

  await pressButton('Try again');

  expect(await screen.findByText('RG-261214-1')).toBeOnTheScreen();
});
