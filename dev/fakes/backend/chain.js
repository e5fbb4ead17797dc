import { createHash, randomUUID } from 'node:crypto';

const GENESIS_HASH = '0'.repeat(64);

const computeSha256 = (text) => createHash('sha256').update(text).digest('hex');

const sortKeys = (key, value) =>
  value && typeof value === 'object' && !Array.isArray(value)
    ? Object.fromEntries(Object.entries(value).sort(([a], [b]) => (a < b ? -1 : 1)))
    : value;

export const computeEventHashes = ({ payload, prevHash, createdAt, actorUserId }) => {
  const payloadHash = computeSha256(JSON.stringify(payload, sortKeys));
  return { payloadHash, hash: computeSha256(prevHash + payloadHash + createdAt + actorUserId) };
};

/** `fields` holds the payload's type, action, subjectType, subjectId, facilityId, data and photos. */
export const appendEvent = (events, actorUserId, fields) => {
  const payload = { version: 1, id: randomUUID(), refEventId: null, photos: [], ...fields };
  const event = {
    ...payload,
    payload,
    actorUserId,
    seq: events.length + 1,
    prevHash: events.at(-1)?.hash ?? GENESIS_HASH,
    createdAt: new Date().toISOString(),
  };
  events.push({ ...event, ...computeEventHashes(event) });
  return events.at(-1);
};

/** Recomputes the hash of a record's event, and compares the record with its sealed data. */
export const verifyRecord = (record, event) => {
  const differences = Object.entries(event.payload.data)
    .map(([field, sealed]) => ({ field, sealed, stored: record[field] }))
    .filter(({ sealed, stored }) => JSON.stringify(sealed) !== JSON.stringify(stored));
  const isHashValid = computeEventHashes(event).hash === event.hash;
  if (isHashValid && differences.length === 0) return { badge: 'verified', failures: [] };

  const { id: eventId, seq: eventSeq, subjectType, subjectId } = event;
  const reason = isHashValid ? 'record_altered' : 'event_altered';
  return {
    badge: 'mismatch',
    failures: [{ reason, subjectType, subjectId, eventId, eventSeq, differences }],
  };
};
