import { screen } from '@testing-library/react-native';

import { buildPage } from '../../../dev/fakes/backend';
import { HATCHERY, PLANT } from '../../support/facilityFactories';
import { fillField, pressButton, pressControl } from '../../support/interactions';
import { buildRecall } from '../../support/oversightFactories';
import { buildDetail, buildRow } from '../../support/recordFactories';
import { renderOversightRoute } from '../../support/renderOversight';
import { listRequestBodies } from '../../support/requests';

const TOTALS = {
  cycleCount: 1,
  lotCount: 2,
  productCount: 1,
  releasedProductCount: 1,
  facilityCount: 3,
  stockKg: 300,
  dispatchedKg: 120,
};

const DISPATCH = {
  id: 'dispatch-1',
  buyerName: 'Test Importer',
  dispatchedOn: '2026-12-16',
  weightKg: 120,
  documentNumber: 'INV-88',
};

const PRODUCT = buildRow('product_lot', {
  id: 'product-1',
  code: 'K7M2Q9XW4A',
  status: 'released',
  holder: PLANT,
  availableQty: 300,
  dispatches: [DISPATCH],
});

describe('forward trace', () => {
  const renderTrace = ({
    record = buildDetail('seed_batch', { actions: ['recall'] }),
    items = [PRODUCT],
    facility,
  } = {}) =>
    renderOversightRoute('ForwardTrace', {
      facility,
      params: { recordId: 'record-1' },
      replies: {
        'GET /records/:id': record,
        'GET /records/:id/descendants': { ...buildPage(items), totals: TOTALS },
        'GET /records/:id/recall-preview': { ...TOTALS, stockKg: 345 },
        'POST /recalls': buildRecall(),
      },
    });

  test.each(['At Đất Mũi Seafood Plant', '420 kg', /300 kg in stock/, 'Test Importer'])(
    'a product shows "%s"',
    async (text) => {
      await renderTrace();

      expect(await screen.findByText(text)).toBeOnTheScreen();
    },
  );

  test('a record without descendants shows an empty state', async () => {
    await renderTrace({ items: [] });

    expect(await screen.findByText('Nothing made from it yet')).toBeOnTheScreen();
  });

  test('a product lot lists its own dispatches', async () => {
    const record = buildDetail('product_lot', { availableQty: 300, dispatches: [DISPATCH] });
    await renderTrace({ record, items: [], facility: PLANT });

    expect(await screen.findByText('16 Dec 2026 · INV-88')).toBeOnTheScreen();
  });

  test('Recall is absent unless the server offers it', async () => {
    await renderTrace({ record: buildDetail('seed_batch'), facility: HATCHERY });

    await screen.findByText('Frozen black tiger');

    expect(screen.queryByRole('button', { name: 'Recall' })).toBeNull();
  });

  test('a recall is sent with its public reason after the preview', async () => {
    const { backend } = await renderTrace();
    await pressButton('Recall');
    await screen.findByText('345 kg');

    await fillField('Public reason', 'White spot virus');
    await pressButton('Recall and seal');

    expect(listRequestBodies(backend, 'POST /recalls')).toEqual([
      { recordId: 'record-1', reason: 'White spot virus' },
    ]);
  });

  test('a recall cannot be confirmed without its preview', async () => {
    const { backend } = await renderTrace();
    backend.refuse('GET /records/:id/recall-preview', 503, 'database_unavailable');

    await pressButton('Recall');

    expect(await screen.findByText('Could not load what it reaches.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Recall and seal' })).toBeDisabled();
  });
});

describe('recall list', () => {
  const renderRecalls = (recalls, facility) =>
    renderOversightRoute('RecallList', {
      facility,
      replies: {
        'GET /recalls': ({ query }) =>
          buildPage(recalls.filter(({ status }) => status === query.status)),
        'POST /recalls/:id/lift': {},
      },
    });

  test('an inspector lifts a recall with a reason', async () => {
    const { backend } = await renderRecalls([buildRecall()]);

    await pressButton('Lift recall');
    await fillField('Reason', 'The retest passed');
    await pressButton('Lift and seal');

    expect(backend.getRequests('POST /recalls/:id/lift')).toMatchObject([
      { params: { id: 'recall-1' }, body: { reason: 'The retest passed' } },
    ]);
  });

  test('a plant cannot lift a recall', async () => {
    await renderRecalls([buildRecall()], PLANT);

    await screen.findByText('White spot virus in the seed');

    expect(screen.queryByRole('button', { name: 'Lift recall' })).toBeNull();
  });

  test('a recall opens the forward trace of its record', async () => {
    const { navigations } = await renderRecalls([buildRecall()], PLANT);

    await pressButton('Affected lots');

    expect(navigations).toEqual([{ name: 'ForwardTrace', params: { recordId: 'record-1' } }]);
  });

  test('a lifted recall shows the reason for lifting', async () => {
    await renderRecalls([
      buildRecall({
        status: 'lifted',
        liftedAt: '2026-12-22T02:00:00.000Z',
        liftReason: 'The retest passed',
      }),
    ]);
    await screen.findByText('No active recalls');

    await pressControl('radio', 'Lifted');

    expect(await screen.findByText('The retest passed')).toBeOnTheScreen();
  });
});
