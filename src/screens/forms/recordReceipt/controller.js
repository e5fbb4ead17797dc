/** Returns 'sealed', 'waiting' or 'refused'. */
export const getSealState = ({ localState, hash }) => {
  if (hash) return 'sealed';
  return localState === 'waiting' ? 'waiting' : 'refused';
};

const createHandoverStep = (subjectType, subjectId) => ({
  name: 'handOver',
  iconType: 'handover',
  route: ['HandoverForm', { subjectType, subjectId }],
});

const createFormStep = (name, kind, initialValues) => ({
  name,
  iconType: kind,
  route: ['RecordForm', { kind, initialValues }],
});

const findLotHandoverStep = (lotId, stock) =>
  stock?.lots.some(({ id, status }) => id === lotId && status !== 'in_transit') &&
  createHandoverStep('lot', lotId);

const NEXT_STEP_FINDERS = {
  seed_batch: ({ id, testResult }) => testResult !== 'fail' && createHandoverStep('seed', id),
  farm_cycle: ({ id }) => createFormStep('addPondLog', 'pond_log', { cycleId: id }),
  harvest_lot: ({ id }, stock) => findLotHandoverStep(id, stock),
  buyer_lot: ({ id }) => createFormStep('addTrip', 'trip', { lotId: id }),
  trip: ({ lotId }, stock, tripCount) =>
    tripCount > 1 ? createHandoverStep('lot') : findLotHandoverStep(lotId, stock),
  product_lot: ({ id, status }) =>
    status === 'sealed' && {
      name: 'release',
      iconType: 'product_lot',
      route: ['RecordDetail', { recordId: id }],
    },
};

/** Returns what usually follows `record` as `{ name, iconType, route }`, or null. */
export const findNextStep = (record, stock, recordCount) => {
  if (getSealState(record) === 'refused') {
    return { name: 'openDraft', route: ['RecordForm', { kind: record.kind, recordId: record.id }] };
  }
  return NEXT_STEP_FINDERS[record.kind]?.(record, stock, recordCount) || null;
};

/** Of the records committed together, returns the one to show: a refused, then a waiting one. */
export const summarizeGroup = (recordIds, localRecords) => {
  const unsealed = localRecords.filter(
    ({ id, localState }) => localState && recordIds.includes(id),
  );
  const shownRecord = unsealed.find(({ localState }) => localState === 'refused') ?? unsealed[0];
  return {
    shownId: shownRecord?.id ?? recordIds[0],
    sealedCount: recordIds.length - unsealed.length,
  };
};
