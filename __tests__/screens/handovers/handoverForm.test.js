import { screen } from '@testing-library/react-native';

import { buildPage, createFakeBackend, EMPTY_BALANCES } from '../../../dev/fakes/backend';
import handoverRoutes from '../../../src/navigation/handoverRoutes';
import HandoverForm from '../../../src/screens/handovers/handoverForm';
import { COLLECTOR, FARM, HATCHERY, PLANT } from '../../support/facilityFactories';
import { serveHandovers } from '../../support/handoverFactories';
import { fillField, pressButton, pressControl } from '../../support/interactions';
import { renderScreen } from '../../support/renderScreen';
import { listRequestBodies } from '../../support/requests';
import { buildHeldLot, buildOpenBatch } from '../../support/stockFactories';

let backend;

beforeEach(() => {
  backend = createFakeBackend();
  backend.reply('GET /facilities', buildPage([PLANT]));
});

const renderForm = (facility, balances) => {
  serveHandovers(backend, facility);
  backend.reply('GET /balances', { ...EMPTY_BALANCES, ...balances });
  return renderScreen(HandoverForm, {
    name: 'HandoverForm',
    params: { subjectType: facility.role === 'hatchery' ? 'seed' : 'lot' },
    routes: handoverRoutes,
    backend,
    account: { facility },
  });
};

const listSentBodies = () => listRequestBodies(backend, 'POST /handovers');

describe('seed', () => {
  const renderSeedForm = (batchFields) =>
    renderForm(HATCHERY, { seedBatches: [buildOpenBatch(batchFields)], partners: [FARM] });

  const submitQuantity = async (text) => {
    await pressControl('radio', /Rạch Gốc/);
    await fillField('Quantity to send', text);
    await pressButton('Hand over');
  };

  test('the remainder follows the typed quantity', async () => {
    await renderSeedForm();

    await fillField('Quantity to send', '100.000');

    expect(screen.getByText('1,900,000')).toBeOnTheScreen();
  });

  test('part of a batch goes to the selected farm', async () => {
    await renderSeedForm();

    await submitQuantity('100000');
    await pressButton('Send 100,000');

    expect(listSentBodies()).toMatchObject([
      { subjectType: 'seed', subjectId: 'batch-1', toFacilityId: 'farm-1', sentQty: 100_000 },
    ]);
  });

  test('offline, the form for the next farm starts from the lowered remainder', async () => {
    await renderSeedForm();
    await submitQuantity('100000');
    backend.setOnline(false);

    await pressButton('Send 100,000');
    await pressButton('Hand over to another farm');

    expect(await screen.findByText('1,900,000 left')).toBeOnTheScreen();
  });

  test('more than the remainder is refused', async () => {
    await renderSeedForm({ availableQty: 50_000 });

    await submitQuantity('50001');

    expect(screen.getByRole('alert')).toHaveTextContent(/50,000/);
    expect(screen.queryByText('Confirm the handover')).toBeNull();
  });

  test('a batch that failed its test cannot be selected', async () => {
    await renderSeedForm({ testResult: 'fail' });

    expect(await screen.findByRole('radio', { name: /NC-0412/, checked: false })).toBeDisabled();
  });
});

describe('lots', () => {
  const FARM_STOCK = { lots: [buildHeldLot()], partners: [COLLECTOR] };

  test('the only lot goes whole to the usual collector in two taps', async () => {
    await renderForm(FARM, FARM_STOCK);

    await pressButton('Hand over');
    await pressButton('Send 18.5 kg');

    expect(listSentBodies()).toMatchObject([
      { subjectType: 'lot', subjectId: 'lot-1', toFacilityId: 'transport-1', sentQty: 18.5 },
    ]);
  });

  test('the weight of a queued handover is not labelled "Sent"', async () => {
    await renderForm(FARM, FARM_STOCK);
    await pressButton('Hand over');
    backend.setOnline(false);

    await pressButton('Send 18.5 kg');
    await screen.findByText('Waiting to seal');

    expect(screen.getByText('Weight')).toBeOnTheScreen();
    expect(screen.queryByText('Sent')).toBeNull();
  });

  test('a collector delivers several lots at once', async () => {
    const lots = [buildHeldLot(), buildHeldLot({ id: 'lot-2', availableKg: 21 })];
    await renderForm(COLLECTOR, { lots, partners: [PLANT] });

    await pressButton('Lots to hand over');
    await pressControl('checkbox', /Select all/);
    await pressButton('Done');
    await pressButton('Hand over');
    await pressButton('Send 39.5 kg');

    expect(listSentBodies().map(({ sentQty }) => sentQty)).toEqual([18.5, 21]);
  });

  test('the search asks only for the next roles', async () => {
    await renderForm(FARM, FARM_STOCK);

    await pressButton('Find another facility');

    expect(backend.getRequests('GET /facilities')[0].query).toEqual({
      role: ['transport', 'plant'],
    });
  });

  test('a search result becomes the receiver', async () => {
    await renderForm(FARM, FARM_STOCK);

    await pressButton('Find another facility');
    await pressButton(/Đất Mũi/);

    expect(screen.getByRole('radio', { name: /Đất Mũi/ })).toBeChecked();
  });

  test('offline, the search finds a recent partner without diacritics', async () => {
    await renderForm(FARM, FARM_STOCK);
    await screen.findByText('Total weight');
    backend.setOnline(false);

    await pressButton('Find another facility');
    await fillField('Name, code or district', 'cua lon');

    expect(screen.getByRole('button', { name: /Cửa Lớn/ })).toBeOnTheScreen();
    expect(await screen.findByText('No connection – try again')).toBeOnTheScreen();
  });

  test('a lot in an open handover is not offered', async () => {
    await renderForm(FARM, { lots: [buildHeldLot({ status: 'in_transit' })] });

    expect(await screen.findByText('Nothing to hand over')).toBeOnTheScreen();
  });

  test('a pending facility is told that it is not approved', async () => {
    await renderForm({ ...FARM, status: 'pending' });

    expect(await screen.findByText('Facility not yet approved')).toBeOnTheScreen();
  });
});
