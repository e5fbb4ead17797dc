import { HANDOVER_KINDS, listUnappliedOperations } from '../operations';

const filterHandoverOperations = (operations) =>
  operations.filter(({ kind }) => HANDOVER_KINDS.includes(kind));

/**
 * Returns `handovers`, from a reply requested at `requestedAt`, together with the queued handovers
 * and decisions, newest first. `localState` is 'waiting', or 'refused' with the operation as `refusal`.
 */
export const projectHandovers = (handovers, allOperations, requestedAt) => {
  const operations = filterHandoverOperations(allOperations);
  const handoversById = new Map(handovers.map((handover) => [handover.id, handover]));

  for (const { body, result, status } of listUnappliedOperations(operations, requestedAt)) {
    const localState = status === 'waiting' ? 'waiting' : null;
    handoversById.set(body.id, { ...body, ...result, localState });
  }
  for (const refusal of operations.filter(({ status }) => status === 'refused')) {
    const { kind, body } = refusal;
    const handover = handoversById.get(body.id) ?? (kind === 'send' && body);
    if (handover) handoversById.set(body.id, { ...handover, localState: 'refused', refusal });
  }
  return [...handoversById.values()].sort((a, b) => Date.parse(b.sentAt) - Date.parse(a.sentAt));
};
