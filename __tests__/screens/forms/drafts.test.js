import { screen } from '@testing-library/react-native';

import { createFakeBackend } from '../../../dev/fakes/backend';
import { advanceTime } from '../../support/clock';
import { fillField, pressButton } from '../../support/interactions';
import { killApp } from '../../support/previousLaunch';
import { commitSinglePageForm, listStoredDrafts, renderRecordForm } from '../../support/renderForm';
import { buildCycle, buildPond, buildSeedBalance } from '../../support/stockFactories';

const stock = {
  ponds: [buildPond()],
  cycles: [buildCycle()],
  seedBalances: [buildSeedBalance()],
};

const typeAndWait = async (label, text) => {
  await fillField(label, text);
  await advanceTime(1000);
};

const failWrites = ({ storage }) =>
  jest.spyOn(storage, 'setMany').mockRejectedValue(new Error('The disk is full'));

test('opening a form saves no draft', async () => {
  const { device } = await renderRecordForm('pond_log', { stock });

  await advanceTime(1000);

  expect(await listStoredDrafts(device)).toEqual([]);
});

test('the form offers the typed values again after the app is killed', async () => {
  const app = await renderRecordForm('pond_log', { stock });
  await fillField('Salinity', '22');
  await typeAndWait('Feed source note', 'nước đục');

  await renderRecordForm('pond_log', await killApp(app));

  expect(screen.getByLabelText('Salinity')).toHaveDisplayValue('22');
  expect(screen.getByLabelText('Feed source note')).toHaveDisplayValue('nước đục');
});

test('a draft from the day before is not resumed with its old date', async () => {
  const app = await renderRecordForm('pond_log', { stock });
  await typeAndWait('Salinity', '22');
  const restartOptions = await killApp(app);
  jest.setSystemTime(new Date('2027-01-09T05:30:00+07:00'));

  await renderRecordForm('pond_log', restartOptions);

  expect(screen.getByLabelText('Salinity')).toHaveDisplayValue('');
});

test('invalid input from a week ago is resumed without its old date', async () => {
  const app = await renderRecordForm('pond_log', { stock });
  await typeAndWait('Salinity', '220');
  const restartOptions = await killApp(app);
  jest.setSystemTime(new Date('2027-01-15T05:30:00+07:00'));

  await renderRecordForm('pond_log', restartOptions);

  expect(screen.getByLabelText('Salinity')).toHaveDisplayValue('220');
  expect(screen.getByText('Choose a date')).toBeOnTheScreen();
});

test('"Start a new one" opens a blank form and keeps the resumed draft', async () => {
  const app = await renderRecordForm('pond_log', { stock });
  await typeAndWait('Salinity', '22');
  const { device } = await renderRecordForm('pond_log', await killApp(app));

  await pressButton('Start a new one');

  expect(screen.getByLabelText('Salinity')).toHaveDisplayValue('');
  expect(await listStoredDrafts(device)).toMatchObject([{ fields: { salinityPpt: 22 } }]);
});

test('a kept draft is not resumed by the next new form', async () => {
  const app = await renderRecordForm('pond_log', { stock });
  await fillField('Salinity', '22');
  await pressButton('Keep as draft');

  await renderRecordForm('pond_log', await killApp(app));

  expect(screen.getByLabelText('Salinity')).toHaveDisplayValue('');
});

test('leaving the form saves the last keystroke', async () => {
  const { device } = await renderRecordForm('pond_log', { stock });
  await fillField('Salinity', '22');

  await pressButton('Back');

  expect(await listStoredDrafts(device)).toMatchObject([{ values: { salinityPpt: '22' } }]);
});

describe('"Draft saved"', () => {
  test('appears after the write', async () => {
    await renderRecordForm('pond_log', { stock });

    await typeAndWait('Salinity', '22');

    expect(screen.getByText('Draft saved')).toBeOnTheScreen();
  });

  test('does not appear while the write is in progress', async () => {
    const { device } = await renderRecordForm('pond_log', { stock });
    await typeAndWait('Salinity', '2');
    jest.spyOn(device.storage, 'setMany').mockReturnValue(new Promise(() => {}));

    await typeAndWait('Salinity', '22');

    expect(screen.queryByText('Draft saved')).toBeNull();
  });

  test('is "Not saved" after a failed write', async () => {
    const { device } = await renderRecordForm('pond_log', { stock });
    failWrites(device);

    await typeAndWait('Salinity', '22');

    expect(screen.getByText('Not saved')).toBeOnTheScreen();
  });
});

test('Back does not close a form whose input could not be saved', async () => {
  const { device, navigation } = await renderRecordForm('pond_log', { stock });
  failWrites(device);
  await typeAndWait('Salinity', '22');

  await pressButton('Back');

  expect(navigation.getCurrentRoute().name).toBe('RecordForm');
});

test('a commit that cannot be stored shows the error and sends nothing', async () => {
  const { backend, device, navigation } = await renderRecordForm('harvest_lot', { stock });
  await fillField('Weight', '18,5');
  failWrites(device);

  await commitSinglePageForm();

  expect(screen.getAllByText(/Could not save on this phone/)[0]).toBeOnTheScreen();
  expect(navigation.getCurrentRoute().name).toBe('RecordForm');
  expect(backend.events).toEqual([]);
});

test('a draft that only the server has opens with its values', async () => {
  const backend = createFakeBackend();
  backend.reply('GET /records/:id', {
    id: 'record-1',
    kind: 'harvest_lot',
    status: 'draft',
    sourceCycleIds: ['cycle-1'],
    harvestedOn: '2027-01-07',
    weightKg: 12.345,
    photos: [],
  });

  await renderRecordForm('harvest_lot', { stock, backend, params: { recordId: 'record-1' } });

  expect(screen.getByLabelText('Weight')).toHaveDisplayValue('12.345');
  expect(screen.queryByText('Which do you mean?')).toBeNull();
});

describe('a stocking above the seed balance', () => {
  test('is no listed draft, although a valid part of it was', async () => {
    const { device } = await renderRecordForm('farm_cycle', { stock });
    await typeAndWait('Quantity stocked', '12000');

    await typeAndWait('Quantity stocked', '120000');

    expect(await listStoredDrafts(device)).toMatchObject([{ isListed: false }]);
    expect(screen.queryByText('Draft saved')).toBeNull();
  });

  test('cannot be kept as a draft', async () => {
    const { navigation } = await renderRecordForm('farm_cycle', { stock });
    await fillField('Quantity stocked', '120.000');

    await pressButton('Keep as draft');

    expect(screen.getByText('Only 100,000 post-larvae available')).toBeOnTheScreen();
    expect(navigation.getCurrentRoute().name).toBe('RecordForm');
  });

  test('is still in the form after the app is killed', async () => {
    const app = await renderRecordForm('farm_cycle', { stock });
    await typeAndWait('Quantity stocked', '120.000');

    await renderRecordForm('farm_cycle', await killApp(app));

    expect(screen.getByLabelText('Quantity stocked')).toHaveDisplayValue('120.000');
  });
});
