import { createAction } from '@reduxjs/toolkit';
import { v4 as createUuid } from 'uuid';

import { getPageItems } from '../api/paging';
import { selectDraft, selectFacility, selectOperations, selectSnapshot } from '../redux/userData';
import { getCurrentInstant } from '../utils/clock';
import { isDraftEditable, removeDraft, writeDraft } from './drafts';
import { updateDatabase } from './localDatabase';
import { findOperation, listDependants } from './operations';

/** Starts the queue now, whatever its retry timer says. */
export const requestSending = createAction('outbox/sendingRequested');

const updateOutbox = (update) => async (dispatch) => {
  await dispatch(updateDatabase(update));
  dispatch(requestSending());
};

const findRefusal = (operations, subjectId) =>
  operations.find(({ status, body }) => status === 'refused' && body.id === subjectId);

/** An older edit of the same pond takes the new body, which it would otherwise overwrite. */
const replaceRefusal = (operations, refusal, operation) => [
  { ...operation, id: refusal.id },
  ...listDependants(operations, refusal).map((dependant) =>
    dependant.kind === 'pond' ? { ...dependant, body: operation.body } : dependant,
  ),
];

/**
 * Appends one operation per body, in one write. An operation replaces the refused one on the same
 * subject, whose dependants move behind it.
 */
const appendOperations = async ({ getState, saveItems }, kind, bodies) => {
  if (bodies.length === 0) return;
  const operations = selectOperations(getState());
  const initialFields = {
    facilityId: selectFacility(getState()).id,
    status: 'waiting',
    attempts: 0,
    lastError: null,
    createdAt: getCurrentInstant(),
  };
  const appendedOperations = bodies.flatMap((body) => {
    const operation = { ...initialFields, kind, body };
    const refusal = findRefusal(operations, body.id);
    // A rejection also replaces a refused acceptance, and the reverse.
    return refusal && (refusal.kind === kind || ['accept', 'reject'].includes(refusal.kind))
      ? replaceRefusal(operations, refusal, operation)
      : [{ ...operation, id: createUuid() }];
  });
  const nextSequence = (operations.at(-1)?.sequence ?? 0) + 1;
  await saveItems(
    'operations',
    appendedOperations.map((operation, index) => ({
      ...operation,
      sequence: nextSequence + index,
    })),
  );
};

/** Queues work that happens once per subject, so that a second tap adds nothing. */
const enqueueOnce = (kind, bodies) =>
  updateOutbox((database) => {
    const operations = selectOperations(database.getState());
    const isQueued = (body) =>
      ['waiting', 'sent'].includes(findOperation(operations, kind, body.id)?.status);
    const newBodies = bodies.filter((body) => !isQueued(body));
    return appendOperations(database, kind, newBodies);
  });

export const commitDrafts = (drafts) =>
  updateOutbox(async (database) => {
    const editableDrafts = drafts.filter((draft) => isDraftEditable(database.getState(), draft.id));
    for (const draft of editableDrafts) await writeDraft(database, { ...draft, isListed: true });
    const bodies = editableDrafts.map(({ id, kind, fields, photos = [] }) => ({
      id,
      kind,
      fields,
      photos,
    }));
    await appendOperations(database, 'commit', bodies);
  });

export const archiveDraft = (recordId) =>
  updateOutbox(async (database) => {
    const state = database.getState();
    if (!isDraftEditable(state, recordId)) return;
    const refusal = findRefusal(selectOperations(state), recordId);
    const listedRecords = getPageItems(selectSnapshot(state, 'records')?.data);
    const isOnlyOnPhone =
      selectDraft(state, recordId) && !refusal && !listedRecords.some(({ id }) => id === recordId);

    if (refusal) await database.deleteItems('operations', [refusal]);
    await removeDraft(database, recordId);
    if (!isOnlyOnPhone) await appendOperations(database, 'archive', [{ id: recordId }]);
  });

export const savePond = (pond) =>
  updateOutbox((database) => appendOperations(database, 'pond', [pond]));

export const recordArrival = ({ recordId, arriveAt, tempC }) =>
  enqueueOnce('arrive', [{ id: recordId, arriveAt, tempC }]);

export const sendHandovers = (handovers) =>
  enqueueOnce(
    'send',
    handovers.map((handover) => ({
      ...handover,
      status: 'sent',
      sentAt: getCurrentInstant(),
    })),
  );

const enqueueDecision = (kind, { localState, refusal, ...handover }, decision) =>
  enqueueOnce(kind, [{ ...handover, ...decision, decidedAt: getCurrentInstant() }]);

export const acceptHandover = (handover, { receivedQty, note }) =>
  enqueueDecision('accept', handover, { status: 'accepted', receivedQty, note });

export const rejectHandover = (handover, { reason }) =>
  enqueueDecision('reject', handover, { status: 'rejected', reason });

export const cancelHandover = (handover) =>
  enqueueDecision('cancel', handover, { status: 'cancelled' });

/** Sends a refused operation again, unchanged. */
export const retryOperation = ({ id }) =>
  updateOutbox(async ({ getState, saveItems }) => {
    const operation = selectOperations(getState()).find((candidate) => candidate.id === id);
    if (operation?.status !== 'refused') return;
    await saveItems('operations', [{ ...operation, status: 'waiting', lastError: null }]);
  });

/** Removes a refused operation. A handover that was never created takes its cancellation along. */
export const discardOperation = (refusal) =>
  updateOutbox(({ getState, deleteItems }) => {
    const operations = selectOperations(getState());
    const cancellation =
      refusal.kind === 'send' && findOperation(operations, 'cancel', refusal.body.id);
    return deleteItems('operations', [refusal, cancellation].filter(Boolean));
  });
