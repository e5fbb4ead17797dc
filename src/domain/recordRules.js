// The rules that a form can check offline against the cached balances. The server checks them again.
import { sumKilograms, toGrams } from './quantities';
import { listSources } from './sources';
import { checkNotBefore, createError } from './validation';

/** Returns the selected sources and the error of the selection, if it has one. */
const resolveSelection = (kind, selectedIds, stock) => {
  const ids = new Set([selectedIds ?? []].flat());
  const sources = listSources(kind, stock).filter(({ id }) => ids.has(id));
  if (sources.length < ids.size) return { sources, error: createError('source_unavailable') };
  const speciesCount = new Set(sources.map(({ species }) => species)).size;
  return { sources, error: kind !== 'trip' && speciesCount > 1 && createError('mixed_species') };
};

/** Returns the total weight of the selected lots, or null while one of the weights is invalid. */
export const getInputKg = ({ lotIds, inputWeights }) => {
  const weightsKg = (lotIds ?? []).map((lotId) => inputWeights[lotId]);
  return weightsKg.length === 0 || weightsKg.includes(null) ? null : sumKilograms(weightsKg);
};

const checkWithinInputs = (outputKg, values) => {
  const limit = getInputKg(values);
  return limit && toGrams(outputKg) > toGrams(limit) && createError('exceeds_inputs', { limit });
};

export const checkArrival = ({ departAt, arriveAt }) => ({
  arriveAt:
    Date.parse(arriveAt) < Date.parse(departAt) &&
    createError('before_departure', { limit: departAt }),
});

// Rules between a record's own fields.
const OWN_RULES = {
  buyer_lot: (values) => ({ weightKg: checkWithinInputs(values.weightKg, values) }),
  trip: checkArrival,
  product_lot: (values) => {
    const { netKg, processedOn, packedOn: date, expiresOn } = values;
    return {
      netKg: checkWithinInputs(netKg, values),
      processedOn: processedOn > date && createError('after_packing', { date }),
      expiresOn: expiresOn && expiresOn <= date && createError('not_after_packing', { date }),
    };
  },
};

// Rules between a record and the facility's stock.
const STOCK_RULES = {
  seed_batch: ({ batchCode }, stock) => ({
    batchCode:
      stock.seedBatches.some((batch) => batch.batchCode === batchCode?.toUpperCase()) &&
      createError('batch_code_taken'),
  }),
  farm_cycle: ({ seedBatchId, stockedQty, stockedOn }, stock) => {
    const { sources, error } = resolveSelection('farm_cycle', seedBatchId, stock);
    const limit = sources[0]?.availableQty;
    return {
      seedBatchId: error,
      stockedQty: stockedQty > limit && createError('exceeds_available', { limit }),
      stockedOn: checkNotBefore(stockedOn, [sources[0]?.producedOn], 'before_production'),
    };
  },
  pond_log: ({ cycleId, date }, stock) => {
    const { sources, error } = resolveSelection('pond_log', cycleId, stock);
    return {
      cycleId: error,
      date: checkNotBefore(date, [sources[0]?.stockedOn], 'before_stocking'),
    };
  },
  harvest_lot: ({ sourceCycleIds, harvestedOn }, stock) => {
    const { sources, error } = resolveSelection('harvest_lot', sourceCycleIds, stock);
    const dates = sources.map(({ stockedOn }) => stockedOn);
    return {
      sourceCycleIds: error,
      harvestedOn: checkNotBefore(harvestedOn, dates, 'before_stocking'),
    };
  },
  buyer_lot: ({ lotIds }, stock) => ({
    lotIds: resolveSelection('buyer_lot', lotIds, stock).error,
  }),
  trip: ({ lotIds, departAt }, stock) => {
    const { sources, error } = resolveSelection('trip', lotIds, stock);
    const dates = sources.map(({ earliestDepartOn }) => earliestDepartOn);
    return { lotIds: error, departAt: checkNotBefore(departAt, dates, 'before_harvest') };
  },
  product_lot: ({ lotIds, processedOn, packedOn }, stock) => {
    const { sources, error } = resolveSelection('product_lot', lotIds, stock);
    const dates = sources.map(({ earliestPackOn }) => earliestPackOn);
    return {
      lotIds: error,
      processedOn: checkNotBefore(processedOn, dates, 'before_lot_arrival'),
      packedOn: checkNotBefore(packedOn, dates, 'before_lot_arrival'),
    };
  },
};

export const checkOwnRules = (kind, values) => OWN_RULES[kind]?.(values) ?? {};

export const checkRecordRules = (kind, values, stock) =>
  Object.fromEntries(
    [checkOwnRules(kind, values), STOCK_RULES[kind](values, stock)]
      .flatMap(Object.entries)
      .filter(([, error]) => error),
  );
