import { sendRequest } from '../api/client';
import { createApiError, isTransientError } from '../api/errors';
import { sendingChanged } from '../redux/connection';
import { selectOperations } from '../redux/userData';
import { removeDraft } from './drafts';
import { ensureDatabaseLoaded, updateDatabase } from './localDatabase';
import { findBlockers } from './operations';
import { SENDERS } from './senders';

const RETRY_DELAYS_MS = [5_000, 30_000, 120_000];

const updateOperation = (operationId, changes) =>
  updateDatabase(async (database) => {
    const operation = selectOperations(database.getState()).find(({ id }) => id === operationId);
    if (operation?.status !== 'waiting') return;
    // The draft goes first: after a crash between the two writes, the operation is sent again.
    if (changes.status === 'sent' && operation.kind === 'commit') {
      await removeDraft(database, operation.body.id);
    }
    await database.saveItems('operations', [{ ...operation, ...changes }]);
  });

/**
 * Creates the runner that sends one user's operations with that user's `token`, one at a time.
 * `onPassFinished` is told whether the server accepted or refused an operation in that pass.
 */
export const createQueue = ({ store, token, facilityId, photoFiles, onPassFinished }) => {
  const { dispatch, getState } = store;
  let isRunning = false;
  let isRestartRequested = false;
  let isStopped = false;
  let hasServerChanged = false;
  let retryTimer;

  const findNextOperation = (skippedIds) => {
    if (isStopped) return undefined;
    const operations = selectOperations(getState());
    const blockers = findBlockers(operations);
    return operations.find(
      ({ id, status }) => status === 'waiting' && !blockers.has(id) && !skippedIds.has(id),
    );
  };

  /** Every reply to queued work has an `id`. Any other success comes from a captive portal. */
  const sendQueuedRequest = async (config) => {
    const reply = await dispatch(sendRequest(config, token));
    if (reply?.id) return reply;
    throw createApiError('unexpected_reply', { message: `The reply of ${config.url} has no id` });
  };

  /** Stores the outcome of one attempt, and rejects if the operation has to be retried. */
  const sendOperation = async (operation) => {
    const saveChanges = (changes) => dispatch(updateOperation(operation.id, changes));
    try {
      if (operation.facilityId !== facilityId) {
        throw createApiError('facility_changed');
      }
      const result = await SENDERS[operation.kind](operation, {
        request: sendQueuedRequest,
        saveBody: (body) => saveChanges({ body }),
        photoFiles,
      });
      await saveChanges({ status: 'sent', sentAt: Date.now(), lastError: null, result });
    } catch (error) {
      const status = isTransientError(error) ? 'waiting' : 'refused';
      await saveChanges({ status, attempts: operation.attempts + 1, lastError: error });
      if (status === 'waiting') throw error;
    }
    hasServerChanged = true;
  };

  /** Sends every operation that is ready, and rejects if one of them has to be retried. */
  const runPass = async () => {
    await dispatch(ensureDatabaseLoaded());
    const skippedIds = new Set();
    let skippedError;
    let operation = findNextOperation(skippedIds);
    while (operation) {
      dispatch(sendingChanged(true));
      try {
        await sendOperation(operation);
      } catch (error) {
        // A 500 can be specific to one operation; any other failure would repeat for the rest.
        if (error.status !== 500) throw error;
        skippedIds.add(operation.id);
        skippedError = error;
      }
      operation = findNextOperation(skippedIds);
    }
    if (skippedError) throw skippedError;
  };

  const runQueue = async (retryCount) => {
    isRunning = true;
    isRestartRequested = false;
    hasServerChanged = false;
    const error = await runPass().catch((passError) => passError);
    isRunning = false;
    if (isStopped) return;

    dispatch(sendingChanged(false));
    onPassFinished(hasServerChanged);
    if (isRestartRequested) {
      runQueue(0);
    } else if (error && retryCount < RETRY_DELAYS_MS.length) {
      const delayMs = Math.max(RETRY_DELAYS_MS[retryCount], (error.retryAfterSeconds ?? 0) * 1000);
      retryTimer = setTimeout(() => runQueue(retryCount + 1), delayMs);
    }
  };

  return {
    isRunning: () => isRunning,
    /** Starts a pass now, or after the running one, and resets the backoff. */
    start: () => {
      clearTimeout(retryTimer);
      if (isRunning) isRestartRequested = true;
      else runQueue(0);
    },
    stop: () => {
      isStopped = true;
      clearTimeout(retryTimer);
      dispatch(sendingChanged(false));
    },
  };
};
