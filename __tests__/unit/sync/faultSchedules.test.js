import { createNetworkError, createRefusal, hangRequest } from '../../../dev/fakes/backend';
import { selectSessionStatus } from '../../../src/redux/session';
import { selectDrafts } from '../../../src/redux/userData';
import { acceptHandover, savePond, sendHandovers } from '../../../src/sync/outbox';
import { advanceTime } from '../../support/clock';
import { COLLECTOR, FARM } from '../../support/facilityFactories';
import { buildHandover, buildSeedHandover } from '../../support/handoverFactories';
import { buildDraft, importPhoto } from '../../support/queueFactories';
import { commitDraft, startSyncApp } from '../../support/syncApp';

const SEEDS = Array.from({ length: 200 }, (_, index) => index + 1);
const MAX_STEP_COUNT = 200;
const REQUEST_FAULT_RATE = 0.25;
const WRITE_FAULT_RATE = 0.03;

// Each request, and the request that the server needs to have applied before it.
const PREREQUISITES = {
  'POST /handovers/seed-handover/accept': null,
  'PUT /ponds/pond-1': null,
  'POST /records/cycle-1/commit': 'POST /handovers/seed-handover/accept',
  'POST /records/log-1/commit': 'POST /records/cycle-1/commit',
  'POST /records/lot-1/commit': 'POST /records/cycle-1/commit',
  'POST /handovers': 'POST /records/lot-1/commit',
};

/** The Park-Miller generator. */
const createRandom = (seed) => {
  let state = seed * 7_919_777;
  return () => {
    state = (state * 48_271) % 2_147_483_647;
    return state / 2_147_483_647;
  };
};

const queueFarmWork = async (app) => {
  const photos = [await importPhoto(app.device), await importPhoto(app.device)];
  await app.setOnline(false);
  for (const thunk of [
    acceptHandover(buildSeedHandover({ id: 'seed-handover' }), { receivedQty: 100_000 }),
    savePond({ id: 'pond-1', name: 'East pond' }),
    commitDraft(buildDraft('farm_cycle', 'cycle-1')),
    commitDraft(buildDraft('pond_log', 'log-1')),
    commitDraft(buildDraft('harvest_lot', 'lot-1', {}, photos)),
    sendHandovers([buildHandover({ fromFacility: FARM, toFacility: COLLECTOR })]),
  ]) {
    await app.dispatch(thunk);
  }
};

/** Refuses a request that comes too early. Returns the idempotency keys applied, by route. */
const trackAppliedRequests = (backend) => {
  const keysByRoute = new Map();
  backend.reply('POST /handovers', ({ body }) => body);
  backend.reply('POST /handovers/:id/accept', ({ params }) => params);
  Object.entries(PREREQUISITES).forEach(([route, prerequisite]) =>
    backend.reply(route, ({ headers }, next) => {
      if (prerequisite && !keysByRoute.has(prerequisite))
        throw createRefusal(422, 'source_not_found');
      keysByRoute.set(route, new Set(keysByRoute.get(route)).add(headers['Idempotency-Key']));
      return next();
    }),
  );
  return keysByRoute;
};

const injectFaults = (app, getRandom) => {
  const dropConnection = () => Promise.reject(createNetworkError());
  const faults = [
    dropConnection,
    hangRequest,
    (request, next) => next().then(dropConnection),
    () => Promise.reject(createRefusal(500, 'internal_error')),
    (request, next) =>
      next().then(() => Promise.reject(createRefusal(503, 'database_unavailable'))),
    (request, next) => next().finally(app.backend.expireTokens),
    (request, next) => next().finally(app.kill),
  ];
  const routes = ['PUT /records/:id', 'POST /photos', ...Object.keys(PREREQUISITES)];
  routes.forEach((route) =>
    app.backend.reply(route, (request, next) =>
      getRandom() < REQUEST_FAULT_RATE
        ? faults[Math.floor(getRandom() * faults.length)](request, next)
        : next(),
    ),
  );

  const { storage } = app.device;
  ['setMany', 'removeMany'].forEach((name) => {
    const write = storage[name];
    storage[name] = (items) =>
      write(items).then(() => getRandom() < WRITE_FAULT_RATE && app.kill());
  });
};

const runUserStep = (app, getRandom) => {
  if (app.isKilled()) return app.restart();
  if (app.select(selectSessionStatus) === 'expired') return app.signIn();
  return getRandom() < 0.3 ? app.resume() : advanceTime(20_000);
};

test.each(SEEDS)('each operation seals exactly once under fault schedule %i', async (seed) => {
  const getRandom = createRandom(seed);
  const app = await startSyncApp();
  await queueFarmWork(app);
  const keysByRoute = trackAppliedRequests(app.backend);
  injectFaults(app, getRandom);

  await app.setOnline(true);
  const hasWork = () => app.isKilled() || app.listUnsentOperations().length > 0;
  for (let stepCount = 0; stepCount < MAX_STEP_COUNT && hasWork(); stepCount += 1) {
    await runUserStep(app, getRandom);
  }
  app.kill();

  expect(app.listUnsentOperations()).toEqual([]);
  expect(app.select(selectDrafts)).toEqual([]);
  expect([...keysByRoute.values()].map((keys) => keys.size)).toEqual([1, 1, 1, 1, 1, 1]);
  expect(app.listSealedIds().sort()).toEqual(['cycle-1', 'log-1', 'lot-1']);
  expect(app.backend.events.flatMap((event) => event.photos)).toHaveLength(2);
});
