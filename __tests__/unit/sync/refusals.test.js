import { createRefusal } from '../../../dev/fakes/backend';
import { saveDraft } from '../../../src/sync/drafts';
import { findBlockers } from '../../../src/sync/operations';
import {
  acceptHandover,
  archiveDraft,
  cancelHandover,
  discardOperation,
  rejectHandover,
  savePond,
  sendHandovers,
} from '../../../src/sync/outbox';
import { advanceTime } from '../../support/clock';
import { PLANT } from '../../support/facilityFactories';
import { buildHandover, serveHandovers } from '../../support/handoverFactories';
import { buildDraft } from '../../support/queueFactories';
import { commitDraft, startSyncApp } from '../../support/syncApp';

const buildStocking = (fields) => buildDraft('farm_cycle', 'cycle-1', fields);
const OVERDRAWN_STOCKING = buildStocking({ stockedQty: 120_000 });

let app;

beforeEach(async () => {
  app = await startSyncApp();
  app.backend.reply('PUT /records/:id', ({ body }, next) => {
    if (!(body.stockedQty > 100_000)) return next();
    throw createRefusal(422, 'exceeds_available', { params: { available: 100_000 } });
  });
});

afterEach(() => app.kill());

test('a refused commit is not retried', async () => {
  await app.dispatch(commitDraft(OVERDRAWN_STOCKING));
  await advanceTime(600_000);
  await app.resume();

  expect(app.backend.getRequests('PUT /records/:id')).toHaveLength(1);
  expect(app.backend.events).toEqual([]);
});

test('a refused commit reopens its draft with the reason', async () => {
  await app.dispatch(commitDraft(OVERDRAWN_STOCKING));
  await app.restart();

  await app.dispatch(saveDraft(buildStocking({ stockedQty: 90_000 })));

  expect(app.findLocalRecord('cycle-1')).toMatchObject({
    localState: 'refused',
    stockedQty: 90_000,
    lastError: { code: 'exceeds_available', params: { available: 100_000 } },
  });
});

describe('with a log of the refused stocking and a log of another cycle', () => {
  beforeEach(async () => {
    await app.setOnline(false);
    await app.dispatch(commitDraft(OVERDRAWN_STOCKING));
    await app.dispatch(commitDraft(buildDraft('pond_log', 'log-1', { cycleId: 'cycle-1' })));
    await app.dispatch(commitDraft(buildDraft('pond_log', 'log-2', { cycleId: 'cycle-2' })));
    await app.setOnline(true);
  });

  test('only the independent log seals', () => {
    expect(app.listSealedIds()).toEqual(['log-2']);
  });

  test('the dependent log waits for the stocking', () => {
    const [stocking, log] = app.listUnsentOperations();

    expect([stocking.status, log.status]).toEqual(['refused', 'waiting']);
    expect(findBlockers([stocking, log]).get(log.id).body.id).toBe('cycle-1');
  });

  test('the corrected stocking seals before its log', async () => {
    await app.dispatch(commitDraft(buildStocking({ stockedQty: 100_000 })));

    expect(app.listSealedIds()).toEqual(['log-2', 'cycle-1', 'log-1']);
  });

  test('the corrected stocking goes behind a pond that was created after it', async () => {
    await app.setOnline(false);
    await app.dispatch(savePond({ id: 'pond-2', name: 'West pond' }));
    await app.dispatch(commitDraft(buildStocking({ pondId: 'pond-2' })));

    const queuedIds = app.listUnsentOperations().map(({ body }) => body.id);
    expect(queuedIds).toEqual(['pond-2', 'cycle-1', 'log-1']);
  });
});

test('the latest edit of a refused pond is not overwritten by an earlier edit', async () => {
  app.backend.reply('PUT /ponds/:id', ({ body }, next) => {
    if (body.name !== 'Taken') return next();
    throw createRefusal(422, 'validation_failed');
  });
  await app.setOnline(false);
  await app.dispatch(savePond({ id: 'pond-1', name: 'Taken' }));
  await app.dispatch(savePond({ id: 'pond-1', name: 'Earlier' }));
  await app.setOnline(true);

  await app.dispatch(savePond({ id: 'pond-1', name: 'Latest' }));

  expect(app.backend.getRequests('PUT /ponds/:id').at(-1).body).toEqual({ name: 'Latest' });
});

describe('archiving', () => {
  test('a draft that never left the phone needs no request', async () => {
    await app.dispatch(saveDraft(buildStocking()));
    await app.dispatch(archiveDraft('cycle-1'));

    expect(app.findLocalRecord('cycle-1')).toBeUndefined();
    expect(app.backend.getRequests('POST /records/:id/archive')).toEqual([]);
  });

  test('a refused draft that the server never stored leaves nothing queued', async () => {
    await app.dispatch(commitDraft(OVERDRAWN_STOCKING));
    await app.dispatch(archiveDraft('cycle-1'));

    expect(app.listUnsentOperations()).toEqual([]);
  });

  test('a record that is waiting to seal cannot be archived', async () => {
    await app.setOnline(false);
    await app.dispatch(commitDraft(buildStocking()));
    await app.dispatch(archiveDraft('cycle-1'));

    expect(app.listUnsentOperations()).toMatchObject([{ kind: 'commit' }]);
  });
});

describe('handovers', () => {
  const handover = buildHandover();

  test('a rejection replaces a refused acceptance', async () => {
    serveHandovers(app.backend, PLANT, [handover]);
    app.backend.refuse('POST /handovers/:id/accept', 422, 'record_recalled');
    await app.dispatch(acceptHandover(handover, { receivedQty: 500 }));

    await app.dispatch(rejectHandover(handover, { reason: 'Recalled' }));

    expect(app.backend.getRequests('POST /handovers/:id/reject')).toHaveLength(1);
    expect(app.listUnsentOperations()).toEqual([]);
  });

  test('discarding a refused handover also drops its queued cancellation', async () => {
    app.backend.refuse('POST /handovers', 422, 'receiver_not_approved');
    await app.setOnline(false);
    await app.dispatch(sendHandovers([handover]));
    await app.dispatch(cancelHandover(handover));
    await app.setOnline(true);

    await app.dispatch(discardOperation(app.listUnsentOperations()[0]));

    expect(app.listUnsentOperations()).toEqual([]);
  });
});
