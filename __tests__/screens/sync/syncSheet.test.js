import { screen, within } from '@testing-library/react-native';

import { createFakeBackend } from '../../../dev/fakes/backend';
import SyncIndicator from '../../../src/screens/common/syncIndicator';
import { FARM } from '../../support/facilityFactories';
import { buildHandover } from '../../support/handoverFactories';
import { pressButton } from '../../support/interactions';
import { buildDraft, buildOperation, createDeviceWithQueue } from '../../support/queueFactories';
import { renderScreen } from '../../support/renderScreen';

const STOCKING = buildOperation(
  'commit',
  buildDraft('farm_cycle', 'cycle-1', { stockedQty: 120_000 }),
);
const POND_LOG = buildOperation('commit', buildDraft('pond_log', 'log-1'));

let backend;

beforeEach(() => {
  backend = createFakeBackend();
  backend.reply('GET /ponds', { items: [{ id: 'pond-1', name: 'East pond' }] });
  const params = { available: 100_000 };
  const fieldErrors = [{ field: 'stockedQty', code: 'exceeds_available', params }];
  backend.refuse('PUT /records/cycle-1', 422, 'exceeds_available', { params, fieldErrors });
});

const renderIndicator = async (operations) =>
  renderScreen(SyncIndicator, {
    backend,
    account: { facility: FARM },
    device: await createDeviceWithQueue(operations),
  });

test('an empty queue says that everything is sent', async () => {
  await renderIndicator([]);

  await pressButton('Everything is sent');

  expect(screen.getByText('Nothing is waiting on this phone.')).toBeOnTheScreen();
});

test('a refusal shows its reason', async () => {
  await renderIndicator([STOCKING]);

  await pressButton('1 to fix');

  expect(screen.getByText('Quantity stocked: Only 100,000 available')).toBeOnTheScreen();
});

test('a dependant says what it waits for', async () => {
  await renderIndicator([STOCKING, POND_LOG]);

  await pressButton('1 to fix');

  expect(await screen.findByText('Waits for: Stocking · East pond')).toBeOnTheScreen();
});

test('Open draft opens the form of a refused record', async () => {
  const { navigations } = await renderIndicator([STOCKING]);

  await pressButton('1 to fix');
  await pressButton('Open draft');

  expect(navigations).toEqual([
    { name: 'RecordForm', params: { kind: 'farm_cycle', recordId: 'cycle-1' } },
  ]);
});

test('Send now sends the waiting work', async () => {
  const putRecord = jest.fn().mockRejectedValue(new Error('Connection reset'));
  backend.reply('PUT /records/:id', putRecord);
  await renderIndicator([POND_LOG]);
  await pressButton('1 waiting');

  putRecord.mockImplementation((request, next) => next());
  await pressButton('Send now');

  expect(await screen.findByText('Nothing is waiting on this phone.')).toBeOnTheScreen();
});

test('a refused handover can be discarded', async () => {
  backend.refuse('POST /handovers', 422, 'receiver_not_approved');
  await renderIndicator([buildOperation('send', buildHandover())]);

  await pressButton('1 to fix');
  await pressButton('Discard');

  expect(await screen.findByText('Nothing is waiting on this phone.')).toBeOnTheScreen();
});

test('a failed discard is reported inside the sheet', async () => {
  backend.refuse('POST /handovers', 422, 'receiver_not_approved');
  const { device } = await renderIndicator([buildOperation('send', buildHandover())]);
  await pressButton('1 to fix');
  jest.spyOn(device.storage, 'removeMany').mockRejectedValue(new Error('SQLITE_FULL'));

  await pressButton('Discard');

  const sheet = within(screen.getByLabelText('Unsent work'));
  expect(await sheet.findByRole('alert')).toHaveTextContent(/^Could not save on this phone/);
});

test('storage that cannot be read is reported, not shown as an empty queue', async () => {
  const device = await createDeviceWithQueue([POND_LOG]);
  jest.spyOn(device.storage, 'getAllKeys').mockRejectedValue(new Error('SQLITE_IOERR'));
  await renderScreen(SyncIndicator, { backend, device, account: { facility: FARM } });

  await pressButton('Storage error');

  expect(screen.getByText(/Nothing has been deleted/)).toBeOnTheScreen();
});
