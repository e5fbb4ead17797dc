import {
  commitRecord,
  createHarvestLot,
  createMember,
  createStockedFarm,
  getDateFromToday,
  sendHandover,
  transferRecord,
} from './factories';

export const FARM_NAME = 'Vuông tôm rừng Rạch Gốc';
export const COLLECTOR_NAME = 'Vựa tôm Cửa Lớn';
export const PLANT_NAME = 'Nhà máy thủy sản Đất Mũi';

/** Creates a farm that has sent a lot of 500 kg to a plant. */
export const createOpenHandover = async () => {
  const { farm, cycle } = await createStockedFarm({ name: FARM_NAME });
  const plant = await createMember('plant', { name: PLANT_NAME });
  const lot = await createHarvestLot(farm, cycle);
  return { farm, cycle, plant, lot, handover: await sendHandover(farm, plant, lot) };
};

/** Creates a farm with 40,000 post-larvae left, whose last harvest a collector accepted. */
export const createFarmWithCollector = async () => {
  const chain = await createStockedFarm({ name: FARM_NAME });
  const collector = await createMember('transport', { name: COLLECTOR_NAME });
  const lot = await createHarvestLot(chain.farm, chain.cycle, { weightKg: 21 });
  await transferRecord(chain.farm, collector, lot);
  return { ...chain, collector };
};

/** Stocks `stockedQty` through the API, as a colleague on another phone would. */
export const stockRemainingSeed = ({ farm, pond, seedBatch }, stockedQty) =>
  commitRecord(farm, {
    kind: 'farm_cycle',
    pondId: pond.id,
    seedBatchId: seedBatch.id,
    stockedOn: getDateFromToday(0),
    stockedQty,
  });

const FARM_SNAPSHOT_COUNT = 8;

/** Switches the network off once a farm's app has saved all of its snapshots. */
export const disconnectFarm = async (page) => {
  await page.waitForFunction(
    (count) =>
      Object.keys(localStorage).filter((key) => key.includes('/snapshots/')).length >= count,
    FARM_SNAPSHOT_COUNT,
  );
  await page.context().setOffline(true);
};
