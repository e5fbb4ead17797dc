import { createNetworkError, EMPTY_BALANCES } from '../../../dev/fakes/backend';
import { acceptHandover, cancelHandover, sendHandovers } from '../../../src/sync/outbox';
import { selectBalances } from '../../../src/sync/projections/selectors';
import { refreshSnapshot } from '../../../src/sync/snapshots';
import { buildHandover, buildSeedHandover } from '../../support/handoverFactories';
import { buildDraft } from '../../support/queueFactories';
import {
  buildCycle,
  buildHeldLot,
  buildOpenBatch,
  buildSeedBalance,
} from '../../support/stockFactories';
import { commitDraft, startSyncApp } from '../../support/syncApp';

const SEALING_ROUTES = [
  'POST /records/:id/commit',
  'POST /handovers',
  'POST /handovers/:id/:decision',
];
const INPUTS = [{ lotId: 'lot-1', weightKg: 5 }];

let app;

beforeEach(async () => {
  app = await startSyncApp();
});

afterEach(() => app.kill());

/** Makes a sealing request change the server's balances to `balances` and lose its reply. */
const dropSealingReplies = (balances) => {
  const applyWithoutReply = ({ headers }) => {
    const idempotencyKeys = [headers['Idempotency-Key']];
    app.backend.reply('GET /balances', { ...EMPTY_BALANCES, ...balances, idempotencyKeys });
    throw createNetworkError();
  };
  SEALING_ROUTES.forEach((route) => app.backend.reply(route, applyWithoutReply));
};

test.each([
  [
    'seed handover',
    sendHandovers([buildSeedHandover()]),
    { seedBatches: [buildOpenBatch({ availableQty: 1_900_000 })] },
  ],
  [
    'seed cancellation',
    cancelHandover(buildSeedHandover()),
    { seedBatches: [buildOpenBatch({ availableQty: 2_000_000 })] },
  ],
  [
    'seed acceptance',
    acceptHandover(buildSeedHandover(), { receivedQty: 95_000 }),
    { seedBalances: [buildSeedBalance({ availableQty: 95_000 })] },
  ],
  [
    'lot cancellation',
    cancelHandover(buildHandover()),
    { lots: [buildHeldLot({ status: 'received' })] },
  ],
  [
    'stocking',
    commitDraft(buildDraft('farm_cycle', 'cycle-1')),
    { cycles: [buildCycle()], seedBalances: [buildSeedBalance({ availableQty: 40_000 })] },
  ],
  [
    'product lot',
    commitDraft(buildDraft('product_lot', 'product-1', { inputs: INPUTS })),
    { lots: [buildHeldLot({ availableKg: 13.5 })] },
  ],
])('a %s whose reply was lost is counted once', async (description, enqueue, expected) => {
  dropSealingReplies(expected);
  await app.dispatch(enqueue);

  await app.dispatch(refreshSnapshot('balances'));

  expect(app.listUnsentOperations()).toMatchObject([{ status: 'waiting' }]);
  expect(app.select(selectBalances)).toMatchObject(expected);
});
