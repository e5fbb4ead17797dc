import { StackActions } from '@react-navigation/native';
import { act, screen } from '@testing-library/react-native';

import { createFakeBackend } from '../../../dev/fakes/backend';
import HandoverInbox from '../../../src/screens/handovers/handoverInbox';
import { COLLECTOR, FARM, HATCHERY } from '../../support/facilityFactories';
import { buildHandover, buildSeedHandover, serveHandovers } from '../../support/handoverFactories';
import { pressButton, pressControl } from '../../support/interactions';
import { buildOperation, createDeviceWithQueue } from '../../support/queueFactories';
import { renderScreen } from '../../support/renderScreen';

const renderInbox = async (facility, handovers, { operations = [], params } = {}) => {
  const backend = createFakeBackend();
  serveHandovers(backend, facility, handovers);
  backend.refuse('POST /handovers', 503, 'database_unavailable');
  backend.refuse('POST /handovers/:id/accept', 503, 'database_unavailable');
  const device = await createDeviceWithQueue(operations);
  return renderScreen(HandoverInbox, { backend, device, params, account: { facility } });
};

test('an open handover leads to its detail', async () => {
  const { navigations } = await renderInbox(FARM, [buildSeedHandover()]);

  await pressButton(/Năm Căn Hatchery/);

  expect(navigations).toEqual([{ name: 'HandoverDetail', params: { handoverId: 'handover-1' } }]);
});

test('a handover whose acceptance is queued no longer waits', async () => {
  const acceptance = buildSeedHandover({ status: 'accepted', receivedQty: 100_000 });

  await renderInbox(FARM, [buildSeedHandover()], {
    operations: [buildOperation('accept', acceptance)],
  });

  expect(await screen.findByText('Nothing to accept')).toBeOnTheScreen();
});

test('the sent list includes a queued handover', async () => {
  const handover = buildHandover({ fromFacility: FARM, toFacility: COLLECTOR });

  await renderInbox(FARM, [], {
    operations: [buildOperation('send', handover)],
    params: { direction: 'sent' },
  });

  expect(await screen.findByRole('button', { name: /Cửa Lớn/ })).toHaveTextContent(
    /Waiting to seal/,
  );
});

test('a hatchery opens on the handovers that it sent', async () => {
  await renderInbox(HATCHERY, [buildSeedHandover()]);

  expect(await screen.findByText('Rạch Gốc Mangrove Farm')).toBeOnTheScreen();
});

test('an inbox that is already open switches to the list that a later screen returns to', async () => {
  const { navigation } = await renderInbox(FARM, []);
  await pressControl('radio', 'Decided');

  await act(async () => navigation.dispatch(StackActions.popTo('Tested', { direction: 'sent' })));

  expect(screen.getByRole('radio', { name: 'Sent' })).toBeChecked();
});
