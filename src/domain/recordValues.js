// A form holds a selection of lots as `lotIds`, and the weight taken from each as
// `inputWeights.<lotId>`. The API has `inputs` or, for a trip, one `lotId`.
import { toMinuteInstant } from '../utils/dates';
import { INPUT_WEIGHT_FIELD, RECORD_KINDS } from './recordKinds';
import { checkRecordRules } from './recordRules';
import { createError, isTypedField, validateValues } from './validation';

const getFormName = (field) => (field.source === 'lots' ? 'lotIds' : field.name);

const FORM_FIELDS = Object.fromEntries(
  Object.entries(RECORD_KINDS).map(([kind, { fields }]) => [
    kind,
    fields.map((field) => ({ ...field, name: getFormName(field) })),
  ]),
);

export const getFormFields = (kind) => FORM_FIELDS[kind];

export const hasInputs = (kind) => FORM_FIELDS[kind].some(({ type }) => type === 'inputs');

export const createInputWeightField = (lotId) => ({
  ...INPUT_WEIGHT_FIELD,
  name: `inputWeights.${lotId}`,
});

/** Converts a record's API fields to form values. An absent field becomes blank. */
export const toFormValues = (kind, record) => {
  const values = {};
  for (const field of RECORD_KINDS[kind].fields) {
    const value = record[field.name];
    if (field.type === 'inputs') {
      const inputs = value ?? [];
      values.lotIds = inputs.map(({ lotId }) => lotId);
      values.inputWeights = Object.fromEntries(
        inputs.map(({ lotId, weightKg }) => [lotId, weightKg]),
      );
    } else if (field.isMultiple) {
      values[getFormName(field)] = [value ?? []].flat();
    } else if (field.type === 'dateTime' && value) {
      values[field.name] = toMinuteInstant(value);
    } else {
      values[field.name] = value ?? (isTypedField(field) ? '' : null);
    }
  }
  return values;
};

const toApiValue = (field, values) => {
  if (field.type === 'inputs') {
    return values.lotIds?.map((lotId) => ({ lotId, weightKg: values.inputWeights[lotId] }));
  }
  if (field.source === 'lots') return values.lotIds?.[0];
  return field.isCode ? values[field.name]?.toUpperCase() : values[field.name];
};

/** Converts parsed form values to a record's API fields. A blank field is null. */
export const toApiFields = (kind, values) =>
  Object.fromEntries(
    RECORD_KINDS[kind].fields.map((field) => [field.name, toApiValue(field, values) ?? null]),
  );

/** Maps the `field` of a server error, such as 'inputs.2.weightKg', to the name of a form field. */
export const toFormFieldName = (apiFieldPath, formValues) => {
  const [name, index, inputField] = apiFieldPath.split('.');
  if (name === 'inputs' && inputField === 'weightKg') {
    return `inputWeights.${formValues.lotIds[index]}`;
  }
  return ['inputs', 'lotId'].includes(name) ? 'lotIds' : name;
};

const checkInputWeights = ({ inputWeights = {} }, { lots }) =>
  Object.fromEntries(
    lots
      .filter(({ id, availableKg }) => inputWeights[id] > availableKg)
      .map(({ id, availableKg }) => [
        createInputWeightField(id).name,
        createError('exceeds_available', { limit: availableKg }),
      ]),
  );

/** Returns `{ values, errors }` as `validateValues` does, with every offline rule of `kind`. */
export const validateRecord = (kind, formValues, stock) => {
  const weightFields = hasInputs(kind) ? formValues.lotIds.map(createInputWeightField) : [];
  return validateValues([...FORM_FIELDS[kind], ...weightFields], formValues, (values) => ({
    ...checkRecordRules(kind, values, stock),
    ...checkInputWeights(values, stock),
  }));
};
