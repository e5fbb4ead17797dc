import contract from './apiContract.json';

/**
 * @typedef {object} FieldDefinition
 * @property {string} name The API's field name.
 * @property {'text'|'note'|'number'|'choice'|'date'|'dateTime'|'link'|'inputs'|'position'} type
 * @property {string} [textKey] Key in `fields.labels` and `fields.placeholders`; default `name`.
 * @property {boolean} [required]
 * @property {boolean} [correctable]
 * @property {string} [periodStartField] The date field from which a date's presets count months.
 * @property {string} [unit] Key in `common.units`.
 * @property {'ponds'|'seedBalances'|'cycles'|'lots'} [source] What a link selects from.
 */

export const WEIGHT = { type: 'number', unit: 'kg', decimals: 3 };
const SEED_COUNT = { type: 'number', unit: 'seed', decimals: 0 };
const INPUTS = { type: 'inputs', source: 'lots', isMultiple: true };

const defineMeasurement = (unit, decimals) => ({
  type: 'number',
  unit,
  decimals,
  showsRange: true,
});

const defineChoice = (enumName, optionScope, defaultValue) => ({
  type: 'choice',
  options: contract.enums[enumName],
  optionScope,
  defaultValue,
});

/**
 * Completes `definitionsByName` with the limits of the server's request schema `schemaName`.
 * @returns {FieldDefinition[]}
 */
export const defineFields = (schemaName, definitionsByName) =>
  Object.entries(definitionsByName).map(([name, definition]) => {
    const limits = contract.limits[schemaName][name] ?? {};
    return {
      name,
      required: true,
      correctable: !definition.source,
      min: limits.minimum,
      max: limits.maximum,
      exclusiveMin: limits.exclusiveMinimum,
      maxLength: limits.maxLength,
      maxItems: limits.maxItems,
      ...definition,
    };
  });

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

export const REASON_FIELD = {
  name: 'reason',
  type: 'note',
  textKey: 'correctionReason',
  required: true,
  maxLength: contract.constants.maxNoteLength,
};

const FIELDS_BY_NAME = new Map(
  [...Object.values(RECORD_KINDS).flatMap(({ fields }) => fields), ...POND_FIELDS].map((field) => [
    field.name,
    field,
  ]),
);

export const findField = (name) => FIELDS_BY_NAME.get(name);

export const getKindsForRole = (role) =>
  Object.keys(RECORD_KINDS).filter((kind) => RECORD_KINDS[kind].role === role);
