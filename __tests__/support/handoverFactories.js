import { COLLECTOR, FARM, HATCHERY, PLANT } from './facilityFactories';

/** By default, 500 kg on their way from the collector to the plant. */
export const buildHandover = ({
  fromFacility = COLLECTOR,
  toFacility = PLANT,
  ...fields
} = {}) => ({
  id: 'handover-1',
  subjectType: 'lot',
  subjectId: 'lot-1',
  fromFacility,
  fromFacilityId: fromFacility.id,
  toFacility,
  toFacilityId: toFacility.id,
  sentQty: 500,
  receivedQty: null,
  status: 'sent',
  sentAt: '2027-01-07T22:10:00.000Z',
  subject: {
    kind: 'buyer_lot',
    code: 'CL-270108-2',
    species: 'black_tiger',
    recordDate: '2027-01-07',
    farmCount: 25,
    tempC: 2,
    isRecalled: false,
  },
  ...fields,
});

export const buildSeedHandover = (fields, subjectFields) =>
  buildHandover({
    subjectType: 'seed',
    subjectId: 'batch-1',
    fromFacility: HATCHERY,
    toFacility: FARM,
    sentQty: 100_000,
    subject: {
      kind: 'seed_batch',
      code: 'NC-0412',
      species: 'black_tiger',
      recordDate: '2026-08-02',
      testResult: 'pass',
      isRecalled: false,
      ...subjectFields,
    },
    ...fields,
  });

/** Makes `backend` list and decide `initialHandovers` for the member of `facility`. */
export const serveHandovers = (backend, facility, initialHandovers = []) => {
  const handovers = new Map(initialHandovers.map((handover) => [handover.id, handover]));
  const saveHandover = (id, fields) =>
    handovers.set(id, { ...handovers.get(id), ...fields }).get(id);

  backend.reply('GET /handovers', ({ query }) => ({
    items: [...handovers.values()].filter(
      ({ toFacilityId, status }) =>
        (toFacilityId === facility.id) === (query.direction === 'incoming') &&
        (query.status?.includes(status) ?? true),
    ),
    nextCursor: null,
  }));
  backend.reply('GET /handovers/:id', ({ params }) => handovers.get(params.id));
  backend.reply('POST /handovers', ({ body }) => {
    const build = body.subjectType === 'seed' ? buildSeedHandover : buildHandover;
    const toFacility = [FARM, COLLECTOR, PLANT].find(({ id }) => id === body.toFacilityId);
    return saveHandover(body.id, build({ ...body, fromFacility: facility, toFacility }));
  });
  Object.entries({ accept: 'accepted', reject: 'rejected', cancel: 'cancelled' }).forEach(
    ([action, status]) =>
      backend.reply(`POST /handovers/:id/${action}`, ({ params, body }) =>
        saveHandover(params.id, { ...body, status, decidedAt: '2027-01-08T07:05:00.000Z' }),
      ),
  );
};
