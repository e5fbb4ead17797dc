import { formatDate, formatDateTime } from '../utils/dates';
import { formatNumber, formatSignedNumber } from '../utils/numbers';
import { hasValue } from '../utils/values';
import { toInputText } from './numberInput';
import { sumKilograms, toGrams } from './quantities';
import { findField } from './recordKinds';

const BLANK_VALUE = '—';

const appendUnit = (text, unit, t) => {
  if (!unit) return text;
  return `${text}${unit === 'percent' ? '' : ' '}${t(`common.units.${unit}`)}`;
};

const FORMATTERS = {
  number: ({ unit }, value, { t, locale }) =>
    appendUnit(formatSignedNumber(value, locale), unit, t),
  choice: ({ optionScope }, value, { t }) => t(`${optionScope}.${value}`, { defaultValue: value }),
  date: (_field, value, { locale }) => formatDate(value, locale),
  dateTime: (_field, value, { locale }) => formatDateTime(value, locale),
  inputs: (_field, inputs, { t, locale }) =>
    t('fields.lotTotal', {
      count: inputs.length,
      weight: formatNumber(sumKilograms(inputs.map(({ weightKg }) => weightKg)), locale),
    }),
};

export const getFieldLabel = ({ name, textKey = name }, t) => t(`fields.labels.${textKey}`);

export const getFieldPlaceholder = ({ name, textKey = name }, t) =>
  t(`fields.placeholders.${textKey}`, { defaultValue: '' });

/**
 * Formats an API or sealed value for display. `fieldOrName` is a field definition or its name, and
 * `translation` is `{ t, locale }`.
 */
export const formatFieldValue = (fieldOrName, value, translation) => {
  if (!hasValue(value) || value === '') return BLANK_VALUE;
  const field = typeof fieldOrName === 'string' ? findField(fieldOrName) : fieldOrName;
  const format = FORMATTERS[field?.type];
  return format ? format(field, value, translation) : String(value);
};

/** Writes a number with no thousands separator, and a fraction of a kilogram as grams. */
export const formatUnambiguously = ({ unit }, value, { t, locale }) => {
  if (unit !== 'kg' || Number.isInteger(value)) {
    return appendUnit(toInputText(value, locale), unit, t);
  }
  return `${Math.trunc(value)} kg ${toGrams(value % 1)} g`;
};

export const formatMaximum = (fieldOrName, maximum, translation) =>
  translation.t('fields.maximum', { max: formatFieldValue(fieldOrName, maximum, translation) });

export const formatFieldRange = (field, translation) => {
  if (!field.showsRange) return undefined;
  if (field.min === undefined) return formatMaximum(field, field.max, translation);
  const { t, locale } = translation;
  return t('fields.range', {
    min: formatSignedNumber(field.min, locale),
    max: formatFieldValue(field, field.max, translation),
  });
};

/** `params.limit` is a value of `field`; `params.date` is a calendar date. */
export const formatFieldError = (field, { code, params = {}, message }, translation) => {
  const { t, locale } = translation;
  if (message) return message;
  return t(`fields.errors.${code}`, {
    count: params.count,
    limit: formatFieldValue(field, params.limit, translation),
    date: params.date && formatDate(params.date, locale),
  });
};
