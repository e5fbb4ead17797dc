import { weakMapMemoize } from '@reduxjs/toolkit';

import { toVietnamDate } from '../../utils/dates';
import { foldText } from '../../utils/text';

const getRecordDate = (fields, savedAt) =>
  toVietnamDate(
    fields.producedOn ??
      fields.stockedOn ??
      fields.date ??
      fields.harvestedOn ??
      fields.departAt ??
      fields.packedOn ??
      savedAt,
  );

/** Gives a draft the shape of a row of GET /records. */
const createLocalRecord = ({ id, kind, fields, photos }, savedAt, labels) => ({
  ...fields,
  ...labels,
  id,
  kind,
  photos,
  status: 'draft',
  createdAt: savedAt,
  updatedAt: savedAt,
  recordDate: getRecordDate(fields, savedAt),
  amount: fields.quantity ?? fields.stockedQty ?? fields.weightKg ?? fields.netKg ?? null,
  isRecalled: false,
});

// These three are memoised, so that a change to one queued record re-renders one row.
const createLabels = weakMapMemoize((facility, code, pondName) => ({
  facility,
  facilityId: facility?.id,
  code,
  pondName,
}));

const convertDraft = weakMapMemoize((draft, labels, lastError) => ({
  ...createLocalRecord(draft, draft.updatedAt, labels),
  localState: lastError ? 'refused' : 'draft',
  lastError,
}));

const convertCommit = weakMapMemoize(({ body, createdAt, status, sentAt, result }, labels) => ({
  ...createLocalRecord(body, createdAt, labels),
  ...result,
  localState: status === 'waiting' ? 'waiting' : null,
  sentAt,
}));

const getLabels = ({ fields }, { sourcesById, facility }) => {
  const cycle = sourcesById.get(fields.cycleId ?? fields.sourceCycleIds?.[0]);
  return createLabels(
    facility,
    fields.batchCode ?? sourcesById.get(fields.lotId)?.code ?? null,
    sourcesById.get(fields.pondId)?.name ?? cycle?.pondName ?? null,
  );
};

/**
 * Returns the records that this phone knows better than the server's list does, newest first:
 * drafts, queued commits, and commits that were sealed at `sentAt`.
 */
export const listLocalRecords = (editableDrafts, operations, context) => {
  const commits = operations.filter(({ kind }) => kind === 'commit');
  const errorsById = new Map(commits.map(({ body, lastError }) => [body.id, lastError]));

  const draftRecords = editableDrafts
    .filter((draft) => draft.isListed || errorsById.has(draft.id))
    .map((draft) =>
      convertDraft(draft, getLabels(draft, context), errorsById.get(draft.id) ?? null),
    );
  const committedRecords = commits
    .filter(({ status }) => status !== 'refused')
    .map((commit) => convertCommit(commit, getLabels(commit.body, context)));

  return [...committedRecords.reverse(), ...draftRecords].sort(
    (a, b) => Date.parse(b.updatedAt) - Date.parse(a.updatedAt),
  );
};

const getRecordChanges = ({ kind, body, status }) => {
  const localState = status === 'waiting' ? 'waiting' : null;
  if (kind === 'archive') return { status: 'archived', actions: [] };
  if (kind === 'arrive') return { ...body, status: 'arrived', actions: [], localState };
  if (kind === 'send' && body.subjectType === 'lot') {
    return { status: 'in_transit', counterpart: body.toFacility, availableQty: 0, actions: [] };
  }
  return undefined;
};

/** Applies queued archivals, arrivals and lot handovers to `records`. */
export const projectRecords = (records, operations) => {
  const changesById = new Map();
  for (const operation of operations) {
    changesById.set(operation.body.subjectId ?? operation.body.id, getRecordChanges(operation));
  }
  return records.map((record) => {
    const changes = changesById.get(record.id);
    return changes ? { ...record, ...changes } : record;
  });
};

const includesValue = (filterValues, value) =>
  !filterValues || [filterValues].flat().includes(value);

const includesText = (record, query) => {
  const { code, pondName, productType, vehiclePlate, counterpart } = record;
  const texts = [code, pondName, productType, vehiclePlate, counterpart?.name];
  return foldText(texts.join(' ')).includes(foldText(query));
};

/** The phone's version of the filters of GET /records, for local and saved records. */
export const matchesRecordFilters = (record, { status, kind, q, cycleId, lotId }) =>
  (status ? includesValue(status, record.status) : record.status !== 'archived') &&
  includesValue(kind, record.kind) &&
  includesValue(lotId, record.lotId) &&
  (!cycleId || [record.cycleId, record.sourceCycleIds].flat().includes(cycleId)) &&
  (!q || includesText(record, q));
