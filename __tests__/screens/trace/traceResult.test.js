import { act, fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { createFakeBackend, createNetworkError, createRefusal } from '../../../dev/fakes/backend';
import TraceResult from '../../../src/screens/trace/traceResult';
import { layOutMap } from '../../support/interactions';
import { renderScreen } from '../../support/renderScreen';
import { buildFailure, buildTrace, TRACE_CODE } from '../../support/traceFactories';

const RECALL = {
  reason: 'Residue above the limit',
  recalledAt: '2027-01-09T03:00:00Z',
  recalledBy: 'agency',
};

const renderResult = (reply) => {
  const backend = createFakeBackend();
  backend.reply('GET /trace/:code', reply);
  return renderScreen(TraceResult, { params: { code: TRACE_CODE }, backend });
};

test('Verified states the number of unchanged records', async () => {
  await renderResult(buildTrace());

  expect(await screen.findByText('214 records unchanged since sealing')).toBeOnTheScreen();
});

test('the badge opens a sheet with the limits of Verified', async () => {
  await renderResult(buildTrace());

  fireEvent.press(await screen.findByText('Verified'));

  expect(screen.getByText('Not a safety or organic test')).toBeOnTheScreen();
});

test('Mismatch names the record, facility, event and both values', async () => {
  await renderResult(buildTrace({ failures: [buildFailure()] }));

  expect(await screen.findByText('Harvest RG-270107-1')).toBeOnTheScreen();
  expect(screen.getByText('Rạch Gốc Farm · Event 48,112')).toBeOnTheScreen();
  expect(screen.getByText('18.5 kg')).toBeOnTheScreen();
  expect(screen.getByText('185 kg')).toBeOnTheScreen();
});

test('a deleted event is listed although it has no stage', async () => {
  const failure = { reason: 'event_missing', stage: null, eventSeq: 7, differences: [] };
  await renderResult(buildTrace({ failures: [failure] }));

  expect(await screen.findByText('This sealed event was deleted.')).toBeOnTheScreen();
});

test('Mismatch shows no certificate', async () => {
  await renderResult(buildTrace({ failures: [buildFailure()], certificateSchemes: ['Naturland'] }));

  await screen.findByText('Mismatch');
  expect(screen.queryByText('Naturland')).toBeNull();
});

test.each([
  ['Verified', []],
  ['Mismatch', [buildFailure()]],
])('the recall reason is above the %s badge', async (badge, failures) => {
  await renderResult(buildTrace({ recall: RECALL, failures }));

  const texts = await screen.findAllByText(/^(Residue above the limit|Verified|Mismatch)$/);

  expect(texts.map(({ props }) => props.children)).toEqual(['Residue above the limit', badge]);
});

test.each([
  ['an expired product', { product: { isExpired: true } }, /use-by date was 8 Jan 2029/],
  ['a failed seed test', { stages: { hatchery: { testResult: 'fail' } } }, /Seed test failed/],
  ['a lot without a trip', { stages: { transport: { tripCount: 0 } } }, 'No trip recorded'],
  ['a certificate scheme', { certificateSchemes: ['Naturland'] }, /Every farm held/],
  ['mangrove cover', { mangroveCover: { minPct: 50, maxPct: 70, averagePct: 61.6 } }, '62%'],
])('%s is shown beside Verified', async (_description, overrides, expectedText) => {
  await renderResult(buildTrace(overrides));

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  expect(screen.getByText('Verified')).toBeOnTheScreen();
});

test('an unknown code shows that no product was found', async () => {
  await renderResult(() => Promise.reject(createRefusal(404, 'product_not_found')));

  expect(await screen.findByText('No product found for this code')).toBeOnTheScreen();
});

test('a retry after a connection error shows the trace', async () => {
  const { backend } = await renderResult(() => Promise.reject(createNetworkError()));
  await screen.findByText('No connection – try again');
  backend.reply('GET /trace/:code', buildTrace());

  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(await screen.findByText('Verified')).toBeOnTheScreen();
});

test('a failed refresh removes the earlier badge', async () => {
  const { backend } = await renderResult(buildTrace());
  await screen.findByText('Verified');
  backend.setOnline(false);

  await act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());

  expect(await screen.findByText('No connection – try again')).toBeOnTheScreen();
  expect(screen.queryByText('Verified')).toBeNull();
});

test('Share sends the public link', async () => {
  const { device } = await renderResult(buildTrace());

  fireEvent.press(await screen.findByRole('button', { name: 'Share' }));

  expect(device.controls.sharedItems).toMatchObject([
    { message: expect.stringContaining('https://goctom.test/t/K7M2Q9XW4A') },
  ]);
});

test('a stage opens its detail', async () => {
  const { navigations } = await renderResult(buildTrace());

  fireEvent.press(await screen.findByText('Farmed'));

  expect(navigations).toMatchObject([
    { name: 'TraceStage', params: { code: 'K7M2Q9XW4A', stage: 'farm' } },
  ]);
});

test('a site on the map opens Facility detail', async () => {
  const { navigations } = await renderResult(buildTrace());
  await layOutMap();

  fireEvent.press(screen.getByRole('button', { name: 'Đất Mũi Plant' }));

  expect(navigations).toEqual([{ name: 'FacilityDetail', params: { facilityId: 'plant-1' } }]);
});
