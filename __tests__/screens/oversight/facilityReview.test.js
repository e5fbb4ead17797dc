import { screen } from '@testing-library/react-native';

import { buildPage } from '../../../dev/fakes/backend';
import { FARM } from '../../support/facilityFactories';
import { fillField, pressButton } from '../../support/interactions';
import { buildFlag } from '../../support/oversightFactories';
import { HASH } from '../../support/recordFactories';
import { renderOversightRoute } from '../../support/renderOversight';
import { listIdempotencyKeys, listRequestBodies } from '../../support/requests';

const renderReview = (facilityFields, replies) =>
  renderOversightRoute('FacilityReview', {
    params: { facilityId: 'farm-1' },
    replies: {
      'GET /facilities/:id': {
        ...FARM,
        addressText: 'Ấp Kinh Ba',
        lat: 8.651234,
        lng: 105.003456,
        createdAt: '2026-06-01T02:00:00.000Z',
        ...facilityFields,
      },
      'GET /facilities/:id/certificates': buildPage([]),
      'GET /flags': buildPage([]),
      'GET /inspections': buildPage([]),
      'POST /inspections': {},
      ...replies,
    },
  });

const approveFacility = async () => {
  await pressButton('Approve');
  await pressButton('Approve and seal');
};

test('the review shows the exact pin', async () => {
  await renderReview();

  expect(await screen.findByText('8.651234, 105.003456')).toBeOnTheScreen();
});

test('an approval needs no note', async () => {
  const { backend } = await renderReview({ status: 'pending' });

  await approveFacility();

  expect(listRequestBodies(backend, 'POST /inspections')).toEqual([
    { action: 'approve', subjectType: 'facility', subjectId: 'farm-1', note: null },
  ]);
});

test('a suspension without a reason is not sent', async () => {
  const { backend } = await renderReview();

  await pressButton('Suspend');
  await pressButton('Suspend and seal');

  expect(screen.getByText('Fill in this field')).toBeOnTheScreen();
  expect(backend.getRequests('POST /inspections')).toEqual([]);
});

test('a suspended facility is reinstated by an approval', async () => {
  const { backend } = await renderReview({
    status: 'suspended',
    statusReason: 'Antibiotic residue',
  });

  await pressButton('Reinstate');
  await pressButton('Reinstate and seal');

  expect(listRequestBodies(backend, 'POST /inspections')).toMatchObject([{ action: 'approve' }]);
});

test('a failed suspension keeps its reason and retries with the same key', async () => {
  const { backend } = await renderReview();
  backend.refuse('POST /inspections', 503, 'database_unavailable');
  await pressButton('Suspend');
  await fillField('Reason', 'Antibiotic residue');

  await pressButton('Suspend and seal');
  await pressButton('Suspend and seal');

  const keys = listIdempotencyKeys(backend, 'POST /inspections');
  expect(keys).toEqual([expect.any(String), keys[0]]);
  expect(screen.getByDisplayValue('Antibiotic residue')).toBeOnTheScreen();
});

test('the same decision after a success gets a new idempotency key', async () => {
  const { backend } = await renderReview({ status: 'pending' });

  await approveFacility();
  await approveFacility();

  expect(new Set(listIdempotencyKeys(backend, 'POST /inspections')).size).toBe(2);
});

test('the history shows a decision with its hash', async () => {
  const inspection = {
    id: 'event-7',
    seq: 7,
    hash: HASH,
    action: 'suspend',
    note: 'Antibiotic residue',
    createdAt: '2026-12-14T07:05:00.000Z',
  };
  await renderReview({}, { 'GET /inspections': buildPage([inspection]) });

  expect(await screen.findByText('Antibiotic residue')).toBeOnTheScreen();
  expect(screen.getByText('9f2c41d7…48bc52e9')).toBeOnTheScreen();
});

test("the review shows the facility's flags", async () => {
  await renderReview(
    {},
    { 'GET /flags': ({ query }) => buildPage(query.facilityId === 'farm-1' ? [buildFlag()] : []) },
  );

  expect(await screen.findByText('Carried at 11 °C')).toBeOnTheScreen();
});

test.each([
  ['Sealed records', 'FacilityRecords'],
  ['Mass balance', 'MassBalance'],
  ['Record a certificate', 'CertificateForm'],
])('"%s" opens %s for the facility', async (label, name) => {
  const { navigations } = await renderReview();

  await pressButton(label);

  expect(navigations).toMatchObject([{ name, params: { facilityId: 'farm-1' } }]);
});
