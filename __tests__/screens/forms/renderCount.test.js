import TextField from '../../../src/components/inputs/textField';
import { fillField } from '../../support/interactions';
import { advanceTime, renderRecordForm, setUpFakeClock } from '../../support/renderForm';
import { createCycle, createHeldLots } from '../../support/stockFactories';

jest.mock('../../../src/components/inputs/textField', () =>
  jest.fn(jest.requireActual('../../../src/components/inputs/textField').default),
);

setUpFakeClock();

test.each([
  ['pond_log', 'Salinity'],
  ['seed_batch', 'Batch code'],
  ['product_lot', 'Net weight'],
  ['product_lot', 'From RG-1'],
])('a keystroke in the %s form and its autosave re-render only %s', async (kind, label) => {
  await renderRecordForm(kind, { stock: { cycles: [createCycle()], lots: createHeldLots(1) } });
  TextField.mockClear();

  await fillField(label, '2');
  await advanceTime(1000);

  const renderedLabels = new Set(TextField.mock.calls.map(([props]) => props.label));
  expect([...renderedLabels]).toEqual([label]);
});
