import { formatNumber } from '../utils/numbers';
import { formatFieldValue } from './fieldFormat';
import { findField } from './recordKinds';

const ENUM_SCOPES = { role: 'common.roles', status: 'common.statuses' };
const NUMBER_FIELDS = ['sentQty', 'receivedQty'];
const DATE_FIELDS = ['validFrom', 'validUntil'];

/** Returns a title such as "Harvest RG-270107-1" for a trace event or failure. */
export const getRecordTitle = ({ kind, label }, t) =>
  [kind ? t(`common.kinds.${kind}`) : t('trace.failures.unknownRecord'), label]
    .filter(Boolean)
    .join(' ');

export const formatEventNumber = (seq, { t, locale }) =>
  t('trace.eventNumber', { seq: formatNumber(seq, locale) });

export const getPublicFieldLabel = (field, t) =>
  t(`trace.fields.${field}`, {
    defaults: [{ scope: `fields.labels.${field}` }, { scope: 'trace.failures.unknownField' }],
  });

/** Formats the text `value` of a public ledger field. A tampered value may be any text. */
export const formatPublicValue = (field, value, { t, locale }) => {
  if (value === null) return t('common.notSet');
  if (field in ENUM_SCOPES) return t(`${ENUM_SCOPES[field]}.${value}`, { defaultValue: value });
  if (NUMBER_FIELDS.includes(field)) return formatNumber(value, locale);
  if (field === 'pondAreaM2') return formatFieldValue('areaM2', value, { t, locale });
  const definition = DATE_FIELDS.includes(field) ? { name: field, type: 'date' } : findField(field);
  return definition ? formatFieldValue(definition, value, { t, locale }) : value;
};

/** Whether the sealed text of `field` means something to a reader. Ids and lists of them do not. */
export const isReadableField = (field, t) =>
  !findField(field)?.source && getPublicFieldLabel(field, t) !== t('trace.failures.unknownField');
