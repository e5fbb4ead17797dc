import { sumKilograms } from '../../domain/quantities';

const findById = (items, id) => items.find((item) => item.id === id);

const updateById = (items, id, getChanges) =>
  items.map((item) => (item.id === id ? { ...item, ...getChanges(item) } : item));

const createEmptyBatch = (subject) => ({
  ...subject,
  batchCode: subject.code,
  producedOn: subject.recordDate,
  availableQty: 0,
});

/** The server lists no batch that has nothing left, and a cancellation brings such a batch back. */
const changeSeedBatch = ({ seedBatches }, { subjectId, subject }, quantityChange) => {
  const allBatches = findById(seedBatches, subjectId)
    ? seedBatches
    : [{ ...createEmptyBatch(subject), id: subjectId }, ...seedBatches];
  return {
    seedBatches: updateById(allBatches, subjectId, ({ availableQty }) => ({
      availableQty: availableQty + quantityChange,
    })),
  };
};

const changeSeedBalance = (seedBalances, seedBatchId, quantityChange) =>
  seedBalances.map((balance) =>
    balance.seedBatchId === seedBatchId
      ? { ...balance, availableQty: balance.availableQty + quantityChange }
      : balance,
  );

const setLotStatus = ({ lots }, lotId, status) => ({
  lots: updateById(lots, lotId, () => ({ status })),
});

const subtractInputs = (lots, inputs) => {
  const usedWeights = new Map(inputs.map(({ lotId, weightKg }) => [lotId, weightKg]));
  return lots.map((lot) =>
    usedWeights.has(lot.id)
      ? { ...lot, availableKg: sumKilograms([lot.availableKg, -usedWeights.get(lot.id)]) }
      : lot,
  );
};

const createLot = (lot) => ({
  code: null,
  status: 'sealed',
  earliestDepartOn: lot.harvestedOn,
  earliestPackOn: lot.harvestedOn,
  isRecalled: false,
  ...lot,
});

// Each function returns the lists that a record, or a handover, changes.
const COMMIT_EFFECTS = {
  seed_batch: ({ seedBatches }, batch) => ({
    seedBatches: [{ ...batch, availableQty: batch.quantity, isRecalled: false }, ...seedBatches],
  }),
  farm_cycle: ({ cycles, seedBalances }, cycle, ponds) => {
    const { batchCode, species } =
      seedBalances.find(({ seedBatchId }) => seedBatchId === cycle.seedBatchId) ?? {};
    const pondName = findById(ponds, cycle.pondId)?.name;
    return {
      cycles: [
        { ...cycle, pondName, batchCode, species, status: 'sealed', isRecalled: false },
        ...cycles,
      ],
      seedBalances: changeSeedBalance(seedBalances, cycle.seedBatchId, -cycle.stockedQty),
    };
  },
  harvest_lot: ({ cycles, lots }, lot) => {
    const { pondName, species } = findById(cycles, lot.sourceCycleIds[0]) ?? {};
    return { lots: [createLot({ ...lot, pondName, species, availableKg: lot.weightKg }), ...lots] };
  },
  buyer_lot: ({ lots }, lot) => {
    const sourceLots = lots.filter(({ id }) => lot.inputs.some(({ lotId }) => lotId === id));
    const harvestDates = sourceLots.map((sourceLot) => sourceLot.harvestedOn).sort();
    const details = { species: sourceLots[0]?.species, harvestedOn: harvestDates.at(-1) };
    const mergedLot = createLot({ ...lot, ...details, availableKg: lot.weightKg });
    return { lots: [mergedLot, ...subtractInputs(lots, lot.inputs)] };
  },
  product_lot: ({ lots }, product) => ({ lots: subtractInputs(lots, product.inputs) }),
};

const receiveSeed = ({ seedBalances }, { subjectId, subject, fromFacility, receivedQty }) => {
  const emptyBalance = {
    ...createEmptyBatch(subject),
    seedBatchId: subjectId,
    hatcheryName: fromFacility.name,
  };
  const isKnown = seedBalances.some(({ seedBatchId }) => seedBatchId === subjectId);
  const allBalances = isKnown ? seedBalances : [emptyBalance, ...seedBalances];
  return { seedBalances: changeSeedBalance(allBalances, subjectId, receivedQty) };
};

const receiveLot = ({ lots }, { subjectId, subject, fromFacility, receivedQty }) => {
  const receivedLot = createLot({
    ...subject,
    id: subjectId,
    status: 'received',
    availableKg: receivedQty,
    harvestedOn: subject.recordDate,
    facilityName: fromFacility.name,
  });
  // A colleague may have accepted the same handover on another phone.
  return { lots: findById(lots, subjectId) ? lots : [receivedLot, ...lots] };
};

const HANDOVER_EFFECTS = {
  seed: {
    send: (balances, handover) => changeSeedBatch(balances, handover, -handover.sentQty),
    cancel: (balances, handover) => changeSeedBatch(balances, handover, handover.sentQty),
    accept: receiveSeed,
  },
  lot: {
    send: (balances, { subjectId }) => setLotStatus(balances, subjectId, 'in_transit'),
    cancel: (balances, { subjectId }) => setLotStatus(balances, subjectId, 'sealed'),
    accept: receiveLot,
  },
};

const getChangedLists = (balances, { kind, body, result }, { ponds, facilityName }) => {
  if (kind !== 'commit') return HANDOVER_EFFECTS[body.subjectType]?.[kind]?.(balances, body);

  const record = { ...body.fields, id: body.id, kind: body.kind, code: result?.code, facilityName };
  return COMMIT_EFFECTS[body.kind]?.(balances, record, ponds);
};

/** Returns the reply of GET /balances as it will be once `operations` are sent. */
export const projectBalances = (serverBalances, operations, context) => {
  const balances = operations.reduce(
    (current, operation) => ({ ...current, ...getChangedLists(current, operation, context) }),
    serverBalances,
  );
  return {
    ...balances,
    seedBatches: balances.seedBatches.filter((batch) => batch.availableQty > 0),
    seedBalances: balances.seedBalances.filter((balance) => balance.availableQty > 0),
    lots: balances.lots.filter((lot) => lot.availableKg > 0),
  };
};
