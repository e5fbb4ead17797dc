import { selectSessionStatus } from '../../../src/redux/session';
import { selectFacility } from '../../../src/redux/userData';
import { signOut } from '../../../src/sync/auth';
import { advanceTime } from '../../support/clock';
import { buildDraft } from '../../support/queueFactories';
import { commitDraft, startSyncApp } from '../../support/syncApp';

let app;
let socket;

beforeEach(async () => {
  app = await startSyncApp();
  [socket] = app.backend.sockets;
  socket.onopen();
});

afterEach(() => app.kill());

test('the token is in the first message and not in the URL', () => {
  expect(socket.url).toBe('ws://api.test/live');
  expect(socket.sentMessages).toEqual([{ token: 'token-1' }]);
});

test('a facility change refreshes its status', async () => {
  app.backend.saveUser({ facility: { status: 'suspended' } });

  app.backend.sendLiveMessage({ type: 'change', topic: 'facility' });
  await advanceTime(300);

  expect(app.select(selectFacility).status).toBe('suspended');
});

test('a burst of changes causes one refresh', async () => {
  for (let count = 0; count < 25; count += 1) {
    app.backend.sendLiveMessage({ type: 'change', topic: 'handovers' });
  }
  await advanceTime(1_000);

  expect(app.backend.getRequests('GET /home')).toHaveLength(2);
});

test('a heartbeat causes no request', async () => {
  app.backend.sendLiveMessage({ type: 'heartbeat' });
  await advanceTime(1_000);

  expect(app.backend.getRequests('GET /home')).toHaveLength(1);
});

test('a heartbeat repeats a refresh that failed', async () => {
  app.backend.saveUser({ facility: { status: 'suspended' } });
  app.backend.setOnline(false);
  app.backend.sendLiveMessage({ type: 'change', topic: 'facility' });
  await advanceTime(1_000);
  app.backend.setOnline(true);

  app.backend.sendLiveMessage({ type: 'heartbeat' });
  await advanceTime();

  expect(app.select(selectFacility).status).toBe('suspended');
});

test('a closed socket reconnects', async () => {
  socket.onclose({ code: 1006 });
  await advanceTime(1_000);

  expect(app.backend.sockets).toHaveLength(2);
});

test('a socket that is silent for 60 s is replaced', async () => {
  app.backend.sendLiveMessage({ type: 'heartbeat' });
  await advanceTime(61_000);

  expect(app.backend.sockets.map(({ isClosed }) => isClosed)).toEqual([true, false]);
});

test('a reconnect starts the queue although the network flag never changed', async () => {
  app.backend.setOnline(false);
  await app.dispatch(commitDraft(buildDraft('pond_log', 'log-1')));
  await advanceTime(600_000);
  const socketCount = app.backend.sockets.length;

  app.backend.setOnline(true);
  for (let second = 0; second < 25 && app.backend.sockets.length === socketCount; second += 1) {
    await advanceTime(1_000);
  }
  app.backend.sendLiveMessage({ type: 'ready' });
  await advanceTime();

  expect(app.listSealedIds()).toEqual(['log-1']);
});

test('a refused token ends the session and is not tried again', async () => {
  app.backend.expireTokens();

  socket.onclose({ code: 4401 });
  await advanceTime(60_000);

  expect(app.select(selectSessionStatus)).toBe('expired');
  expect(app.backend.sockets).toHaveLength(1);
});

test('signing out closes the socket', async () => {
  await app.dispatch(signOut());

  expect(socket.isClosed).toBe(true);
});
