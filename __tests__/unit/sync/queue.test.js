import { createNetworkError, createRefusal, hangRequest } from '../../../dev/fakes/backend';
import { selectDrafts } from '../../../src/redux/userData';
import { saveDraft } from '../../../src/sync/drafts';
import { savePond, sendHandovers } from '../../../src/sync/outbox';
import { advanceTime } from '../../support/clock';
import { COLLECTOR, FARM } from '../../support/facilityFactories';
import { buildHandover } from '../../support/handoverFactories';
import { buildDraft } from '../../support/queueFactories';
import { commitDraft, startSyncApp } from '../../support/syncApp';

const COMMIT_ROUTE = 'POST /records/:id/commit';
const POND_LOG = buildDraft('pond_log', 'log-1');

let app;

beforeEach(async () => {
  app = await startSyncApp();
});

afterEach(() => app.kill());

const replyOnce = (route, handler) => {
  const reply = jest.fn((request, next) => next()).mockImplementationOnce(handler);
  app.backend.reply(route, reply);
};

const dropReply = async (request, next) => {
  await next();
  throw createNetworkError();
};

describe('sealing once', () => {
  test('a commit seals the record and removes its draft', async () => {
    await app.dispatch(commitDraft(POND_LOG));

    expect(app.listSealedIds()).toEqual(['log-1']);
    expect(app.select(selectDrafts)).toEqual([]);
  });

  test('a retry after a lost reply gives the first hash and no second event', async () => {
    replyOnce(COMMIT_ROUTE, dropReply);

    await app.dispatch(commitDraft(POND_LOG));
    await advanceTime(5_000);

    expect(app.listSealedIds()).toEqual(['log-1']);
    expect(app.findLocalRecord('log-1').hash).toBe(app.backend.events[0].hash);
  });

  test.each([
    ['a correction', 409, 'record_sealed'],
    ['a suspension', 422, 'facility_suspended'],
  ])('a commit whose reply was lost is sealed after %s', async (description, status, code) => {
    replyOnce(COMMIT_ROUTE, dropReply);
    await app.dispatch(commitDraft(POND_LOG));

    app.backend.refuse('PUT /records/:id', status, code);
    await app.restart();

    expect(app.listUnsentOperations()).toEqual([]);
    expect(app.select(selectDrafts)).toEqual([]);
  });

  test('two taps on Commit queue one operation', async () => {
    await app.setOnline(false);

    await app.dispatch((dispatch) =>
      Promise.all([dispatch(commitDraft(POND_LOG)), dispatch(commitDraft(POND_LOG))]),
    );

    expect(app.listUnsentOperations()).toHaveLength(1);
  });

  test('a lot that was committed before a kill ignores edits and seals at its weight', async () => {
    replyOnce(COMMIT_ROUTE, hangRequest);
    await app.dispatch(commitDraft(buildDraft('harvest_lot', 'lot-1', { weightKg: 500 })));
    await app.setOnline(false);
    await app.restart();

    await app.dispatch(saveDraft(buildDraft('harvest_lot', 'lot-1', { weightKg: 50 })));
    expect(app.findLocalRecord('lot-1')).toMatchObject({ localState: 'waiting', weightKg: 500 });

    await app.setOnline(true);
    expect(app.backend.events.map((event) => event.data.weightKg)).toEqual([500]);
  });

  test('a handover keeps its idempotency key across a restart', async () => {
    app.backend.reply('POST /handovers', () => Promise.reject(createNetworkError()));
    await app.dispatch(sendHandovers([buildHandover()]));
    await app.restart();

    const requests = app.backend.getRequests('POST /handovers');
    const { id } = app.listUnsentOperations()[0];
    expect(new Set(requests.map(({ headers }) => headers['Idempotency-Key']))).toEqual(
      new Set([id]),
    );
    expect(requests.length).toBeGreaterThan(1);
  });
});

