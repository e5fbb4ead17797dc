// Builds test data through the real API.
import { randomUUID } from 'node:crypto';

import { loadAccount, signIn, signInAsDemo } from './api';

const DAY_MS = 86_400_000;

const PINS_BY_ROLE = {
  hatchery: { district: 'Năm Căn', lat: 8.76, lng: 104.99 },
  farm: { district: 'Ngọc Hiển', lat: 8.63, lng: 104.95 },
  transport: { district: 'Cái Nước', lat: 8.94, lng: 105.02 },
  plant: { district: 'Cà Mau', lat: 9.15, lng: 105.13 },
};

const createSuffix = () => randomUUID().slice(0, 6).toUpperCase();

export const createEmail = () => `user-${randomUUID().slice(0, 8)}@example.com`;

/** Returns the Vietnam calendar date `dayCount` days from today, as YYYY-MM-DD. */
export const getDateFromToday = (dayCount) =>
  new Date(Date.now() + dayCount * DAY_MS).toLocaleDateString('sv', {
    timeZone: 'Asia/Ho_Chi_Minh',
  });

export const inspectFacility = async (facility, action, note) => {
  const inspector = await signInAsDemo('inspector');
  const subject = { subjectType: 'facility', subjectId: facility.id };
  return inspector.post('/inspections', { ...subject, action, note });
};

/** Creates the owner of a new business facility, which is approved unless `status` is pending. */
export const createMember = async (role, { status = 'approved', ...fields } = {}) => {
  const account = await signIn(createEmail());
  const suffix = createSuffix();
  const facility = await account.post('/facilities', {
    role,
    name: `Test ${role} ${suffix}`,
    code: `TS${suffix}`,
    addressText: 'Ấp 1',
    ...PINS_BY_ROLE[role],
    ...fields,
  });
  if (status === 'approved') {
    await inspectFacility(facility, 'approve');
  }
  return loadAccount(account.token);
};

export const commitRecord = async (account, fields) => {
  const { id } = await account.put(`/records/${randomUUID()}`, fields);
  return account.post(`/records/${id}/commit`, {});
};

/** Sends a seed batch or a lot; all of it unless `sentQty` is given. */
export const sendHandover = (sender, receiver, record, sentQty) =>
  sender.post('/handovers', {
    subjectType: record.kind === 'seed_batch' ? 'seed' : 'lot',
    subjectId: record.id,
    toFacilityId: receiver.facility.id,
    sentQty: sentQty ?? record.quantity ?? record.weightKg,
  });

export const transferRecord = async (sender, receiver, record, sentQty) => {
  const handover = await sendHandover(sender, receiver, record, sentQty);
  return receiver.post(`/handovers/${handover.id}/accept`, { receivedQty: handover.sentQty });
};

export const createSeedBatch = (hatchery, fields) =>
  commitRecord(hatchery, {
    kind: 'seed_batch',
    batchCode: `PL15-${createSuffix()}`,
    broodstockOrigin: 'Rạch Gốc',
    quantity: 2_000_000,
    producedOn: getDateFromToday(-150),
    testResult: 'pass',
    ...fields,
  });

export const createSeedBatchDraft = (hatchery) =>
  hatchery.put(`/records/${randomUUID()}`, {
    kind: 'seed_batch',
    batchCode: 'PL15-0412',
    broodstockOrigin: 'Rạch Gốc',
    quantity: 2_000_000,
    producedOn: getDateFromToday(-2),
    testResult: 'pending',
  });

const createPond = (farm, fields) =>
  farm.put(`/ponds/${randomUUID()}`, {
    name: 'Vuông Đông',
    areaM2: 50_000,
    lat: 8.631,
    lng: 104.952,
    mangroveCoverPct: 55,
    ...fields,
  });

/** Creates a farm with one pond and 100,000 accepted post-larvae. */
export const createFarmWithSeed = async (farmFields) => {
  const hatchery = await createMember('hatchery');
  const farm = await createMember('farm', farmFields);
  const seedBatch = await createSeedBatch(hatchery);
  await transferRecord(hatchery, farm, seedBatch, 100_000);
  return { hatchery, farm, seedBatch, pond: await createPond(farm) };
};

/** Creates a farm that has stocked 60,000 of its 100,000 post-larvae. */
export const createStockedFarm = async (farmFields) => {
  const chain = await createFarmWithSeed(farmFields);
  const cycle = await commitRecord(chain.farm, {
    kind: 'farm_cycle',
    pondId: chain.pond.id,
    seedBatchId: chain.seedBatch.id,
    stockedOn: getDateFromToday(-140),
    stockedQty: 60_000,
  });
  return { ...chain, cycle };
};

export const createHarvestLot = (farm, cycle, fields) =>
  commitRecord(farm, {
    kind: 'harvest_lot',
    sourceCycleIds: [cycle.id],
    harvestedOn: getDateFromToday(-2),
    weightKg: 500,
    ...fields,
  });

export const createProductLot = (plant, lot, fields) =>
  commitRecord(plant, {
    kind: 'product_lot',
    inputs: [{ lotId: lot.id, weightKg: lot.weightKg }],
    productType: 'Tôm sú nguyên con đông lạnh',
    netKg: 420,
    packedOn: getDateFromToday(0),
    expiresOn: getDateFromToday(730),
    ...fields,
  });

/** Takes a 500 kg harvest through all four roles to a 420 kg product, released by default. */
export const createChain = async ({ farmFields, plantFields, isReleased = true } = {}) => {
  const chain = await createStockedFarm(farmFields);
  const collector = await createMember('transport');
  const plant = await createMember('plant', plantFields);
  const lot = await createHarvestLot(chain.farm, chain.cycle);
  await transferRecord(chain.farm, collector, lot);
  const trip = await commitRecord(collector, {
    kind: 'trip',
    lotId: lot.id,
    vehiclePlate: '69C-123.45',
    departAt: `${getDateFromToday(-1)}T05:10:00+07:00`,
    arriveAt: `${getDateFromToday(-1)}T08:30:00+07:00`,
    tempC: 2,
  });
  await transferRecord(collector, plant, lot);
  const sealedProduct = await createProductLot(plant, lot);
  const product = isReleased
    ? await plant.post(`/records/${sealedProduct.id}/release`)
    : sealedProduct;
  return { ...chain, collector, plant, lot, trip, product };
};
