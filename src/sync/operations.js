/**
 * One unit of queued work. A `sent` operation is kept until every snapshot includes its effect.
 *
 * @typedef {object} Operation
 * @property {string} id Also the request's idempotency key.
 * @property {string} facilityId The facility for which the user did the work.
 * @property {number} sequence Position in the queue.
 * @property {'pond'|'commit'|'archive'|'arrive'|'send'|'accept'|'reject'|'cancel'} kind
 * @property {object} body The pond, record or handover as the user left it; `body.id` is its id.
 * @property {'waiting'|'refused'|'sent'} status
 * @property {number} attempts
 * @property {import('../api/errors').ApiError|null} lastError
 * @property {string} createdAt
 * @property {number} [sentAt] Time of the server's reply, in epoch milliseconds.
 * @property {object} [result] The server's reply.
 */

export const HANDOVER_KINDS = ['send', 'accept', 'reject', 'cancel'];

export const isUnsent = (operation) => operation.status !== 'sent';

export const findOperation = (operations, kind, subjectId) =>
  operations.find((operation) => operation.kind === kind && operation.body.id === subjectId);

/** Returns the operations whose effect may be missing from a reply requested at `requestedAt`. */
export const listUnappliedOperations = (operations, requestedAt = 0) =>
  operations.filter(({ status, sentAt }) => status === 'waiting' || sentAt > requestedAt);

/**
 * Omits the operations that a snapshot of /home or /balances includes. The server may have applied
 * an operation whose acknowledgement was lost, or arrived after the snapshot was requested.
 */
export const omitIncludedOperations = (operations, snapshot) =>
  operations.filter(({ id }) => !snapshot.data.idempotencyKeys.includes(id));

const listLinkedIds = ({ pondId, seedBatchId, cycleId, lotId, sourceCycleIds, inputs }) =>
  [pondId, seedBatchId, cycleId, lotId, sourceCycleIds, inputs?.map((input) => input.lotId)].flat();

/** Ids of the things that must be up to date on the server before the operation is sent. */
const listRequiredIds = ({ kind, body }) =>
  [
    body.id,
    ...(kind === 'commit' ? listLinkedIds(body.fields) : []),
    kind === 'send' && body.subjectId,
  ].filter(Boolean);

/** Ids of the things that the operation creates, changes or makes available. */
const listProvidedIds = ({ kind, body }) =>
  ['accept', 'cancel'].includes(kind) ? [body.id, body.subjectId] : [body.id];

/** Maps the id of each operation that has to wait to the earlier operation that it waits for. */
export const findBlockers = (operations) => {
  const providers = new Map();
  const blockers = new Map();
  for (const operation of operations.filter(isUnsent)) {
    const requiredId = listRequiredIds(operation).find((id) => providers.has(id));
    if (requiredId) blockers.set(operation.id, providers.get(requiredId));
    listProvidedIds(operation).forEach((id) => providers.set(id, operation));
  }
  return blockers;
};

/** Returns the unsent operations that wait for `provider`, directly or through another one. */
export const listDependants = (operations, provider) => {
  const providedIds = new Set(listProvidedIds(provider));
  const dependants = [];
  for (const operation of operations.filter(isUnsent)) {
    const isLater = operation.sequence > provider.sequence;
    if (isLater && listRequiredIds(operation).some((id) => providedIds.has(id))) {
      dependants.push(operation);
      listProvidedIds(operation).forEach((id) => providedIds.add(id));
    }
  }
  return dependants;
};