describe('order', () => {
  test('work done offline is sent from the pond to the handover', async () => {
    const paths = [];
    const recordPath = (request, next) => {
      paths.push(request.path);
      return next();
    };
    app.backend.reply('POST /handovers', ({ body }) => body);
    ['PUT /ponds/:id', COMMIT_ROUTE, 'POST /handovers'].forEach((route) =>
      app.backend.reply(route, recordPath),
    );
    await app.setOnline(false);
    await app.dispatch(savePond({ id: 'pond-1', name: 'East pond' }));
    await app.dispatch(commitDraft(buildDraft('farm_cycle', 'cycle-1')));
    await app.dispatch(commitDraft(POND_LOG));
    await app.dispatch(commitDraft(buildDraft('harvest_lot', 'lot-1')));
    await app.dispatch(
      sendHandovers([buildHandover({ fromFacility: FARM, toFacility: COLLECTOR })]),
    );

    await app.restart();
    await app.setOnline(true);

    expect(paths).toEqual([
      '/ponds/pond-1',
      '/records/cycle-1/commit',
      '/records/log-1/commit',
      '/records/lot-1/commit',
      '/handovers',
    ]);
  });

  test('an operation that gets 500 does not hold back an independent one', async () => {
    app.backend.refuse('PUT /records/log-1', 500, 'internal_error');

    await app.dispatch(commitDraft(POND_LOG));
    await app.dispatch(commitDraft(buildDraft('pond_log', 'log-2')));

    expect(app.listSealedIds()).toEqual(['log-2']);
  });
});

describe('retries', () => {
  const countAttempts = () => app.listUnsentOperations()[0].attempts;

  test('retries come after 5 s, 30 s and 2 min, and then stop', async () => {
    await app.setOnline(false);
    await app.dispatch(commitDraft(POND_LOG));

    const attemptCounts = [];
    for (const durationMs of [4_999, 1, 29_999, 1, 119_999, 1, 3_600_000]) {
      await advanceTime(durationMs);
      attemptCounts.push(countAttempts());
    }

    expect(attemptCounts).toEqual([1, 2, 2, 3, 3, 4, 4]);
  });

  test("a captive portal's JSON does not count as the server's acknowledgement", async () => {
    app.backend.reply('POST /handovers', { login: 'required' });

    await app.dispatch(sendHandovers([buildHandover()]));

    expect(app.listUnsentOperations()).toMatchObject([{ kind: 'send', status: 'waiting' }]);
  });

  test('a link that always fails at the last step still backs off', async () => {
    app.backend.reply(COMMIT_ROUTE, () => Promise.reject(createNetworkError()));

    await app.dispatch(commitDraft(POND_LOG));
    await advanceTime(3_600_000);

    expect(countAttempts()).toBe(4);
  });

  test.each([408, 429, 500, 502, 503])('status %i is retried', async (status) => {
    replyOnce(COMMIT_ROUTE, () => Promise.reject(createRefusal(status, 'internal_error')));

    await app.dispatch(commitDraft(POND_LOG));
    await advanceTime(5_000);

    expect(app.listSealedIds()).toEqual(['log-1']);
  });

  test('a retry waits for Retry-After', async () => {
    const refusal = createRefusal(429, 'rate_limited', { params: { retryAfterSeconds: 60 } });
    replyOnce(COMMIT_ROUTE, () => Promise.reject(refusal));
    await app.dispatch(commitDraft(POND_LOG));

    await advanceTime(59_999);
    expect(app.listSealedIds()).toEqual([]);
    await advanceTime(1);
    expect(app.listSealedIds()).toEqual(['log-1']);
  });

  test('a resume seals although the network flag says offline', async () => {
    await app.setOnline(false);
    await app.dispatch(commitDraft(POND_LOG));
    await advanceTime(600_000);

    app.backend.setOnline(true);
    await app.resume();

    expect(app.listSealedIds()).toEqual(['log-1']);
  });

  test('a request that hangs times out after 15 s and stays queued', async () => {
    app.backend.reply(COMMIT_ROUTE, hangRequest);
    await app.dispatch(commitDraft(POND_LOG));

    await advanceTime(15_000);

    expect(app.listUnsentOperations()).toMatchObject([
      { status: 'waiting', attempts: 1, lastError: { code: 'timeout' } },
    ]);
  });

  test('a signal that returns after 10 minutes starts the queue', async () => {
    await app.setOnline(false);
    await app.dispatch(commitDraft(POND_LOG));
    await advanceTime(600_000);

    await app.setOnline(true);

    expect(app.listSealedIds()).toEqual(['log-1']);
  });
});
