import { EMPTY_BALANCES } from '../../../dev/fakes/backend';
import { selectOperations, selectSnapshot } from '../../../src/redux/userData';
import { saveDraft } from '../../../src/sync/drafts';
import { savePond } from '../../../src/sync/outbox';
import {
  selectBalances,
  selectLocalRecords,
  selectPonds,
} from '../../../src/sync/projections/selectors';
import { advanceTime } from '../../support/clock';
import { COLLECTOR } from '../../support/facilityFactories';
import { buildDraft } from '../../support/queueFactories';
import { buildHeldLot } from '../../support/stockFactories';
import { commitDraft, startSyncApp } from '../../support/syncApp';

const STORAGE_ERROR = new Error('SQLITE_FULL');

let app;

beforeEach(async () => {
  app = await startSyncApp();
  await advanceTime(1_000);
});

afterEach(() => app.kill());

const listLocalStates = () =>
  app
    .select(selectLocalRecords)
    .map((record) => record.localState)
    .sort();

describe('five drafts and two queued commits', () => {
  const EXPECTED_STATES = ['draft', 'draft', 'draft', 'draft', 'draft', 'waiting', 'waiting'];

  beforeEach(async () => {
    await app.setOnline(false);
    for (const index of [1, 2, 3, 4, 5, 6, 7]) {
      const save = index <= 5 ? saveDraft : commitDraft;
      await app.dispatch(save(buildDraft('pond_log', `log-${index}`)));
    }
  });

  test('all survive reads that throw at start-up', async () => {
    const reads = ['getItem', 'getMany'].map((name) => jest.spyOn(app.device.storage, name));
    reads.forEach((read) => read.mockRejectedValue(STORAGE_ERROR));
    await app.restart();

    reads.forEach((read) => read.mockRestore());
    await app.resume();

    expect(listLocalStates()).toEqual(EXPECTED_STATES);
  });

  test('all survive a read that takes 6 s', async () => {
    const { getItem } = app.device.storage;
    app.device.storage.getItem = (key) =>
      new Promise((resolve) => {
        setTimeout(() => resolve(getItem(key)), 6_000);
      });

    await app.restart();
    await advanceTime(6_000);

    expect(listLocalStates()).toEqual(EXPECTED_STATES);
  });

  test.each([
    ['is corrupt', '{"version":1,"it'],
    ['has a newer format', '{"version":2,"item":{"id":"log-8"}}'],
  ])('an item that %s is skipped and kept', async (description, value) => {
    await app.device.storage.setItem('user/user-1/drafts/log-8', value);

    await app.restart();

    expect(listLocalStates()).toEqual(EXPECTED_STATES);
    expect(await app.device.storage.getItem('user/user-1/drafts/log-8')).toBe(value);
  });
});

test.each([
  ['draft', saveDraft],
  ['commit', commitDraft],
])('a %s whose write fails is not shown as saved', async (description, save) => {
  jest.spyOn(app.device.storage, 'setMany').mockRejectedValue(STORAGE_ERROR);

  const attempt = app.dispatch(save(buildDraft('pond_log', 'log-1')));

  await expect(attempt).rejects.toMatchObject({ code: 'storage_failed' });
  expect(listLocalStates()).toEqual([]);
});

describe('snapshots', () => {
  const restartOffline = async () => {
    await app.setOnline(false);
    await app.restart();
  };

  test('balances and partners open offline after a restart', async () => {
    const balances = { ...EMPTY_BALANCES, lots: [buildHeldLot()], partners: [COLLECTOR] };
    app.backend.reply('GET /balances', balances);
    await app.resume();

    await restartOffline();

    expect(app.select(selectBalances)).toEqual(balances);
  });

  test('a pond stays listed when the signal drops between its upload and the refresh', async () => {
    await app.dispatch(savePond({ id: 'pond-1', name: 'East pond' }));

    await restartOffline();

    expect(app.select(selectPonds)).toEqual([{ id: 'pond-1', name: 'East pond' }]);
  });

  test('a sent operation is deleted once every snapshot includes it', async () => {
    await app.dispatch(savePond({ id: 'pond-1', name: 'East pond' }));
    await advanceTime(1_000);

    await restartOffline();

    expect(app.select(selectOperations)).toEqual([]);
    expect(app.select(selectPonds)).toEqual([{ id: 'pond-1', name: 'East pond' }]);
  });

  test('a sent operation is deleted although the clock was set back', async () => {
    await app.dispatch(savePond({ id: 'pond-1', name: 'East pond' }));

    jest.setSystemTime(Date.now() - 86_400_000);
    await advanceTime(1_000);

    expect(app.select(selectOperations)).toEqual([]);
  });

  test('a reply that Android could not read back is not stored', async () => {
    const lots = Array.from({ length: 12_000 }, (_, index) => buildHeldLot({ id: `lot-${index}` }));
    app.backend.reply('GET /balances', { ...EMPTY_BALANCES, lots });
    await app.resume();

    await restartOffline();

    expect(app.select((state) => selectSnapshot(state, 'balances'))).toBeUndefined();
  });
});
