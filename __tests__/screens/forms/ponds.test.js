import { screen } from '@testing-library/react-native';

import { advanceTime } from '../../support/clock';
import { fillField, pressButton } from '../../support/interactions';
import { killApp } from '../../support/previousLaunch';
import { listStoredDrafts, renderFormRoute } from '../../support/renderForm';
import { listRequestBodies } from '../../support/requests';
import { buildPond } from '../../support/stockFactories';

const stock = { ponds: [buildPond()] };

const fillPond = async (name) => {
  await fillField('Pond name', name);
  await fillField('Area', '35.000');
  await pressButton(/GPS/);
};

const savePond = async () => {
  await pressButton('Save pond');
  await advanceTime(100);
};

test('a new pond is sent with its area and GPS pin', async () => {
  const { backend } = await renderFormRoute('PondForm');

  await fillPond('West pond');
  await fillField('Mangrove cover', '52,5');
  await savePond();

  expect(listRequestBodies(backend, 'PUT /ponds/:id')).toEqual([
    { name: 'West pond', areaM2: 35_000, mangroveCoverPct: 52.5, lat: 8.6512, lng: 105.0034 },
  ]);
});

test('the area is shown in hectares while it is typed', async () => {
  await renderFormRoute('PondForm');

  await fillField('Area', '35.000');

  expect(screen.getByText('= 3.5 ha')).toBeOnTheScreen();
});

test('an area typed in hectares is not saved as square metres', async () => {
  const { backend } = await renderFormRoute('PondForm');
  await fillPond('West pond');

  await fillField('Area', '5');
  await savePond();

  expect(screen.getByText('Too small for a pond. Enter m², not hectares')).toBeOnTheScreen();
  expect(backend.getRequests('PUT /ponds/:id')).toEqual([]);
});

test('an area typed in hectares converts with one tap', async () => {
  await renderFormRoute('PondForm');
  await fillField('Area', '3,5');

  await pressButton('I mean 3.5 ha (35,000 m²)');

  expect(screen.getByLabelText('Area')).toHaveDisplayValue('35000');
});

test('a pond without a pin is not saved', async () => {
  const { backend } = await renderFormRoute('PondForm');
  await fillField('Pond name', 'West pond');
  await fillField('Area', '35000');

  await savePond();

  expect(screen.getByRole('alert')).toHaveTextContent(/pin/);
  expect(backend.getRequests('PUT /ponds/:id')).toEqual([]);
});

test('the name of another pond is refused', async () => {
  await renderFormRoute('PondForm', {}, { stock });

  await fillPond('east POND');
  await savePond();

  expect(screen.getByText('You already have a pond with this name')).toBeOnTheScreen();
});

test('a pond added offline is listed at once', async () => {
  const { backend } = await renderFormRoute('PondList');
  backend.setOnline(false);

  await pressButton('Add a pond');
  await fillPond('West pond');
  await savePond();

  expect(screen.getByRole('button', { name: /West pond/ })).toHaveTextContent(/3\.5 ha/);
});

test('an edited pond keeps its id and pin', async () => {
  const { backend } = await renderFormRoute('PondList', {}, { stock });

  await pressButton(/East pond/);
  await fillField('Mangrove cover', '60');
  await savePond();

  expect(backend.getRequests('PUT /ponds/:id')).toMatchObject([
    { params: { id: 'pond-1' }, body: { mangroveCoverPct: 60, lat: 8.631, lng: 104.952 } },
  ]);
});

test('the typed name is offered again after the app is killed', async () => {
  const app = await renderFormRoute('PondForm');
  await fillField('Pond name', 'West pond');
  await advanceTime(1000);

  await renderFormRoute('PondForm', {}, await killApp(app));

  expect(screen.getByLabelText('Pond name')).toHaveDisplayValue('West pond');
});

test('"Start again" deletes the restored input', async () => {
  const { device } = await renderFormRoute('PondList', {}, { stock });
  await pressButton(/East pond/);
  await fillField('Pond name', 'Old pond');
  await pressButton('Back');
  await pressButton(/East pond/);

  await pressButton('Start again');
  await advanceTime(1000);

  expect(screen.getByLabelText('Pond name')).toHaveDisplayValue('East pond');
  expect(await listStoredDrafts(device)).toEqual([]);
});

test('the form is blank after a pond was saved', async () => {
  await renderFormRoute('PondList');
  await pressButton('Add a pond');
  await fillPond('West pond');
  await savePond();

  await pressButton('Add a pond');

  expect(screen.getByLabelText('Pond name')).toHaveDisplayValue('');
});

test('a suspended farm can read its ponds but not change them', async () => {
  await renderFormRoute('PondList', {}, { stock, facility: { status: 'suspended' } });

  expect(screen.getByText('East pond')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /East pond|Add a pond/ })).toBeNull();
});
