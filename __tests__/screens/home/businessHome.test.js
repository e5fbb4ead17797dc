import { act, screen } from '@testing-library/react-native';

import { createFakeBackend, EMPTY_BALANCES, EMPTY_HOME } from '../../../dev/fakes/backend';
import { advanceTime, START_TIME } from '../../support/clock';
import { COLLECTOR, FARM, HATCHERY, PLANT } from '../../support/facilityFactories';
import { buildSeedHandover, serveHandovers } from '../../support/handoverFactories';
import { pressButton, pressControl } from '../../support/interactions';
import { buildDraft, buildOperation, createDeviceWithQueue } from '../../support/queueFactories';
import { renderApp } from '../../support/renderApp';
import { buildHeldLot } from '../../support/stockFactories';

const HARVEST_EVENT = {
  id: 'event-1',
  action: 'commit',
  subjectType: 'lot',
  subjectId: 'lot-1',
  recordId: 'lot-1',
  kind: 'harvest_lot',
  pondName: 'East pond',
  amount: 18.5,
  createdAt: '2026-12-14T01:00:00.000Z',
};

let backend;

beforeEach(() => {
  backend = createFakeBackend();
});

const renderHome = (facility = FARM, options = {}) =>
  renderApp({ backend, account: { facility }, ...options });

test.each([
  ['Seed batch', HATCHERY],
  ['Harvest', FARM],
  ['Merge lots', COLLECTOR],
  ['Product lot', PLANT],
])('%s is a main action of its role', async (name, facility) => {
  await renderHome(facility);

  expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
});

test('the counts include queued work', async () => {
  const seedBalances = [{ seedBatchId: 'batch-1', availableQty: 100_000 }];
  backend.reply('GET /balances', { ...EMPTY_BALANCES, seedBalances, lots: [buildHeldLot()] });
  backend.refuse('PUT /records/:id', 503, 'database_unavailable');
  const stocking = buildDraft('farm_cycle', 'cycle-1', { stockedQty: 60_000 });
  const device = await createDeviceWithQueue([buildOperation('commit', stocking)]);

  await renderHome(FARM, { device });

  expect(await screen.findByText('40,000')).toBeOnTheScreen();
});

test('queued work comes first among the last 10 events', async () => {
  const events = Array.from({ length: 10 }, (_, index) => ({ ...HARVEST_EVENT, id: index }));
  backend.reply('GET /home', { ...EMPTY_HOME, events });
  backend.refuse('PUT /records/:id', 503, 'database_unavailable');
  const device = await createDeviceWithQueue([
    buildOperation('commit', buildDraft('pond_log', 'log-1')),
  ]);

  await renderHome(FARM, { device });

  expect(await screen.findByText('Waiting to seal')).toBeOnTheScreen();
  expect(screen.getAllByText('18.5 kg')).toHaveLength(9);
});

test('a commit whose reply was lost is listed once', async () => {
  const idempotencyKeys = ['commit-lot-1'];
  backend.reply('GET /home', { ...EMPTY_HOME, events: [HARVEST_EVENT], idempotencyKeys });
  backend.refuse('POST /records/:id/commit', 503, 'database_unavailable');
  const device = await createDeviceWithQueue([
    buildOperation('commit', buildDraft('harvest_lot', 'lot-1')),
  ]);

  await renderHome(FARM, { device });

  expect(await screen.findAllByText('18.5 kg')).toHaveLength(1);
});

test('an event of "Today" is one of "Yesterday" after midnight', async () => {
  const events = [{ ...HARVEST_EVENT, createdAt: START_TIME }];
  backend.reply('GET /home', { ...EMPTY_HOME, events });
  await renderHome();
  await screen.findByText('Today');

  jest.setSystemTime(new Date('2027-01-09T00:00:00+07:00'));
  await advanceTime(60_000);

  expect(screen.getByText('Yesterday')).toBeOnTheScreen();
});

test('offline, Home opens from the saved copy and says when it was updated', async () => {
  backend.reply('GET /home', { ...EMPTY_HOME, events: [HARVEST_EVENT] });
  serveHandovers(backend, FARM, [buildSeedHandover()]);
  const { device, unmount } = await renderHome();
  await screen.findByText('East pond');
  unmount();

  backend.setOnline(false);
  await renderApp({ backend, device });

  expect(await screen.findByText('Offline')).toBeOnTheScreen();
  expect(screen.getByText(/^Last updated: Today/)).toBeOnTheScreen();
  expect(screen.getByText('East pond')).toBeOnTheScreen();
  expect(screen.getByText('Năm Căn Hatchery')).toBeOnTheScreen();
});

test('a live update adds a handover to the inbox', async () => {
  await renderHome();
  await screen.findByText('No handover is waiting for you.');

  serveHandovers(backend, FARM, [buildSeedHandover()]);
  act(() => backend.sendLiveMessage({ type: 'change', topic: 'handovers' }));

  expect(await screen.findByText('Seed · test passed')).toBeOnTheScreen();
});

test('a pending facility is told that it can save drafts', async () => {
  await renderHome({ ...FARM, status: 'pending' });

  expect(await screen.findByText('Your facility is waiting for approval.')).toBeOnTheScreen();
});

test('a suspended facility sees the reason and no action that writes', async () => {
  await renderHome({ ...FARM, status: 'suspended', statusReason: 'Antibiotic residue' });

  expect(await screen.findByText('Reason: Antibiotic residue')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Harvest' })).toBeNull();
});

test('a recall is shown with its reason', async () => {
  backend.reply('GET /home', {
    ...EMPTY_HOME,
    recalls: [{ id: 'recall-1', reason: 'White spot' }],
  });

  await renderHome();

  expect(await screen.findByText('Reason: White spot')).toBeOnTheScreen();
});

test('a failed load can be retried', async () => {
  backend.refuse('GET /home', 503, 'database_unavailable');
  await renderHome();
  await screen.findByText('The service is briefly unavailable. Try again in a moment.');

  backend.reply('GET /home', EMPTY_HOME);
  await pressButton('Try again');

  expect(await screen.findByText('No events yet')).toBeOnTheScreen();
});

test('the count of open trips lists them, also after the filter was removed', async () => {
  backend.reply('GET /home', { ...EMPTY_HOME, counts: { openTripCount: 2 } });
  await renderHome(COLLECTOR);
  await pressButton(/Open trips/);
  await pressButton('Clear filters');
  await pressControl('tab', 'Home');

  await pressButton(/Open trips/);

  expect(await screen.findByText('Trips only')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Sealed' })).toBeChecked();
});

test('the inbox stays reachable while its handovers have not loaded', async () => {
  backend.refuse('GET /handovers', 503, 'database_unavailable');

  await renderHome();

  expect(await screen.findByRole('button', { name: 'Inbox' })).toBeOnTheScreen();
});

test('the inbox reports a failed request for its handovers', async () => {
  backend.refuse('GET /handovers', 503, 'database_unavailable');

  await renderHome();

  expect(await screen.findByText('Could not load your handovers.')).toBeOnTheScreen();
});

test('a count of 1 has a singular label', async () => {
  backend.reply('GET /balances', { ...EMPTY_BALANCES, lots: [buildHeldLot()] });

  await renderHome();

  expect(await screen.findByText('Open lot')).toBeOnTheScreen();
});
