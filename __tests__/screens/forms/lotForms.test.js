import { screen } from '@testing-library/react-native';

import { fillField, pickDate, pressButton, pressControl } from '../../support/interactions';
import { commitSteppedForm, listSentRecords, renderRecordForm } from '../../support/renderForm';
import { buildReceivedLot, buildReceivedLots } from '../../support/stockFactories';

const selectAllLots = async (fieldLabel) => {
  await pressButton(fieldLabel);
  await pressControl('checkbox', /Select all/);
  await pressButton('Done');
};

describe('buyer lot', () => {
  test('"Select all" merges 25 lots without typing a weight', async () => {
    const lots = buildReceivedLots(25, { availableKg: 18.1 });
    const { backend } = await renderRecordForm('buyer_lot', { stock: { lots } });

    await selectAllLots('Lots to use');
    await commitSteppedForm();

    const [{ inputs, weightKg }] = listSentRecords(backend);
    expect(inputs).toHaveLength(25);
    expect(weightKg).toBe(452.5);
  });

  test('"Select all" takes one species', async () => {
    const lots = [...buildReceivedLots(2), buildReceivedLot({ id: 'lot-3', species: 'whiteleg' })];
    await renderRecordForm('buyer_lot', { stock: { lots } });

    await selectAllLots('Lots to use');

    expect(screen.getByText('Total used 1,000 kg')).toBeOnTheScreen();
  });

  test('a smaller weight splits one lot', async () => {
    const { backend } = await renderRecordForm('buyer_lot', {
      stock: { lots: buildReceivedLots(2) },
      params: { initialValues: { lotId: 'lot-2' } },
    });

    await fillField('From RG-2', '200');
    await commitSteppedForm();

    expect(listSentRecords(backend)).toMatchObject([
      { inputs: [{ lotId: 'lot-2', weightKg: 200 }], weightKg: 200 },
    ]);
  });

  test('a typed weight stays when an input changes, and the loss is shown', async () => {
    await renderRecordForm('buyer_lot', { stock: { lots: buildReceivedLots(1) } });

    await fillField('Weight', '480');
    await fillField('From RG-1', '490');

    expect(screen.getByLabelText('Weight')).toHaveDisplayValue('480');
    expect(screen.getByText('Loss 10 kg')).toBeOnTheScreen();
  });

  test('a weight above the balance is refused under its lot', async () => {
    await renderRecordForm('buyer_lot', { stock: { lots: buildReceivedLots(1) } });

    await fillField('From RG-1', '600');
    await pressButton('Continue');

    expect(screen.getByHintText('Only 500 kg available')).toHaveDisplayValue('600');
  });
});

describe('trip', () => {
  test('seals one trip for each selected lot', async () => {
    const { backend } = await renderRecordForm('trip', { stock: { lots: buildReceivedLots(3) } });

    await selectAllLots('Lots on this trip');
    await fillField('Vehicle plate', '69c-123.45');
    await commitSteppedForm();

    expect(await screen.findByText('3 of 3 trips sealed, one for each lot.')).toBeOnTheScreen();
    expect(backend.events.map(({ data }) => data.lotId)).toEqual(['lot-1', 'lot-2', 'lot-3']);
  });

  test('the sign control makes the temperature negative', async () => {
    const { backend } = await renderRecordForm('trip', { stock: { lots: buildReceivedLots(1) } });
    await fillField('Vehicle plate', '69C-123.45');

    await fillField('Temperature', '18');
    await pressButton('Switch between plus and minus');
    await commitSteppedForm();

    expect(listSentRecords(backend)).toMatchObject([{ tempC: -18 }]);
  });

  test('a departure at 06:00 on the day of the harvest is accepted at 05:30', async () => {
    const lots = buildReceivedLots(1, { earliestDepartOn: '2027-01-08' });
    const { backend } = await renderRecordForm('trip', { stock: { lots } });
    await fillField('Vehicle plate', '69C-123.45');

    await pickDate('Departure', '2027-01-08T06:00:00+07:00');
    await commitSteppedForm();

    expect(listSentRecords(backend)).toMatchObject([{ departAt: '2027-01-07T23:00:00.000Z' }]);
  });
});

describe('product lot', () => {
  const stock = { lots: buildReceivedLots(2, { availableKg: 250 }) };

  test('shows the running total and the yield', async () => {
    await renderRecordForm('product_lot', { stock });

    await selectAllLots('Lots to use');
    await fillField('Net weight', '420');

    expect(screen.getByText('Total used 500 kg')).toBeOnTheScreen();
    expect(screen.getByText('Yield 84%')).toBeOnTheScreen();
  });

  test('the net weight shows the total of the selected lots as its maximum', async () => {
    await renderRecordForm('product_lot', { stock });

    await selectAllLots('Lots to use');

    expect(screen.getByText('At most 500 kg')).toBeOnTheScreen();
  });

  test('a shelf life sets the expiry date from the packing date', async () => {
    await renderRecordForm('product_lot', { stock });
    await pickDate('Packed on', '2027-01-07T12:00:00+07:00');

    await pressButton('Expires on');
    await pressControl('radio', '18 months');

    expect(screen.getByText('7 Jul 2028')).toBeOnTheScreen();
  });

  test('adding a lot clears the error of a net weight above the total', async () => {
    await renderRecordForm('product_lot', { stock, params: { initialValues: { lotId: 'lot-1' } } });
    await fillField('Net weight', '420');
    await pressButton('Continue');
    expect(screen.getByText('Cannot be more than the lots used (250 kg)')).toBeOnTheScreen();

    await selectAllLots('Lots to use');

    expect(screen.queryByText(/Cannot be more than/)).toBeNull();
  });
});
