import { createFakeBackend } from '../../../dev/fakes/backend';
import { getCurrentInstant } from '../../../src/utils/clock';
import { getToday } from '../../../src/utils/dates';
import { advanceTime } from '../../support/clock';
import { startSyncApp } from '../../support/syncApp';

const SERVER_DATE = 'Fri, 08 Jan 2027 03:00:00 GMT';

let app;

const startWithPhoneTime = async (instant) => {
  jest.useFakeTimers({ now: new Date(instant) });
  const backend = createFakeBackend();
  const { httpAdapter } = backend.transport;
  backend.transport.httpAdapter = async (config) => ({
    ...(await httpAdapter(config)),
    headers: { date: SERVER_DATE },
  });
  app = await startSyncApp({ backend });
};

afterEach(() => app.kill());

test.each(['2027-01-07T03:00:00Z', '2027-02-08T03:00:00Z'])(
  "today is the server's date on a phone whose clock says %s",
  async (phoneInstant) => {
    await startWithPhoneTime(phoneInstant);

    expect(getToday()).toBe('2027-01-08');
  },
);

test('the clock offset applies after a restart without a connection', async () => {
  await startWithPhoneTime('2027-01-07T03:00:00Z');
  await advanceTime(1_000);

  await app.setOnline(false);
  await app.restart();

  expect(getToday()).toBe('2027-01-08');
});

test('a clock within 5 minutes of the server is not adjusted', async () => {
  await startWithPhoneTime('2027-01-08T03:04:00Z');

  expect(getCurrentInstant()).toBe('2027-01-08T03:04:00.000Z');
});
