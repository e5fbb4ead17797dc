import TextField from '../../../src/components/inputs/textField';
import { advanceTime } from '../../support/clock';
import { fillField } from '../../support/interactions';
import { renderRecordForm } from '../../support/renderForm';
import { buildCycle, buildReceivedLots } from '../../support/stockFactories';

jest.mock('../../../src/components/inputs/textField', () =>
  jest.fn(jest.requireActual('../../../src/components/inputs/textField').default),
);

test.each([
  ['pond_log', ['Salinity']],
  ['seed_batch', ['Batch code']],
  ['product_lot', ['Net weight']],
  // The hint of the net weight shows the total of the inputs.
  ['product_lot', ['From RG-1', 'Net weight']],
])('a keystroke in the %s form and its autosave re-render only %j', async (kind, labels) => {
  await renderRecordForm(kind, { stock: { cycles: [buildCycle()], lots: buildReceivedLots(1) } });
  TextField.mockClear();

  await fillField(labels[0], '2');
  await advanceTime(1000);

  const renderedLabels = new Set(TextField.mock.calls.map(([props]) => props.label));
  expect([...renderedLabels]).toEqual(labels);
});
