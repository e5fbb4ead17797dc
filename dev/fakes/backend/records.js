import { appendEvent, verifyRecord } from './chain';
import { buildPage } from './page';
import { createRefusal } from './router';

const COUNT_NAMES = [
  'draftCount',
  'incomingHandoverCount',
  'sentHandoverCount',
  'activeRecallCount',
  'openBatchCount',
  'seedAvailableQty',
  'growingCycleCount',
  'openLotCount',
  'stockKg',
  'openTripCount',
  'unreleasedProductCount',
  'releasedProductCount',
  'pendingFacilityCount',
  'approvedFacilityCount',
];

export const EMPTY_HOME = {
  counts: Object.fromEntries(COUNT_NAMES.map((name) => [name, 0])),
  inbox: [],
  recalls: [],
  pendingFacilities: [],
  events: [],
  idempotencyKeys: [],
};

export const EMPTY_BALANCES = {
  seedBatches: [],
  seedBalances: [],
  cycles: [],
  lots: [],
  partners: [],
  idempotencyKeys: [],
};

/** Stores ponds, photos and records, and seals records. It checks no business rule. */
export const createRecordStore = (authenticate) => {
  const events = [];
  const ponds = new Map();
  const photos = new Map();
  const records = new Map();
  const draftBodies = new Map();

  const getRecord = (id) => {
    if (!records.has(id)) throw createRefusal(404, 'record_not_found');
    return records.get(id);
  };

  const putRecord = (request) => {
    const { id } = request.params;
    if (JSON.stringify(draftBodies.get(id)) === JSON.stringify(request.body)) return getRecord(id);
    if (records.get(id)?.hash) throw createRefusal(409, 'record_sealed');

    const { facility } = authenticate(request);
    const { photoIds = [], ...fields } = request.body;
    const createdAt = new Date().toISOString();
    draftBodies.set(id, request.body);
    records.set(id, {
      ...fields,
      id,
      facility,
      createdAt,
      facilityId: facility.id,
      recordDate: createdAt.slice(0, 10),
      status: 'draft',
      version: (records.get(id)?.version ?? 0) + 1,
      photos: photoIds.map((photoId) => photos.get(photoId)),
    });
    return getRecord(id);
  };

  const commitRecord = (request) => {
    const record = getRecord(request.params.id);
    if (record.hash) return record;
    const { kind, photoIds, ...data } = draftBodies.get(record.id);
    const event = appendEvent(events, authenticate(request).id, {
      type: 'seal',
      action: 'commit',
      subjectType: ['harvest_lot', 'buyer_lot'].includes(kind) ? 'lot' : kind,
      subjectId: record.id,
      facilityId: record.facilityId,
      data,
      photos: record.photos.map((photo) => photo.sha256).sort(),
    });
    return Object.assign(record, { status: 'sealed', hash: event.hash, sealedAt: event.createdAt });
  };

  const getRecordDetail = ({ params }) => {
    const record = getRecord(params.id);
    const recordEvents = events.filter((event) => event.subjectId === record.id);
    const emptyLists = { handovers: [], sources: [], dispatches: [], recalls: [], failures: [] };
    return {
      ...record,
      ...emptyLists,
      ...(record.hash && verifyRecord(record, recordEvents[0])),
      events: recordEvents,
      actions: record.hash ? ['correct'] : ['edit', 'commit', 'archive'],
    };
  };

  const savePhoto = ({ body: { sha256, takenAt } }) => {
    const id = `photo-${photos.size + 1}`;
    const uri = `/photos/${id}`;
    photos.set(id, { id, sha256, takenAt, uri, displayUri: uri, thumbnailUri: uri });
    return photos.get(id);
  };

  const savePond = ({ params: { id }, body }) => ponds.set(id, { id, ...body }).get(id);

  const routes = {
    'GET /home': () => EMPTY_HOME,
    'GET /balances': () => EMPTY_BALANCES,
    'GET /handovers': () => buildPage([]),
    'GET /ponds': () => buildPage(ponds.values()),
    'PUT /ponds/:id': savePond,
    'POST /photos': savePhoto,
    'GET /records': () => buildPage([...records.values()].reverse()),
    'GET /records/:id': getRecordDetail,
    'PUT /records/:id': putRecord,
    'POST /records/:id/commit': commitRecord,
    'POST /records/:id/archive': ({ params }) =>
      Object.assign(getRecord(params.id), { status: 'archived' }),
  };

  const alterWeight = (recordId, weightKg) => Object.assign(getRecord(recordId), { weightKg });

  return { routes, events, alterWeight };
};
