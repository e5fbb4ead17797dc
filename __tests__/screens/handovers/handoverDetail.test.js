import { screen } from '@testing-library/react-native';

import { createFakeBackend } from '../../../dev/fakes/backend';
import HandoverDetail from '../../../src/screens/handovers/handoverDetail';
import { COLLECTOR, FARM, PLANT } from '../../support/facilityFactories';
import { buildHandover, buildSeedHandover, serveHandovers } from '../../support/handoverFactories';
import { fillField, pressButton } from '../../support/interactions';
import { renderScreen } from '../../support/renderScreen';
import { listRequestBodies } from '../../support/requests';

let backend;

beforeEach(() => {
  backend = createFakeBackend();
});

const renderDetail = ({ facility = PLANT, handovers = [buildHandover()], ...options } = {}) => {
  serveHandovers(backend, facility, handovers);
  return renderScreen(HandoverDetail, {
    name: 'HandoverDetail',
    params: { handoverId: 'handover-1' },
    backend,
    account: { facility },
    ...options,
  });
};

const listBodies = (action) => listRequestBodies(backend, `POST /handovers/:id/${action}`);

test('accepting takes the sent weight by default', async () => {
  await renderDetail();

  await pressButton('Accept 500 kg');

  expect(await screen.findByText('Accepted')).toBeOnTheScreen();
  expect(listBodies('accept')).toEqual([{ receivedQty: 500, note: null }]);
});

test('a shortfall over 5% is not accepted without a note', async () => {
  await renderDetail();

  await fillField('Weight received', '450');
  await pressButton('Accept 450 kg');

  expect(screen.getByText('50 kg short (10%).')).toBeOnTheScreen();
  expect(screen.getByText('Say why the weight is short')).toBeOnTheScreen();
  expect(listBodies('accept')).toEqual([]);
});

test('a weight above the sent weight is not accepted', async () => {
  await renderDetail();

  await fillField('Weight received', '501');
  await pressButton('Accept');

  expect(screen.getByRole('alert')).toHaveTextContent(/500 kg/);
  expect(listBodies('accept')).toEqual([]);
});

test('a decimal comma is read in Vietnamese', async () => {
  await renderDetail({ locale: 'vi' });

  await fillField('Khối lượng thực nhận', '498,5');
  await pressButton('Nhận 498,5 kg');

  expect(listBodies('accept')).toEqual([{ receivedQty: 498.5, note: null }]);
});

test('a rejection needs a reason', async () => {
  await renderDetail();

  await pressButton('Reject');
  await fillField('Reason', '   ');
  await pressButton('Reject handover');

  expect(listBodies('reject')).toEqual([]);
});

test('a rejection sends its reason', async () => {
  await renderDetail();

  await pressButton('Reject');
  await fillField('Reason', 'Soft shells');
  await pressButton('Reject handover');

  expect(await screen.findByText('Rejected')).toBeOnTheScreen();
  expect(listBodies('reject')).toEqual([{ reason: 'Soft shells' }]);
});

test('an acceptance made offline waits to seal', async () => {
  await renderDetail();
  await screen.findByText('CL-270108-2');
  backend.setOnline(false);

  await pressButton('Accept 500 kg');

  expect(await screen.findByText('Waiting to seal')).toBeOnTheScreen();
});

test('a refused acceptance reopens the form with its values and the reason', async () => {
  await renderDetail();
  backend.refuse('POST /handovers/:id/accept', 422, 'sender_not_approved');

  await fillField('Weight received', '450');
  await fillField('Note', 'Ice melted');
  await pressButton('Accept 450 kg');

  expect(await screen.findByText('The sending facility is no longer approved.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Ice melted');
});

test('seed that failed its test can only be rejected', async () => {
  await renderDetail({
    facility: FARM,
    handovers: [buildSeedHandover({}, { testResult: 'fail' })],
  });

  expect(await screen.findByRole('button', { name: 'Accept 100,000' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Reject' })).toBeEnabled();
});

test('after a decision, Next handover opens another open one', async () => {
  await renderDetail({
    handovers: [buildHandover(), buildHandover({ id: 'handover-2', sentQty: 21 })],
  });

  await pressButton('Accept 500 kg');
  await pressButton('Next handover');

  expect(await screen.findByRole('button', { name: 'Accept 21 kg' })).toBeOnTheScreen();
});

test('the sender can cancel an open handover', async () => {
  await renderDetail({ facility: COLLECTOR });

  await pressButton('Cancel handover');
  await pressButton('Yes, cancel it');

  expect(await screen.findByText('Cancelled')).toBeOnTheScreen();
});

test('the sender cannot cancel an accepted handover', async () => {
  const handovers = [buildHandover({ status: 'accepted', receivedQty: 500 })];
  await renderDetail({ facility: COLLECTOR, handovers });

  await screen.findByText('Accepted');

  expect(screen.queryByRole('button', { name: 'Cancel handover' })).toBeNull();
});
