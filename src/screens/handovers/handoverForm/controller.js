import { SEED_COUNT } from '../../../domain/fieldDefinitions';
import { findBlockingCode } from '../../../domain/handovers';
import { sumKilograms } from '../../../domain/quantities';
import { listSources } from '../../../domain/sources';
import { createError } from '../../../domain/validation';
import { foldText } from '../../../utils/text';

export const BATCH_FIELD = { name: 'seedBatchId', type: 'link', required: true };
export const LOTS_FIELD = { name: 'lotIds', type: 'link', required: true };
export const RECEIVER_FIELD = { name: 'receiver', type: 'link', required: true };
export const QUANTITY_FIELD = {
  name: 'sentQty',
  ...SEED_COUNT,
  exclusiveMin: 0,
  required: true,
};

export const FIELDS = {
  seed: [BATCH_FIELD, QUANTITY_FIELD, RECEIVER_FIELD],
  lot: [LOTS_FIELD, RECEIVER_FIELD],
};

/** Returns the seed batches or lots that the form offers. A lot that can be merged can also move. */
export const listSubjects = (subjectType, stock) =>
  subjectType === 'seed' ? stock.seedBatches : listSources('buyer_lot', stock);

/** A lot usually goes to the last receiver; a seed batch goes to a different farm each time. */
export const getDefaultValues = ({ subjectType, subjectId }, subjects, partners) => {
  const defaultId = subjectId ?? (subjects.length === 1 ? subjects[0].id : null);
  const subject = subjects.find(({ id }) => id === defaultId);
  const selectedIds = subject && !findBlockingCode(subject) ? [subject.id] : [];
  return subjectType === 'seed'
    ? { seedBatchId: selectedIds[0] ?? null, receiver: null, sentQty: '' }
    : { lotIds: selectedIds, receiver: partners[0] ?? null };
};

export const listSelectedSubjects = ({ seedBatchId, lotIds }, subjects) =>
  subjects.filter(({ id }) => id === seedBatchId || lotIds?.includes(id));

/** A selection can leave the stock while the form is open, when a colleague uses it. */
export const checkStock = (subjectType, values, subjects) => {
  const [subject] = listSelectedSubjects(values, subjects);
  if (!subject) return { [FIELDS[subjectType][0].name]: createError('not_selected') };
  const isOverdrawn = values.sentQty > subject.availableQty;
  return {
    sentQty: isOverdrawn && createError('exceeds_available', { limit: subject.availableQty }),
  };
};

/** Returns one handover per selected batch or lot, in the API's shape but without an id. */
export const buildHandovers = (subjectType, values, subjects, facility) =>
  listSelectedSubjects(values, subjects).map((subject) => ({
    subjectType,
    subjectId: subject.id,
    sentQty: subject.availableKg ?? values.sentQty,
    fromFacilityId: facility.id,
    fromFacility: facility,
    toFacilityId: values.receiver.id,
    toFacility: values.receiver,
    subject: {
      kind: subject.kind ?? 'seed_batch',
      code: subject.batchCode ?? subject.code,
      species: subject.species,
      recordDate: subject.producedOn ?? subject.harvestedOn,
      testResult: subject.testResult,
    },
  }));

export const sumSentQuantities = (handovers) =>
  sumKilograms(handovers.map((handover) => handover.sentQty));

export const filterFacilities = (facilities, searchText) =>
  facilities.filter(({ name, code, district }) =>
    foldText(`${name} ${code} ${district}`).includes(foldText(searchText)),
  );

/** Returns the partners that match `searchText`, then the other search results. */
export const listReceivers = (partners, searchResults, searchText) => {
  const matchingPartners = filterFacilities(partners, searchText);
  const partnerIds = new Set(matchingPartners.map(({ id }) => id));
  return [...matchingPartners, ...searchResults.filter(({ id }) => !partnerIds.has(id))];
};
