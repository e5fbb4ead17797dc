import { v4 as createUuid, v5 as deriveUuid } from 'uuid';

import { RECORD_KINDS } from '../../../domain/recordKinds';
import { getInputKg } from '../../../domain/recordRules';
import { toApiFields, toFormValues, validateRecord } from '../../../domain/recordValues';
import { getDefaultCycleValue, listSources, needsSources } from '../../../domain/sources';
import { isMissingValueError } from '../../../domain/validation';
import { getCurrentTime } from '../../../utils/clock';
import { getToday } from '../../../utils/dates';

export const STEPS = ['details', 'photos', 'review'];

const RESUME_TIMEOUT_MS = 12 * 60 * 60 * 1000;

/** Returns the first source that the facility lacks for a record of `kind`, or null. */
export const findMissingSource = (kind, stock) => {
  if (kind === 'farm_cycle' && stock.ponds.length === 0) return 'ponds';
  if (!needsSources(kind) || listSources(kind, stock).length > 0) return null;
  const { source } = RECORD_KINDS[kind].fields.findLast((field) => field.source);
  return (source === 'cycles' && findMissingSource('farm_cycle', stock)) || source;
};

/** Returns the largest quantity that the selected sources allow, if they limit it. */
export const getQuantityLimit = (kind, formValues, stock) => {
  if (kind === 'farm_cycle') {
    return listSources(kind, stock).find(({ id }) => id === formValues.seedBatchId)?.availableQty;
  }
  const hasInputs = RECORD_KINDS[kind].fields.some(({ type }) => type === 'inputs');
  return hasInputs ? getInputKg(validateRecord(kind, formValues, stock).values) : undefined;
};

const getOnlyItem = (items) => (items.length === 1 ? items[0] : undefined);

const getDefaultValue = (field, { sources, ponds, lastValues, initialValues }) => {
  if (field.source === 'ponds') return getOnlyItem(ponds)?.id;
  if (field.source === 'cycles') {
    const lastCycle = sources.find(({ pondId }) => pondId === lastValues.pondId) ?? sources[0];
    return getDefaultCycleValue(field, sources, lastCycle.pondId);
  }
  if (field.source) {
    const source = sources.find(({ id }) => id === initialValues.lotId) ?? getOnlyItem(sources);
    if (field.type !== 'inputs') return source?.id;
    return source && [{ lotId: source.id, weightKg: source.availableKg }];
  }
  if (!field.required || field.allowsFuture) return undefined;
  if (field.type === 'date') return getToday();
  if (field.type === 'dateTime') return getCurrentTime();
  return lastValues[field.name] ?? field.defaultValue;
};

const getResumeKey = (kind, initialValues = {}) => JSON.stringify([kind, initialValues]);

const isRecent = ({ updatedAt }) => getCurrentTime() - Date.parse(updatedAt) < RESUME_TIMEOUT_MS;

/**
 * A new form resumes the unfinished draft that was started with the same route parameters. An older
 * listed draft stays in Records instead, so that its date does not end up in today's record.
 */
export const isResumable = (draft, { kind, initialValues }) =>
  draft.resumeKey === getResumeKey(kind, initialValues) && (!draft.isListed || isRecent(draft));

/** An older unlisted draft has no row in Records, so it is resumed, without its dates. */
export const resumeDraft = (draft) => {
  const blankDates = RECORD_KINDS[draft.kind].fields
    .filter(({ type }) => !isRecent(draft) && ['date', 'dateTime'].includes(type))
    .map(({ name }) => [name, null]);
  const values = { ...draft.values, ...Object.fromEntries(blankDates) };
  return { ...draft, values, isResumed: true };
};

export const createDraft = (kind, { stock, lastValues, initialValues = {} }) => {
  const sources = listSources(kind, stock);
  const context = { sources, ponds: stock.ponds, lastValues, initialValues };
  const defaultValues = Object.fromEntries(
    RECORD_KINDS[kind].fields.map((field) => [field.name, getDefaultValue(field, context)]),
  );
  const values = toFormValues(kind, { ...defaultValues, ...initialValues });
  return {
    id: createUuid(),
    kind,
    values,
    photos: [],
    resumeKey: getResumeKey(kind, initialValues),
  };
};

/**
 * Builds the draft to store. A new record with an invalid value is stored unlisted: its text
 * survives, but it is not a draft that Records shows.
 */
export const toStoredDraft = ({ id, kind, resumeKey }, formValues, stock) => {
  const { photos, ...values } = formValues;
  const result = validateRecord(kind, values, stock);
  const isListed = !resumeKey || Object.values(result.errors).every(isMissingValueError);
  return {
    id,
    kind,
    values,
    photos,
    fields: toApiFields(kind, result.values),
    isListed,
    resumeKey,
  };
};

/** A trip is sealed once per lot. The ids are derived, so a repeated commit queues nothing new. */
export const splitByLot = (draft) => {
  if (draft.kind !== 'trip') return [draft];
  return draft.values.lotIds.map((lotId, index) => ({
    ...draft,
    id: index === 0 ? draft.id : deriveUuid(lotId, draft.id),
    values: { ...draft.values, lotIds: [lotId] },
    fields: { ...draft.fields, lotId },
  }));
};

/** Returns the values of a committed record that prefill the next one. */
export const getLastValues = ({ cycleId, sourceCycleIds, pondId, vehiclePlate }, { cycles }) => {
  const cycle = cycles.find(({ id }) => id === (cycleId ?? sourceCycleIds?.[0]));
  const lastPondId = pondId ?? cycle?.pondId;
  return { ...(lastPondId && { pondId: lastPondId }), ...(vehiclePlate && { vehiclePlate }) };
};
