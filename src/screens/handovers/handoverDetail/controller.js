import apiContract from '../../../domain/apiContract.json';
import { formatQuantity } from '../../../domain/handovers';
import { formatDate } from '../../../utils/dates';
import { formatPercent, formatTemperature } from '../../../utils/numbers';

const { maxLength } = apiContract.limits.RejectionRequest.reason;

export const NOTE_FIELD = { name: 'note', type: 'note', maxLength };
export const REASON_FIELD = { name: 'reason', type: 'note', maxLength, required: true };

export const createReceivedField = ({ subjectType, sentQty }) => ({
  name: 'receivedQty',
  type: 'number',
  required: true,
  exclusiveMin: 0,
  max: sentQty,
  ...(subjectType === 'seed' ? { unit: 'seed', decimals: 0 } : { unit: 'kg', decimals: 3 }),
});

/** Returns the `[label, value]` rows that describe the batch or lot of a handover. */
export const listSubjectRows = ({ subjectType, subject }, { t, locale }) => {
  const { code, species, recordDate, testResult, farmCount, tempC } = subject;
  return [
    [t(`handovers.subjects.${subjectType}`), code ?? t(`common.kinds.${subject.kind}`)],
    [t('fields.labels.species'), species && t(`common.species.${species}`)],
    [t(`handovers.dates.${subject.kind}`), recordDate && formatDate(recordDate, locale)],
    [t('fields.labels.testResult'), testResult && t(`common.testResults.${testResult}`)],
    [t('handovers.origin'), farmCount > 1 && t('handovers.farmCount', { count: farmCount })],
    [t('handovers.temperature'), typeof tempC === 'number' && formatTemperature(tempC, locale)],
  ].filter(([, value]) => value);
};

export const formatShortfall = (subjectType, { quantity, percent }, { t, locale }) =>
  t('handovers.shortfall', {
    quantity: formatQuantity(subjectType, quantity, locale),
    percent: formatPercent(percent, locale),
  });

/** After a refused acceptance, the form offers the values of that attempt again. */
export const getAcceptanceDefaults = ({ sentQty, refusal }) => ({
  receivedQty: refusal?.body.receivedQty ?? sentQty,
  note: refusal?.body.note ?? '',
});
