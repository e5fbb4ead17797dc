import { toFormValues, validateRecord } from '../../../src/domain/recordValues';
import {
  buildCycle,
  buildReceivedLot,
  buildSeedBalance,
  buildStock,
} from '../../support/stockFactories';

const VALID_RECORDS = {
  seed_batch: {
    batchCode: 'PL15-1',
    broodstockOrigin: 'Rạch Gốc',
    quantity: 1000,
    producedOn: '2027-01-06',
    species: 'black_tiger',
    testResult: 'pass',
  },
  farm_cycle: { pondId: 'pond-1', seedBatchId: 'batch-1', stockedQty: 1, stockedOn: '2026-08-10' },
  pond_log: {
    cycleId: 'cycle-1',
    date: '2027-01-08',
    salinityPpt: 22,
    waterLevelCm: 80,
    mortalityPct: 2,
  },
  harvest_lot: { sourceCycleIds: ['cycle-1'], weightKg: 18.5, harvestedOn: '2027-01-08' },
  buyer_lot: { inputs: [{ lotId: 'lot-1', weightKg: 500 }], weightKg: 500 },
  trip: { lotId: 'lot-1', vehiclePlate: '69C-1', departAt: '2027-01-07T06:00:00+07:00' },
  product_lot: {
    inputs: [{ lotId: 'lot-1', weightKg: 450 }],
    netKg: 420,
    productType: 'Frozen',
    productForm: 'whole',
    packedOn: '2027-01-07',
    expiresOn: '2029-01-07',
  },
};

const validate = (kind, formValues, stockLists) =>
  validateRecord(
    kind,
    { ...toFormValues(kind, VALID_RECORDS[kind]), ...formValues },
    buildStock({
      seedBalances: [buildSeedBalance()],
      cycles: [buildCycle()],
      lots: [buildReceivedLot()],
      ...stockLists,
    }),
  );

const getErrorCodes = (...args) =>
  Object.fromEntries(
    Object.entries(validate(...args).errors).map(([name, { code }]) => [name, code]),
  );

test.each(Object.keys(VALID_RECORDS))('a valid %s has no errors', (kind) => {
  expect(getErrorCodes(kind)).toEqual({});
});

test.each([
  ['pond_log', 'salinityPpt', '45', 45],
  ['pond_log', 'mortalityPct', '0', 0],
  ['pond_log', 'note', ' nước đục '.normalize('NFD'), 'nước đục'],
  ['pond_log', 'note', '  ', null],
  ['trip', 'tempC', '-30', -30],
  ['farm_cycle', 'stockedQty', '100.000', 100_000],
  ['farm_cycle', 'stockedOn', '2026-08-01', '2026-08-01'],
  ['product_lot', 'netKg', '450', 450],
])('%s accepts %s %j', (kind, name, input, expectedValue) => {
  const { values, errors } = validate(kind, { [name]: input });

  expect(errors).toEqual({});
  expect(values[name]).toBe(expectedValue);
});

test.each([
  ['seed_batch', 'batchCode', '   ', 'required'],
  ['seed_batch', 'batchCode', 'X'.repeat(41), 'too_long'],
  ['seed_batch', 'testResult', null, 'not_selected'],
  ['seed_batch', 'producedOn', '2027-01-09', 'date_in_future'],
  ['farm_cycle', 'stockedQty', '100.001', 'exceeds_available'],
  ['farm_cycle', 'stockedOn', '2026-07-31', 'before_production'],
  ['farm_cycle', 'seedBatchId', 'batch-2', 'source_unavailable'],
  ['pond_log', 'salinityPpt', '45,1', 'above_maximum'],
  ['pond_log', 'mortalityPct', '101', 'above_maximum'],
  ['pond_log', 'date', '2026-08-09', 'before_stocking'],
  ['harvest_lot', 'weightKg', '0', 'not_above'],
  ['harvest_lot', 'weightKg', '1.250', 'ambiguous_number'],
  ['harvest_lot', 'sourceCycleIds', [], 'not_selected'],
  ['harvest_lot', 'harvestedOn', '2026-08-09', 'before_stocking'],
  ['buyer_lot', 'weightKg', '500,1', 'exceeds_inputs'],
  ['trip', 'tempC', '-30,1', 'below_minimum'],
  ['trip', 'departAt', '2027-01-05T23:59:00+07:00', 'before_harvest'],
  ['trip', 'arriveAt', '2027-01-07T05:59:00+07:00', 'before_departure'],
  ['product_lot', 'netKg', '451', 'exceeds_inputs'],
  ['product_lot', 'packedOn', '2027-01-06', 'before_lot_arrival'],
  ['product_lot', 'processedOn', '2027-01-06', 'before_lot_arrival'],
  ['product_lot', 'processedOn', '2027-01-08', 'after_packing'],
  ['product_lot', 'expiresOn', '2027-01-07', 'not_after_packing'],
])('%s refuses %s %j as %s', (kind, name, input, code) => {
  expect(getErrorCodes(kind, { [name]: input })).toEqual({ [name]: code });
});

test('at 05:30 in Vietnam a trip may depart at 06:00 with a lot harvested that day', () => {
  const lots = [buildReceivedLot({ earliestDepartOn: '2027-01-08' })];

  expect(getErrorCodes('trip', { departAt: '2027-01-07T23:00:00.000Z' }, { lots })).toEqual({});
});

test('a value that breaks a rule is left out of the parsed values', () => {
  expect(validate('farm_cycle', { stockedQty: '120000' }).values.stockedQty).toBeNull();
});

test('a batch code in use is refused whatever its case', () => {
  const seedBatches = [{ batchCode: 'PL15-1' }];

  expect(getErrorCodes('seed_batch', { batchCode: 'pl15-1' }, { seedBatches })).toEqual({
    batchCode: 'batch_code_taken',
  });
});

describe('inputs', () => {
  test('a weight above what the lot has left is refused at that lot', () => {
    expect(validate('buyer_lot', { inputWeights: { 'lot-1': '501' } }).errors).toEqual({
      'inputWeights.lot-1': { code: 'exceeds_available', params: { limit: 500 } },
    });
  });

  test('the total is compared in grams', () => {
    const lots = [buildReceivedLot(), buildReceivedLot({ id: 'lot-2' })];
    const inputWeights = { 'lot-1': 0.1, 'lot-2': 0.7 };
    const values = { lotIds: ['lot-1', 'lot-2'], inputWeights, weightKg: '0,8' };

    expect(getErrorCodes('buyer_lot', values, { lots })).toEqual({});
  });

  test('two species cannot be merged', () => {
    const lots = [buildReceivedLot(), buildReceivedLot({ id: 'lot-2', species: 'whiteleg' })];
    const values = { lotIds: ['lot-1', 'lot-2'], inputWeights: { 'lot-1': 500, 'lot-2': 500 } };

    expect(getErrorCodes('buyer_lot', values, { lots })).toEqual({ lotIds: 'mixed_species' });
  });

  test.each([{ status: 'in_transit' }, { isRecalled: true }])(
    'a lot with %j cannot be used',
    (fields) => {
      expect(getErrorCodes('buyer_lot', {}, { lots: [buildReceivedLot(fields)] })).toEqual({
        lotIds: 'source_unavailable',
      });
    },
  );
});

test('a trip may carry a lot that is in an open handover', () => {
  expect(getErrorCodes('trip', {}, { lots: [buildReceivedLot({ status: 'in_transit' })] })).toEqual(
    {},
  );
});
