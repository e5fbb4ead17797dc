import { EMPTY_BALANCES } from '../../../dev/fakes/backend';
import { selectSessionStatus } from '../../../src/redux/session';
import { selectDrafts, selectFacility } from '../../../src/redux/userData';
import { eraseAccountData, signIn, signOut } from '../../../src/sync/auth';
import { saveDraft } from '../../../src/sync/drafts';
import { commitDrafts, retryOperation, savePond } from '../../../src/sync/outbox';
import { selectBalances } from '../../../src/sync/projections/selectors';
import { refreshSnapshot } from '../../../src/sync/snapshots';
import { advanceTime } from '../../support/clock';
import { COLLECTOR } from '../../support/facilityFactories';
import { buildDraft, importPhoto } from '../../support/queueFactories';
import { buildHeldLot } from '../../support/stockFactories';
import { commitDraft, startSyncApp } from '../../support/syncApp';

const OTHER_EMAIL = 'collector@example.test';
const LOG_IDS = ['log-1', 'log-2', 'log-3'];

let app;

beforeEach(async () => {
  app = await startSyncApp();
  app.backend.saveUser({ user: { email: OTHER_EMAIL }, facility: COLLECTOR });
});

afterEach(() => app.kill());

const delayReply = async (request, next) => {
  const reply = await next();
  await new Promise((resolve) => {
    setTimeout(resolve, 1_000);
  });
  return reply;
};

describe('three queued commits and an expired token', () => {
  beforeEach(async () => {
    app.backend.expireTokens();
    await app.dispatch(commitDrafts(LOG_IDS.map((id) => buildDraft('pond_log', id))));
  });

  test('the first 401 pauses the queue', async () => {
    await advanceTime(600_000);
    await app.resume();

    expect(app.select(selectSessionStatus)).toBe('expired');
    expect(app.backend.getRequests('PUT /records/:id')).toHaveLength(1);
  });

  test('each seals once when the same user signs in', async () => {
    await app.signIn();

    expect(app.listSealedIds()).toEqual(LOG_IDS);
  });

  test('another user neither sees nor sends them', async () => {
    await app.signIn(OTHER_EMAIL);
    await advanceTime(600_000);

    expect(app.listUnsentOperations()).toEqual([]);
    expect(app.select(selectDrafts)).toEqual([]);
    expect(app.backend.events).toEqual([]);
  });

  test('they seal under their author after another user has used the phone', async () => {
    await app.signIn(OTHER_EMAIL);
    await app.dispatch(signOut());
    await app.signIn();

    const actorIds = app.backend.events.map((event) => event.actorUserId);
    expect(actorIds).toEqual(['user-1', 'user-1', 'user-1']);
  });
});

test('a reply that arrives after the user changed is not shown to the new user', async () => {
  app.backend.reply('GET /balances', { ...EMPTY_BALANCES, lots: [buildHeldLot()] });
  app.backend.reply('GET /balances', delayReply);
  await app.dispatch((dispatch) => {
    dispatch(refreshSnapshot('balances'));
  });
  app.backend.reply('GET /balances', EMPTY_BALANCES);

  await app.signIn(OTHER_EMAIL);
  await advanceTime(1_000);

  expect(app.select(selectBalances).lots).toEqual([]);
});

test('a commit in progress never continues with the token of the next user', async () => {
  app.backend.reply('PUT /records/:id', delayReply);
  await app.dispatch(commitDraft(buildDraft('pond_log', 'log-1')));

  await app.signIn(OTHER_EMAIL);
  await advanceTime(1_000);

  expect(app.backend.events.map((event) => event.actorUserId)).toEqual(['user-1']);
  expect(app.findLocalRecord('log-1')).toBeUndefined();
});

test('work queued for one facility is not sealed for the next one that the user joins', async () => {
  app.backend.refuse('PUT /records/:id', 503, 'database_unavailable');
  await app.dispatch(commitDraft(buildDraft('pond_log', 'log-1')));

  app.backend.saveUser({ facility: { id: 'facility-2' } });
  await app.dispatch(refreshSnapshot('me'));

  expect(app.findLocalRecord('log-1').lastError.code).toBe('facility_changed');
});

test("Retry does not save the previous facility's pond in the next one", async () => {
  app.backend.refuse('PUT /ponds/:id', 403, 'membership_required');
  await app.dispatch(savePond({ id: 'pond-1', name: 'East pond' }));
  app.backend.saveUser({ facility: { id: 'facility-2' } });
  await app.dispatch(refreshSnapshot('me'));

  await app.dispatch(retryOperation(app.listUnsentOperations()[0]));

  expect(app.backend.getRequests('PUT /ponds/:id')).toHaveLength(1);
});

test("the phone of removed staff keeps none of the facility's snapshots", async () => {
  app.backend.saveUser({ facility: null });

  await app.dispatch(refreshSnapshot('me'));

  const keys = await app.device.storage.getAllKeys();
  expect(keys.filter((key) => key.includes('/snapshots/'))).toEqual(['user/user-1/snapshots/me']);
});

test('a wrong code is refused and starts no session', async () => {
  await app.dispatch(signOut());

  const attempt = app.dispatch(signIn({ email: OTHER_EMAIL, code: '00000000' }));

  await expect(attempt).rejects.toMatchObject({ status: 401, code: 'code_invalid' });
  expect(app.select(selectSessionStatus)).toBe('signedOut');
});

test('signing out offline clears the keychain and the screens', async () => {
  await app.setOnline(false);

  await app.dispatch(signOut());

  expect(await app.device.tokenStore.getToken()).toBeNull();
  expect(app.select(selectFacility)).toBeUndefined();
});

test('the token is never written to storage', async () => {
  const { storage } = app.device;
  const values = await storage.getMany(await storage.getAllKeys());

  expect(JSON.stringify(values)).not.toContain('token-1');
});

test('drafts are there after a sign-in that follows a failed keychain read', async () => {
  await app.dispatch(saveDraft(buildDraft('pond_log', 'log-1')));
  jest.spyOn(app.device.tokenStore, 'getToken').mockRejectedValue(new Error('Keystore locked'));

  await app.restart();
  expect(app.select(selectSessionStatus)).toBe('signedOut');

  await app.signIn();
  expect(app.select(selectDrafts)).toMatchObject([{ id: 'log-1' }]);
});

test('erasing an account removes its stored items and photo copies', async () => {
  const photo = await importPhoto(app.device);
  await app.dispatch(saveDraft(buildDraft('harvest_lot', 'lot-1', {}, [photo])));

  await app.dispatch(eraseAccountData());

  const keys = await app.device.storage.getAllKeys();
  expect(keys.filter((key) => key.startsWith('user/'))).toEqual([]);
  expect(await app.device.photoFiles.hasFile(photo.fileName)).toBe(false);
});
