import {
  defineChoice,
  defineFields,
  defineMeasurement,
  SEED_COUNT,
  WEIGHT,
} from './fieldDefinitions';

const INPUTS = { type: 'inputs', source: 'lots', isMultiple: true };

/** Each role's daily kind comes first. `fields` are in form order. */
export const RECORD_KINDS = {
  seed_batch: {
    role: 'hatchery',
    quantityField: 'quantity',
    fields: defineFields('SeedBatchDraft', {
      batchCode: { type: 'text', isCode: true },
      broodstockOrigin: { type: 'text' },
      quantity: SEED_COUNT,
      producedOn: { type: 'date' },
      species: defineChoice('Species', 'common.species', 'black_tiger'),
      testResult: defineChoice('SeedTestResult', 'common.testResults'),
    }),
  },
  harvest_lot: {
    role: 'farm',
    quantityField: 'weightKg',
    isSinglePage: true,
    fields: defineFields('HarvestLotDraft', {
      sourceCycleIds: { type: 'link', source: 'cycles', isMultiple: true },
      weightKg: WEIGHT,
      sizeCount: { ...defineMeasurement('countPerKg', 0), required: false },
      harvestedOn: { type: 'date' },
    }),
  },
  pond_log: {
    role: 'farm',
    isSinglePage: true,
    fields: defineFields('PondLogDraft', {
      cycleId: { type: 'link', source: 'cycles' },
      salinityPpt: defineMeasurement('ppt', 1),
      waterLevelCm: defineMeasurement('cm', 1),
      mortalityPct: defineMeasurement('percent', 2),
      note: { type: 'note', textKey: 'feedNote', required: false },
      date: { type: 'date' },
    }),
  },
  farm_cycle: {
    role: 'farm',
    quantityField: 'stockedQty',
    fields: defineFields('FarmCycleDraft', {
      pondId: { type: 'link', source: 'ponds' },
      seedBatchId: { type: 'link', source: 'seedBalances' },
      stockedQty: SEED_COUNT,
      stockedOn: { type: 'date' },
    }),
  },
  buyer_lot: {
    role: 'transport',
    quantityField: 'weightKg',
    fields: defineFields('BuyerLotDraft', { inputs: INPUTS, weightKg: WEIGHT }),
  },
  trip: {
    role: 'transport',
    fields: defineFields('TripDraft', {
      lotId: { type: 'link', source: 'lots', isMultiple: true },
      vehiclePlate: { type: 'text', isCode: true },
      tempC: { ...defineMeasurement('celsius', 1), required: false },
      departAt: { type: 'dateTime' },
      arriveAt: { type: 'dateTime', required: false },
    }),
  },
  product_lot: {
    role: 'plant',
    quantityField: 'netKg',
    fields: defineFields('ProductLotDraft', {
      inputs: INPUTS,
      netKg: WEIGHT,
      productType: { type: 'text' },
      productForm: defineChoice('ProductForm', 'common.productForms', 'whole'),
      packedOn: { type: 'date' },
      expiresOn: { type: 'date', allowsFuture: true, periodStartField: 'packedOn' },
      processedOn: { type: 'date', required: false },
      processNote: { type: 'note', required: false },
    }),
  },
};

export const LOT_KINDS = ['harvest_lot', 'buyer_lot'];

export const [INPUT_WEIGHT_FIELD] = defineFields('InputDraft', { weightKg: WEIGHT });

export const ARRIVAL_FIELDS = defineFields('TripDraft', {
  arriveAt: { type: 'dateTime' },
  tempC: { ...defineMeasurement('celsius', 1), required: false },
});

export const POND_FIELDS = defineFields('PondRequest', {
  name: { type: 'text', textKey: 'pondName' },
  areaM2: { type: 'number', unit: 'squareMeter', decimals: 0 },
  mangroveCoverPct: { ...defineMeasurement('percent', 2), required: false },
  position: { type: 'position' },
});

const FIELDS_BY_NAME = new Map(
  [...Object.values(RECORD_KINDS).flatMap(({ fields }) => fields), ...POND_FIELDS].map((field) => [
    field.name,
    field,
  ]),
);

export const findField = (name) => FIELDS_BY_NAME.get(name);

export const getKindsForRole = (role) =>
  Object.keys(RECORD_KINDS).filter((kind) => RECORD_KINDS[kind].role === role);
