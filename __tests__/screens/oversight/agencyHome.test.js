import { act, screen } from '@testing-library/react-native';

import { buildPage, EMPTY_HOME } from '../../../dev/fakes/backend';
import { AGENCY, FARM, HATCHERY } from '../../support/facilityFactories';
import { pressButton } from '../../support/interactions';
import { buildAuditRun, LEDGER_HEAD } from '../../support/oversightFactories';
import { renderApp } from '../../support/renderApp';
import { createOversightBackend } from '../../support/renderOversight';

const renderHome = (replies, agencyFields) =>
  renderApp({
    backend: createOversightBackend(replies),
    account: { facility: { ...AGENCY, ...agencyFields } },
  });

const buildHome = (pendingFacilityCount) => ({
  ...EMPTY_HOME,
  counts: { ...EMPTY_HOME.counts, pendingFacilityCount },
  pendingFacilities: [{ ...FARM, status: 'pending' }],
});

test('a pending agency shares its code for the operator', async () => {
  const { device } = await renderHome({}, { status: 'pending' });

  await pressButton('Share code');

  expect(device.controls.sharedItems[0].message).toBe(
    'Please approve Cà Mau Fisheries Agency on Gốc Tôm. Agency code: AG7K2M9Q',
  );
});

test('a pending agency does not request the audit', async () => {
  const { backend } = await renderHome({}, { status: 'pending' });

  await screen.findByText('Waiting for the operator');

  expect(backend.getRequests('GET /audit/latest')).toEqual([]);
});

test('a suspended agency sees the reason', async () => {
  await renderHome({}, { status: 'suspended', statusReason: 'Merged with another agency' });

  expect(await screen.findByText('Reason: Merged with another agency')).toBeOnTheScreen();
});

test('Home lists the pending facilities', async () => {
  await renderHome({ 'GET /home': buildHome(1) });

  expect(await screen.findByRole('button', { name: /Rạch Gốc Mangrove Farm/ })).toBeOnTheScreen();
});

test('"View all" lists the pending facilities that Home omits', async () => {
  await renderHome({
    'GET /home': buildHome(21),
    'GET /facilities': ({ query }) => buildPage(query.status === 'pending' ? [HATCHERY] : []),
  });

  await pressButton('View all');

  expect(await screen.findByText('Năm Căn Hatchery')).toBeOnTheScreen();
});

test('Home warns of a failed audit', async () => {
  await renderHome({ 'GET /audit/latest': { run: buildAuditRun([], 3) } });

  expect(await screen.findByText('The last ledger audit found 3 problems.')).toBeOnTheScreen();
});

test('Home warns when the server disagrees with the checkpoint after a reconnect', async () => {
  const { backend } = await renderHome({
    'GET /ledger/checkpoint': { status: 'missing', head: { ...LEDGER_HEAD, seq: 90 } },
  });
  await screen.findByText('No facility is waiting for approval.');

  act(() => backend.sendLiveMessage({ type: 'ready' }));

  expect(await screen.findByText(/^The server disagrees/)).toBeOnTheScreen();
});

test('"Find a lot" opens the search over all records', async () => {
  await renderHome();

  await pressButton('Find a lot');

  expect(await screen.findByLabelText('Lot code, product or facility')).toBeOnTheScreen();
});
