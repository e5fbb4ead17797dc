import { defineFields, SEED_COUNT, WEIGHT } from '../../../domain/fieldDefinitions';
import { formatQuantity, getShortfall } from '../../../domain/handovers';
import { formatDate } from '../../../utils/dates';
import { formatPercent, formatTemperature } from '../../../utils/numbers';

export const [NOTE_FIELD] = defineFields('AcceptanceRequest', {
  note: { type: 'note', required: false },
});
export const [REASON_FIELD] = defineFields('RejectionRequest', { reason: { type: 'note' } });

export const createReceivedField = ({ subjectType, sentQty }) => ({
  name: 'receivedQty',
  required: true,
  exclusiveMin: 0,
  max: sentQty,
  ...(subjectType === 'seed' ? SEED_COUNT : WEIGHT),
});

export const checkShortfallNote = ({ subjectType, sentQty }, { receivedQty, note }, t) => {
  const isMissing = !note && getShortfall(sentQty, receivedQty)?.needsNote;
  return { note: isMissing && { message: t(`handovers.decision.noteRequired.${subjectType}`) } };
};

/** Returns the `[label, value]` rows that describe the batch or lot of a handover. */
export const listSubjectRows = ({ subjectType, subject }, { t, locale }) => {
  const { code, species, recordDate, testResult, farmCount, tempC } = subject;
  return [
    [t(`handovers.subjects.${subjectType}`), code ?? t(`common.kinds.${subject.kind}`)],
    [t('fields.labels.species'), species && t(`common.species.${species}`)],
    [t(`handovers.dates.${subject.kind}`), recordDate && formatDate(recordDate, locale)],
    [t('fields.labels.testResult'), testResult && t(`common.testResults.${testResult}`)],
    [t('handovers.origin'), farmCount > 1 && t('handovers.farmCount', { count: farmCount })],
    [t('fields.labels.tempC'), typeof tempC === 'number' && formatTemperature(tempC, locale)],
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
