import { get, set } from 'react-hook-form';

import { getToday, toVietnamDate } from '../utils/dates';
import { hasValue } from '../utils/values';
import { parseNumber } from './numberInput';

export const createError = (code, params) => ({ code, params });

/** Returns the error `code` when the date of `value` is before the latest of `earliestDates`. */
export const checkNotBefore = (value, earliestDates, code) => {
  const date = earliestDates.filter(Boolean).sort().at(-1);
  return value && date && toVietnamDate(value) < date && createError(code, { date });
};

const checkRange = ({ min, max, exclusiveMin }, value) => {
  if (value <= exclusiveMin) return createError('not_above', { limit: exclusiveMin });
  if (value < min) return createError('below_minimum', { limit: min });
  if (value > max) return createError('above_maximum', { limit: max });
  return undefined;
};

const parseNumberField = (field, input) => {
  const { value, error } = parseNumber(input, field);
  return error || value === null ? { value, error } : { value, error: checkRange(field, value) };
};

const parseTextField = ({ maxLength }, input) => {
  const text = input.normalize('NFC').trim();
  const isTooLong = [...text].length > maxLength;
  return { value: text || null, error: isTooLong && createError('too_long', { count: maxLength }) };
};

const parseDateField = ({ allowsFuture }, value) => {
  const isRefused = !allowsFuture && toVietnamDate(value) > getToday();
  return { value, error: isRefused && createError('date_in_future') };
};

const parseSelectionField = ({ maxItems }, value) => {
  const isTooMany = Array.isArray(value) && value.length > maxItems;
  return { value, error: isTooMany && createError('too_many_items', { count: maxItems }) };
};

const PARSERS = {
  number: parseNumberField,
  text: parseTextField,
  note: parseTextField,
  date: parseDateField,
  dateTime: parseDateField,
};

export const isTypedField = ({ type }) => ['number', 'text', 'note'].includes(type);

export const isMissingValueError = (error) => ['required', 'not_selected'].includes(error.code);

const parseField = (field, input) => {
  const isBlank = !hasValue(input) || input.length === 0;
  const parse = PARSERS[field.type] ?? parseSelectionField;
  const result = isBlank ? { value: null } : parse(field, input);
  if (result.value === null && field.required) {
    return { error: createError(isTypedField(field) ? 'required' : 'not_selected') };
  }
  return result;
};

/**
 * Parses `formValues` by their field definitions, then runs the cross-field `checkRules`.
 * Returns `{ values, errors }`; a blank or invalid field is null in `values`, and `errors` maps
 * a field's name to `{ code, params }` or to a translated `{ message }`.
 */
export const validateValues = (fields, formValues, checkRules = () => ({})) => {
  const values = {};
  const errors = {};
  for (const field of fields) {
    const { value, error } = parseField(field, get(formValues, field.name));
    set(values, field.name, error ? null : value);
    if (error) errors[field.name] = error;
  }
  for (const [name, error] of Object.entries(checkRules(values))) {
    if (error && !errors[name]) {
      set(values, name, null);
      errors[name] = error;
    }
  }
  return { values, errors };
};

/** Adapts `validate(formValues) => { values, errors }` to react-hook-form's `resolver`. */
export const toResolver = (validate) => (formValues) => {
  const { values, errors } = validate(formValues);
  const nestedErrors = {};
  for (const [name, error] of Object.entries(errors)) {
    set(nestedErrors, name, { type: 'validation', ...error });
  }
  return { values: { ...formValues, ...values }, errors: nestedErrors };
};

export const createResolver = (fields, checkRules) =>
  toResolver((formValues) => validateValues(fields, formValues, checkRules));
