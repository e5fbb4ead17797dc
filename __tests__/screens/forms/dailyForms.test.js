import { screen } from '@testing-library/react-native';

import { advanceTime } from '../../support/clock';
import { fillField, pickDate, pressButton, pressControl } from '../../support/interactions';
import { killApp } from '../../support/previousLaunch';
import { commitSinglePageForm, listSentRecords, renderRecordForm } from '../../support/renderForm';
import { buildCycle } from '../../support/stockFactories';

const stock = {
  cycles: [
    buildCycle(),
    buildCycle({
      id: 'cycle-2',
      pondId: 'pond-2',
      pondName: 'West pond',
      stockedOn: '2026-07-01',
    }),
    buildCycle({
      id: 'cycle-3',
      pondId: 'pond-2',
      pondName: 'West pond',
      stockedOn: '2026-05-01',
    }),
  ],
};

describe('pond log', () => {
  test('is sent with the date in Vietnam, the default pond and the typed numbers', async () => {
    const { backend } = await renderRecordForm('pond_log', { stock });

    await fillField('Salinity', '2,5');
    await fillField('Water level', '80');
    await fillField('Mortality estimate', '0');
    await commitSinglePageForm();

    expect(listSentRecords(backend)).toMatchObject([
      {
        kind: 'pond_log',
        cycleId: 'cycle-1',
        date: '2027-01-08',
        salinityPpt: 2.5,
        waterLevelCm: 80,
        mortalityPct: 0,
      },
    ]);
  });

  test('marks each blank or invalid field instead of asking to confirm', async () => {
    await renderRecordForm('pond_log', { stock });

    await fillField('Salinity', '46');
    await pressButton('Commit');

    expect(screen.getByText('Cannot be above 45 ppt')).toBeOnTheScreen();
    expect(screen.getAllByText('Fill in this field')).toHaveLength(2);
    expect(screen.queryByText('Check before sealing')).toBeNull();
  });

  test('clears an error as soon as the value is valid', async () => {
    await renderRecordForm('pond_log', { stock });
    await fillField('Salinity', '46');
    await pressButton('Commit');

    await fillField('Salinity', '4');

    expect(screen.getByText('0 to 45 ppt')).toBeOnTheScreen();
  });

  test('refuses a date before the stocking when it is picked', async () => {
    await renderRecordForm('pond_log', { stock });

    await pickDate('Date', '2026-08-09T12:00:00+07:00');

    expect(screen.getByText('Cannot be before the stocking (10 Aug 2026)')).toBeOnTheScreen();
  });

  test('starts at the stocking that it was opened from', async () => {
    await renderRecordForm('pond_log', {
      stock,
      params: { initialValues: { cycleId: 'cycle-3' } },
    });

    expect(screen.getByRole('radio', { name: 'West pond' })).toBeChecked();
    expect(screen.getByText('Stocked 1 May 2026')).toBeOnTheScreen();
  });
});

describe('harvest', () => {
  test.each([
    ['1250 kg', 1250],
    ['1 kg 250 g', 1.25],
  ])('asks what 1.250 means and sends %s', async (answer, weightKg) => {
    const { backend } = await renderRecordForm('harvest_lot', { stock });

    await fillField('Weight', '1.250');
    await pressButton(answer);
    await commitSinglePageForm();

    expect(listSentRecords(backend)).toMatchObject([{ weightKg }]);
  });

  test('the confirmation shows a weight that was edited after the first review', async () => {
    await renderRecordForm('harvest_lot', { stock });
    await fillField('Weight', '185');
    await pressButton('Commit');
    await pressButton('Edit');

    await fillField('Weight', '18,5');
    await pressButton('Commit');

    expect(screen.getByText('18.5 kg')).toBeOnTheScreen();
  });

  test('takes the stockings of the chosen pond', async () => {
    const { backend } = await renderRecordForm('harvest_lot', { stock });

    await pressControl('radio', 'West pond');
    await fillField('Weight', '18,5');
    await commitSinglePageForm();

    expect(listSentRecords(backend)).toMatchObject([{ sourceCycleIds: ['cycle-2', 'cycle-3'] }]);
  });

  test('leaves out a stocking that the farmer deselects', async () => {
    const { backend } = await renderRecordForm('harvest_lot', { stock });
    await pressControl('radio', 'West pond');

    await pressButton('Change');
    await pressControl('checkbox', /1 May 2026/);
    await pressButton('Done');
    await fillField('Weight', '18,5');
    await commitSinglePageForm();

    expect(listSentRecords(backend)).toMatchObject([{ sourceCycleIds: ['cycle-2'] }]);
  });

  test('prefills the next form with its pond', async () => {
    const app = await renderRecordForm('harvest_lot', { stock });
    await pressControl('radio', 'West pond');
    await fillField('Weight', '18,5');
    await commitSinglePageForm();
    await advanceTime(1000);

    await renderRecordForm('pond_log', await killApp(app));

    expect(screen.getByRole('radio', { name: 'West pond' })).toBeChecked();
  });
});
