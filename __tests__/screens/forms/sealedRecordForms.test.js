import { screen } from '@testing-library/react-native';

import { buildPage, createFakeBackend } from '../../../dev/fakes/backend';
import { advanceTime } from '../../support/clock';
import { fillField, pickDate, pressButton, pressControl } from '../../support/interactions';
import { buildRow } from '../../support/recordFactories';
import { renderFormRoute } from '../../support/renderForm';
import { listRequestBodies } from '../../support/requests';

const CORRECTION_ROUTE = 'POST /records/:id/corrections';
const ARRIVAL_ROUTE = 'POST /records/:id/arrive';

const SEED_BATCH = {
  kind: 'seed_batch',
  batchCode: 'PL15-0412',
  broodstockOrigin: 'Rạch Gốc',
  quantity: 2_000_000,
  producedOn: '2027-01-06',
  species: 'black_tiger',
  testResult: 'pending',
};

const BUYER_LOT = {
  kind: 'buyer_lot',
  inputs: [{ lotId: 'lot-1', weightKg: 500 }],
  sources: [{ id: 'lot-1', code: 'RG-1' }],
  weightKg: 400,
};

const TRIP = {
  kind: 'trip',
  lotId: 'lot-1',
  vehiclePlate: '69C-123.45',
  departAt: '2027-01-07T20:00:00Z',
  arriveAt: null,
  tempC: 2,
};

const renderForRecord = (routeName, fields, listedVariants = []) => {
  const record = { id: 'record-1', status: 'sealed', hash: 'a'.repeat(64), photos: [], ...fields };
  const backend = createFakeBackend();
  ['GET /records/:id', CORRECTION_ROUTE, ARRIVAL_ROUTE].forEach((route) =>
    backend.reply(route, record),
  );
  const items = [{}, ...listedVariants].map((variant) => ({ ...record, ...variant }));
  backend.reply('GET /records', buildPage(items));
  return renderFormRoute(routeName, { recordId: record.id }, { backend });
};

const sealCorrection = async () => {
  await fillField('Reason for the correction', 'Lab result');
  await pressButton('Review changes');
  await pressButton('Seal correction');
  await advanceTime(100);
};

