import openapi from '../../../server/openapi.json';
import { getChanges, getCorrectionFields } from '../../../src/domain/corrections';
import { findField, getKindsForRole, RECORD_KINDS } from '../../../src/domain/recordKinds';
import { toApiFields, toFormFieldName, toFormValues } from '../../../src/domain/recordValues';
import { getDefaultCycleValue } from '../../../src/domain/sources';
import { buildCycle } from '../../support/stockFactories';

const listNames = (fields) => fields.map(({ name }) => name);

describe.each([
  ['seed_batch', 'SeedBatchDraft'],
  ['farm_cycle', 'FarmCycleDraft'],
  ['pond_log', 'PondLogDraft'],
  ['harvest_lot', 'HarvestLotDraft'],
  ['buyer_lot', 'BuyerLotDraft'],
  ['trip', 'TripDraft'],
  ['product_lot', 'ProductLotDraft'],
])('the definition of %s', (kind, schemaName) => {
  const { properties, required } = openapi.components.schemas[schemaName];
  const { fields } = RECORD_KINDS[kind];

  test(`has the fields of ${schemaName}`, () => {
    expect([...listNames(fields), 'kind', 'photoIds'].sort()).toEqual(
      Object.keys(properties).sort(),
    );
  });

  test('requires each field that the server requires', () => {
    const requiredNames = listNames(fields.filter((field) => field.required));

    expect(['kind', ...requiredNames]).toEqual(expect.arrayContaining(required));
  });
});

test('a farm creates harvests, pond logs and stockings', () => {
  expect(getKindsForRole('farm')).toEqual(['harvest_lot', 'pond_log', 'farm_cycle']);
});

test('inputs become a selection of lots with their weights', () => {
  expect(toFormValues('buyer_lot', { inputs: [{ lotId: 'lot-1', weightKg: 12.5 }] })).toEqual({
    lotIds: ['lot-1'],
    inputWeights: { 'lot-1': 12.5 },
    weightKg: '',
  });
});

test('the weight of a deselected lot is not sent', () => {
  const values = { lotIds: ['lot-2'], inputWeights: { 'lot-1': 5, 'lot-2': 7 }, weightKg: 7 };

  expect(toApiFields('buyer_lot', values)).toEqual({
    inputs: [{ lotId: 'lot-2', weightKg: 7 }],
    weightKg: 7,
  });
});

test.each([
  ['stockedQty', 'stockedQty'],
  ['sourceCycleIds.0', 'sourceCycleIds'],
  ['lotId', 'lotIds'],
  ['inputs.0.lotId', 'lotIds'],
  ['inputs.1.weightKg', 'inputWeights.lot-2'],
])('a server error on %s belongs to the form field %s', (apiFieldPath, name) => {
  expect(toFormFieldName(apiFieldPath, { lotIds: ['lot-1', 'lot-2'] })).toBe(name);
});

describe('default stockings', () => {
  const cycles = [
    buildCycle({ id: 'two-years', stockedOn: '2025-01-08' }),
    buildCycle({ id: 'six-months', stockedOn: '2026-07-08' }),
    buildCycle({ id: 'whiteleg', stockedOn: '2026-08-08', species: 'whiteleg' }),
    buildCycle({ id: 'three-months', stockedOn: '2026-10-08' }),
    buildCycle({ id: 'one-week', stockedOn: '2027-01-01' }),
    buildCycle({ id: 'other-pond', stockedOn: '2027-01-02', pondId: 'pond-2' }),
  ];

  test('a pond log takes the newest stocking of its pond', () => {
    expect(getDefaultCycleValue(findField('cycleId'), cycles, 'pond-1')).toBe('one-week');
  });

  test('a harvest takes the stockings of harvest age, of one species', () => {
    expect(getDefaultCycleValue(findField('sourceCycleIds'), cycles, 'pond-1')).toEqual([
      'three-months',
      'six-months',
    ]);
  });

  test('a harvest takes the newest stocking when none is of harvest age', () => {
    expect(getDefaultCycleValue(findField('sourceCycleIds'), cycles, 'pond-2')).toEqual([
      'other-pond',
    ]);
  });
});

describe('corrections', () => {
  const trip = {
    kind: 'trip',
    lotId: 'lot-1',
    vehiclePlate: '69C-1',
    departAt: '2027-01-07T23:00:00Z',
    arriveAt: null,
    tempC: 2,
  };

  test('neither a link nor a missing arrival is correctable', () => {
    expect(listNames(getCorrectionFields(trip))).toEqual([
      'vehiclePlate',
      'tempC',
      'departAt',
      'reason',
    ]);
  });

  test('another spelling of the same value is no change', () => {
    expect(
      getChanges(trip, { vehiclePlate: '69c-1', departAt: '2027-01-07T23:00:00.000Z' }),
    ).toEqual({});
  });

  test('a cleared value is a change to null', () => {
    expect(getChanges(trip, { tempC: null })).toEqual({ tempC: null });
  });
});
