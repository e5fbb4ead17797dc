import { act, screen } from '@testing-library/react-native';

import { formatHash } from '../../../src/utils/text';
import { fillField, pressButton, pressControl } from '../../support/interactions';
import { killApp } from '../../support/previousLaunch';
import {
  commitSinglePageForm,
  commitSteppedForm,
  fillSeedBatch,
  renderRecordForm,
} from '../../support/renderForm';
import { buildCycle, buildPond, buildSeedBalance } from '../../support/stockFactories';

const stock = {
  ponds: [buildPond()],
  cycles: [buildCycle()],
  seedBalances: [buildSeedBalance()],
};

const commitHarvestOffline = async () => {
  const app = await renderRecordForm('harvest_lot', { stock });
  app.backend.setOnline(false);
  await act(async () => app.device.controls.setOnline(false));
  await fillField('Weight', '500');
  await commitSinglePageForm();
  return { ...app, recordId: app.navigation.getCurrentRoute().params.recordId };
};

const commitRefusedStocking = async () => {
  const app = await renderRecordForm('farm_cycle', { stock });
  const params = { available: 40_000 };
  app.backend.refuse('PUT /records/:id', 422, 'exceeds_available', {
    params,
    fieldErrors: [{ field: 'stockedQty', code: 'exceeds_available', params }],
  });
  await fillField('Quantity stocked', '60.000');
  await commitSteppedForm();
  return app;
};

test('a sealed record shows its hash', async () => {
  const { backend } = await renderRecordForm('seed_batch');

  await fillSeedBatch();
  await commitSteppedForm();

  expect(screen.getByRole('heading', { name: 'Sealed' })).toBeOnTheScreen();
  expect(screen.getByText(formatHash(backend.events[0].hash))).toBeOnTheScreen();
});

test('a batch that failed its test is not offered for handover', async () => {
  await renderRecordForm('seed_batch');
  await fillSeedBatch();
  await pressControl('radio', 'Failed');

  await commitSteppedForm();

  expect(screen.getByRole('heading', { name: 'Sealed' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Hand over' })).toBeNull();
});

describe('a harvest committed offline', () => {
  test('turns from "Waiting to seal" into "Sealed" when the signal returns', async () => {
    const { backend, device } = await commitHarvestOffline();
    expect(screen.getByRole('heading', { name: 'Waiting to seal' })).toBeOnTheScreen();

    backend.setOnline(true);
    await act(async () => device.controls.setOnline(true));

    expect(await screen.findByRole('heading', { name: 'Sealed' })).toBeOnTheScreen();
  });

  test('can be handed over at once', async () => {
    const { navigations, recordId } = await commitHarvestOffline();

    await pressButton('Hand over');

    expect(navigations).toEqual([
      { name: 'HandoverForm', params: { subjectType: 'lot', subjectId: recordId } },
    ]);
  });

  test('opens read-only instead of in the form after a restart', async () => {
    const { recordId, ...app } = await commitHarvestOffline();

    const { navigations } = await renderRecordForm('harvest_lot', {
      ...(await killApp(app)),
      params: { recordId },
    });

    expect(screen.queryByLabelText('Weight')).toBeNull();
    expect(navigations).toEqual([{ name: 'RecordDetail', params: { recordId } }]);
  });
});

describe('a refused commit', () => {
  test('shows the reason on the receipt', async () => {
    await commitRefusedStocking();

    expect(screen.getByRole('heading', { name: 'Not sealed' })).toBeOnTheScreen();
    expect(screen.getByText(/40,000/)).toBeOnTheScreen();
  });

  test('reopens with the reason at its field', async () => {
    await commitRefusedStocking();

    await pressButton('Open draft');

    expect(await screen.findByHintText(/40,000/)).toHaveDisplayValue('60.000');
  });
});