describe('correction', () => {
  test('says at once that the weight of a lot in a handover cannot change', async () => {
    await renderForRecord('RecordCorrection', { ...BUYER_LOT, status: 'in_transit' });

    expect(screen.getByText(/^The weight cannot change once/)).toBeOnTheScreen();
  });

  test('sends the changed test result and the reason, and nothing else', async () => {
    const { backend, navigation } = await renderForRecord('RecordCorrection', SEED_BATCH);

    await pressControl('radio', 'Passed');
    await sealCorrection();

    expect(listRequestBodies(backend, CORRECTION_ROUTE)).toEqual([
      { reason: 'Lab result', changes: { testResult: 'pass' } },
    ]);
    expect(navigation.getCurrentRoute().name).toBe('Previous');
  });

  test('sends a changed input weight with its lot', async () => {
    const { backend } = await renderForRecord('RecordCorrection', BUYER_LOT);

    await fillField('From RG-1', '450');
    await sealCorrection();

    expect(listRequestBodies(backend, CORRECTION_ROUTE)[0].changes).toEqual({
      inputs: [{ lotId: 'lot-1', weightKg: 450 }],
    });
  });

  test('needs a reason', async () => {
    await renderForRecord('RecordCorrection', SEED_BATCH);

    await pressControl('radio', 'Passed');
    await pressButton('Review changes');

    expect(screen.getByText('Fill in this field')).toBeOnTheScreen();
  });

  test('needs a changed value', async () => {
    await renderForRecord('RecordCorrection', SEED_BATCH);

    await fillField('Quantity', '2.000.000');
    await fillField('Reason for the correction', 'Recount');
    await pressButton('Review changes');

    expect(screen.getByText('Change at least one value.')).toBeOnTheScreen();
  });

  test('warns about the effect of a failed test', async () => {
    await renderForRecord('RecordCorrection', SEED_BATCH);

    await pressControl('radio', 'Failed');
    await fillField('Reason for the correction', 'Lab result');
    await pressButton('Review changes');

    expect(screen.getByText(/A failed test stops every handover/)).toBeOnTheScreen();
  });

  test('shows a refusal under its field', async () => {
    const { backend } = await renderForRecord('RecordCorrection', SEED_BATCH);
    backend.refuse(CORRECTION_ROUTE, 422, 'below_used', {
      fieldErrors: [{ field: 'quantity', code: 'below_used', params: { minimum: 100_000 } }],
    });

    await fillField('Quantity', '50000');
    await sealCorrection();

    expect(screen.getByHintText(/100,000/)).toHaveDisplayValue('50000');
  });

  test('shows a refusal that names a link, which has no input', async () => {
    const harvest = buildRow('harvest_lot', { sourceCycleIds: ['cycle-1'] });
    const { backend } = await renderForRecord('RecordCorrection', harvest);
    backend.refuse(CORRECTION_ROUTE, 422, 'mixed_species', {
      fieldErrors: [{ field: 'sourceCycleIds', code: 'mixed_species' }],
    });
    await fillField('Weight', '20');

    await sealCorrection();

    expect(screen.getByText('All sources must be of the same species.')).toBeOnTheScreen();
  });

  test('keeps the input when there is no connection', async () => {
    const { backend } = await renderForRecord('RecordCorrection', SEED_BATCH);
    backend.setOnline(false);

    await fillField('Quantity', '50000');
    await sealCorrection();

    expect(screen.getByText(/No connection/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Quantity')).toHaveDisplayValue('50000');
  });
});

describe('arrival', () => {
  test('is sent with the current time and the temperature', async () => {
    const { backend } = await renderForRecord('TripArrival', TRIP);

    await fillField('Temperature', '3,5');
    await pressButton('Confirm arrival');
    await advanceTime(100);

    expect(listRequestBodies(backend, ARRIVAL_ROUTE)).toEqual([
      { arriveAt: '2027-01-07T22:30:00.000Z', tempC: 3.5 },
    ]);
  });

  test('covers the other lots with the same vehicle and departure', async () => {
    const { backend } = await renderForRecord('TripArrival', TRIP, [
      { id: 'same-journey' },
      { id: 'other-vehicle', vehiclePlate: '69C-999.99' },
      { id: 'other-day', departAt: '2027-01-06T20:00:00Z' },
    ]);

    await pressButton('Confirm arrival');
    await advanceTime(100);

    const arrivedIds = backend.getRequests(ARRIVAL_ROUTE).map(({ params }) => params.id);
    expect(arrivedIds).toEqual(['record-1', 'same-journey']);
  });

  test('covers one lot when the others are unticked', async () => {
    const { backend } = await renderForRecord('TripArrival', TRIP, [{ id: 'same-journey' }]);

    await pressControl('checkbox', /The other lot arrived too/);
    await pressButton('Confirm arrival');
    await advanceTime(100);

    expect(backend.getRequests(ARRIVAL_ROUTE)).toHaveLength(1);
  });

  test('cannot precede the departure', async () => {
    await renderForRecord('TripArrival', TRIP);

    await pickDate('Arrival', '2027-01-08T02:00:00+07:00');

    expect(
      screen.getByText('Cannot be before the departure (8 Jan 2027, 03:00)'),
    ).toBeOnTheScreen();
  });

  test('entered without a connection is sent when the signal returns', async () => {
    const { backend } = await renderForRecord('TripArrival', TRIP);
    backend.setOnline(false);
    await fillField('Temperature', '3');
    await pressButton('Confirm arrival');

    backend.setOnline(true);
    await advanceTime(5_000);

    expect(listRequestBodies(backend, ARRIVAL_ROUTE)).toMatchObject([{ tempC: 3 }]);
  });

  test('closes the form without asking to discard the input', async () => {
    const { navigation } = await renderForRecord('TripArrival', TRIP);
    await fillField('Temperature', '3');

    await pressButton('Confirm arrival');

    expect(navigation.getCurrentRoute().name).toBe('Previous');
  });
});
