import dayjs from 'dayjs';

import { getToday } from '../utils/dates';

// Mangrove shrimp reach market size after about two months, and few stay in the pond for a year.
const HARVEST_AGE_DAYS = { min: 60, max: 365 };

const listUsableLots = ({ lots }) =>
  lots.filter(({ status, isRecalled }) => status !== 'in_transit' && !isRecalled);

const SOURCE_SELECTORS = {
  farm_cycle: ({ seedBalances }) =>
    seedBalances
      .filter(({ isRecalled }) => !isRecalled)
      .map((balance) => ({ ...balance, id: balance.seedBatchId })),
  pond_log: ({ cycles }) => cycles,
  harvest_lot: ({ cycles }) => cycles.filter(({ isRecalled }) => !isRecalled),
  buyer_lot: listUsableLots,
  trip: ({ lots }) => lots,
  product_lot: listUsableLots,
};

export const needsSources = (kind) => kind in SOURCE_SELECTORS;

/** Returns the seed balances, cycles or lots of `stock` that a record of `kind` can be made from. */
export const listSources = (kind, stock) => SOURCE_SELECTORS[kind]?.(stock) ?? [];

/** Returns the `{ id, name }` of each pond that has one of `cycles`, by name. */
export const listStockedPonds = (cycles) =>
  [...new Map(cycles.map(({ pondId, pondName }) => [pondId, pondName]))]
    .map(([id, name]) => ({ id, name }))
    .sort((first, second) => first.name.localeCompare(second.name));

/** Returns the cycles of one pond, newest first. */
export const listPondCycles = (cycles, pondId) =>
  cycles
    .filter((cycle) => cycle.pondId === pondId)
    .sort((first, second) => second.stockedOn.localeCompare(first.stockedOn));

const isOfHarvestAge = ({ stockedOn }) => {
  const ageDays = dayjs(getToday()).diff(stockedOn, 'day');
  return ageDays >= HARVEST_AGE_DAYS.min && ageDays <= HARVEST_AGE_DAYS.max;
};

/**
 * Returns the default value of the cycle link `field` in a pond: the newest stocking for a log, and
 * for a harvest every stocking of harvest age that has the species of the newest of them.
 */
export const getDefaultCycleValue = (field, cycles, pondId) => {
  const pondCycles = listPondCycles(cycles, pondId);
  if (!field.isMultiple) return pondCycles[0].id;
  const matureCycles = pondCycles.filter(isOfHarvestAge);
  if (matureCycles.length === 0) return [pondCycles[0].id];
  return matureCycles
    .filter(({ species }) => species === matureCycles[0].species)
    .map(({ id }) => id);
};
