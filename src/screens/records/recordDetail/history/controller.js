import { RECORD_KINDS } from '../../../../domain/recordKinds';

// Each of these events seals every field of the record.
const VERSION_ACTIONS = ['commit', 'arrive', 'correct'];

const listChanges = (fields, oldData, newData) =>
  fields
    .map((field) => ({ field, oldValue: oldData[field.name], newValue: newData[field.name] }))
    .filter(({ oldValue, newValue }) => JSON.stringify(oldValue) !== JSON.stringify(newValue));

/**
 * Returns the record's events, newest first, each with `isFailing` and its `changes` to the
 * previous version. The `data` of an altered event may hold anything, so it is dropped.
 */
export const listHistoryEntries = ({ kind, events = [], failures = [] }) => {
  const { fields } = RECORD_KINDS[kind];
  const entries = [];
  let previousVersion;

  for (const event of events) {
    const eventFailures = failures.filter(({ eventId }) => eventId === event.id);
    const isAltered = eventFailures.some(({ reason }) => reason === 'event_altered');
    const isVersion = !isAltered && VERSION_ACTIONS.includes(event.action);
    entries.push({
      ...event,
      data: isAltered ? {} : event.data,
      isFailing: eventFailures.length > 0,
      changes: isVersion && previousVersion ? listChanges(fields, previousVersion, event.data) : [],
    });
    if (isVersion) previousVersion = event.data;
  }
  return entries.reverse();
};

/** Returns the post-larvae or kilograms that an event moved, or 0. */
export const getMovedQuantity = ({ action, data }) => {
  const quantities = {
    send: data.sentQty,
    accept: data.receivedQty,
    close: data.writtenOffQty,
    dispatch: data.weightKg,
  };
  return Number(quantities[action] ?? 0);
};

/** Returns the reason or note of an event. A pond log's own `note` is a field, not a comment. */
export const getComment = ({ action, data }) =>
  VERSION_ACTIONS.includes(action) ? data.reason : (data.reason ?? data.note);
