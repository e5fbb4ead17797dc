import apiContract from './apiContract.json';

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

export const SEED_COUNT = { type: 'number', unit: 'seed', decimals: 0 };

export const defineMeasurement = (unit, decimals) => ({
  type: 'number',
  unit,
  decimals,
  showsRange: true,
});

export const defineChoice = (enumName, optionScope, defaultValue) => ({
  type: 'choice',
  options: apiContract.enums[enumName],
  optionScope,
  defaultValue,
});

/**
 * Completes `definitionsByName` with the limits of the server's request schema `schemaName`.
 * @returns {FieldDefinition[]}
 */
export const defineFields = (schemaName, definitionsByName) =>
  Object.entries(definitionsByName).map(([name, definition]) => {
    const limits = apiContract.limits[schemaName][name] ?? {};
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
