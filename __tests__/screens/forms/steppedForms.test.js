import { act, fireEvent, screen } from '@testing-library/react-native';

import { advanceTime } from '../../support/clock';
import { fillField, pressButton } from '../../support/interactions';
import {
  commitSteppedForm,
  continueToReview,
  fillSeedBatch,
  listSentRecords,
  listStoredDrafts,
  renderRecordForm,
} from '../../support/renderForm';
import { buildPond, buildSeedBalance } from '../../support/stockFactories';

describe('seed batch', () => {
  test('the review shows the values as they will be sealed', async () => {
    await renderRecordForm('seed_batch');

    await fillSeedBatch();
    await continueToReview();

    expect(screen.getByText('NC-PL15-0412')).toBeOnTheScreen();
    expect(screen.getByText('8 Jan 2027')).toBeOnTheScreen();
    expect(screen.getByText('2,000,000')).toBeOnTheScreen();
  });

  test('Back returns to the previous step with the typed text', async () => {
    await renderRecordForm('seed_batch');
    await fillSeedBatch();
    await pressButton('Continue');

    await pressButton('Back');

    expect(screen.getByLabelText('Quantity')).toHaveDisplayValue('2.000.000');
  });

  test('a double tap on Commit seals one event', async () => {
    const { backend } = await renderRecordForm('seed_batch');
    await fillSeedBatch();
    await continueToReview();
    const commitButton = screen.getByRole('button', { name: 'Commit' });

    await act(async () => {
      fireEvent.press(commitButton);
      fireEvent.press(commitButton);
    });
    await advanceTime(1000);

    expect(backend.events).toHaveLength(1);
  });
});

describe('stocking', () => {
  test('preselects the only pond and the only seed batch', async () => {
    const stock = { ponds: [buildPond()], seedBalances: [buildSeedBalance()] };
    const { backend } = await renderRecordForm('farm_cycle', { stock });

    await fillField('Quantity stocked', '60.000');
    await commitSteppedForm();

    expect(listSentRecords(backend)).toMatchObject([
      { pondId: 'pond-1', seedBatchId: 'batch-1', stockedQty: 60_000, stockedOn: '2027-01-08' },
    ]);
  });
});

describe('facility status', () => {
  test('a pending facility keeps the draft and cannot commit it', async () => {
    const { backend, device } = await renderRecordForm('seed_batch', {
      facility: { status: 'pending' },
    });

    await fillSeedBatch();
    await commitSteppedForm();

    expect(screen.getByText('Facility not yet approved')).toBeOnTheScreen();
    expect(await listStoredDrafts(device)).toMatchObject([{ isListed: true }]);
    expect(listSentRecords(backend)).toEqual([]);
  });

  test('a suspended facility gets no form', async () => {
    await renderRecordForm('seed_batch', { facility: { status: 'suspended' } });

    expect(screen.getByText('This facility is suspended')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Batch code')).toBeNull();
  });
});

describe('a form with nothing to pick from', () => {
  test.each([
    ['farm_cycle', 'Add a pond first', {}],
    ['farm_cycle', 'No seed to stock', { ponds: [buildPond()] }],
    ['harvest_lot', 'Add a pond first', {}],
    ['harvest_lot', 'No seed to stock', { ponds: [buildPond()] }],
    [
      'harvest_lot',
      'No pond is stocked yet',
      { ponds: [buildPond()], seedBalances: [buildSeedBalance()] },
    ],
    ['trip', 'No shrimp in stock', {}],
  ])('%s says "%s"', async (kind, title, stock) => {
    await renderRecordForm(kind, { stock });

    expect(screen.getByText(title)).toBeOnTheScreen();
  });

  test('tells a pending facility that it cannot receive yet', async () => {
    await renderRecordForm('trip', { stock: {}, facility: { status: 'pending' } });

    expect(screen.getByText('Facility not yet approved')).toBeOnTheScreen();
  });

  test('leads to the inbox when lots are missing', async () => {
    const { navigations } = await renderRecordForm('product_lot');

    await pressButton('Open inbox');

    expect(navigations).toEqual([{ name: 'HandoverInbox', params: {} }]);
  });
});
