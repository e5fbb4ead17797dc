import { weakMapMemoize } from '@reduxjs/toolkit';

import { HANDOVER_KINDS } from '../operations';

const describeHandover = (action, handover) => ({
  subjectType: 'handover',
  kind: handover.subject.kind,
  code: handover.subject.code,
  amount: handover.receivedQty ?? handover.sentQty,
  counterpartName: ['send', 'cancel'].includes(action)
    ? handover.toFacility.name
    : handover.fromFacility.name,
});

const describeSubject = ({ kind, body }, record = {}) => {
  if (HANDOVER_KINDS.includes(kind)) return describeHandover(kind, body);
  if (kind === 'pond') return { kind, subjectType: 'pond', pondName: body.name };
  const { code, pondName, amount, salinityPpt } = record;
  return { recordId: body.id, kind: record.kind, code, pondName, amount, salinityPpt };
};

/** Gives an operation the shape of an event of GET /home. `record` is its subject, if known. */
export const projectEvent = weakMapMemoize((operation, record) => ({
  id: operation.id,
  action: operation.kind,
  subjectId: operation.body.id,
  createdAt: operation.createdAt,
  localState: operation.status === 'sent' ? null : operation.status,
  isOutsideLedger: ['pond', 'archive'].includes(operation.kind),
  ...describeSubject(operation, record),
}));
