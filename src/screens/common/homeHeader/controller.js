import { sumKilograms } from '../../../domain/quantities';
import { formatNumber } from '../../../utils/numbers';

const MILLION = 1_000_000;

/** Counts the stock from the balances, which include queued work. */
export const countStock = ({ seedBatches, seedBalances, cycles, lots }) => {
  const openLots = lots.filter((lot) => lot.status !== 'in_transit');
  return {
    openBatchCount: seedBatches.length,
    growingCycleCount: cycles.filter((cycle) => !cycle.isIdle).length,
    seedAvailableQty: [...seedBatches, ...seedBalances].reduce(
      (total, seed) => total + seed.availableQty,
      0,
    ),
    openLotCount: openLots.length,
    stockKg: sumKilograms(openLots.map((lot) => lot.availableKg)),
  };
};

/** Seed comes in millions, which would not fit a narrow screen in full. */
export const formatCount = (count, { t, locale }) => {
  if (count === undefined) return '–';
  if (count < MILLION) return formatNumber(count, locale, 1);
  return t('home.millions', { value: formatNumber(count / MILLION, locale, 2) });
};
