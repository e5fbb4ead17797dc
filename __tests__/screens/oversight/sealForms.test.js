import { screen } from '@testing-library/react-native';

import { advanceTime } from '../../support/clock';
import { FARM, PLANT } from '../../support/facilityFactories';
import { fillField, pickDate, pressButton } from '../../support/interactions';
import { killApp } from '../../support/previousLaunch';
import { buildDetail } from '../../support/recordFactories';
import { renderOversightRoute } from '../../support/renderOversight';
import { listRequestBodies } from '../../support/requests';

const sealForm = async (confirmLabel) => {
  await pressButton('Continue');
  await pressButton(confirmLabel);
  await advanceTime(100);
};

describe('inspection note', () => {
  const renderNote = () =>
    renderOversightRoute('InspectionNote', {
      params: { recordId: 'record-1' },
      replies: { 'GET /records/:id': buildDetail('harvest_lot'), 'POST /inspections': {} },
    });

  test('a note on a harvest is sealed for the subject type lot', async () => {
    const { backend, navigation } = await renderNote();
    await fillField('Findings', ' Sample taken ');

    await sealForm('Seal note');

    expect(listRequestBodies(backend, 'POST /inspections')).toEqual([
      { action: 'note', subjectType: 'lot', subjectId: 'record-1', note: 'Sample taken' },
    ]);
    expect(navigation.getCurrentRoute().name).toBe('Previous');
  });

  test('offline, the note stays in the form with an error', async () => {
    const { backend } = await renderNote();
    await fillField('Findings', 'Sample taken');
    backend.setOnline(false);

    await sealForm('Seal note');

    expect(screen.getByText(/No connection/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Sample taken')).toBeOnTheScreen();
  });
});

describe('certificate', () => {
  const fillCertificate = async (validUntil) => {
    const view = await renderOversightRoute('CertificateForm', {
      params: { facilityId: 'farm-1' },
      replies: { 'GET /facilities/:id': FARM, 'POST /facilities/:id/certificates': {} },
    });
    await fillField('Scheme', 'Naturland');
    await fillField('Certificate number', 'NL-204');
    await fillField('Issued by', 'Test Certifier');
    await pickDate('Valid from', '2026-06-01');
    await pickDate('Valid until', validUntil);
    return view;
  };

  test('a certificate is sealed with its validity dates', async () => {
    const { backend } = await fillCertificate('2027-05-31');

    await sealForm('Seal certificate');

    expect(listRequestBodies(backend, 'POST /facilities/:id/certificates')).toEqual([
      {
        scheme: 'Naturland',
        number: 'NL-204',
        issuer: 'Test Certifier',
        validFrom: '2026-06-01',
        validUntil: '2027-05-31',
      },
    ]);
  });

  test('a certificate cannot end before it starts', async () => {
    await fillCertificate('2026-05-31');

    expect(
      await screen.findByText('Cannot be before the start date (1 Jun 2026)'),
    ).toBeOnTheScreen();
  });
});

describe('dispatch', () => {
  const ROUTE = 'POST /records/:id/dispatches';

  const renderDispatch = (options) =>
    renderOversightRoute('DispatchForm', {
      facility: PLANT,
      params: { recordId: 'record-1' },
      replies: {
        'GET /records/:id': buildDetail('product_lot', { availableQty: 300 }),
        [ROUTE]: {},
      },
      ...options,
    });

  const fillDispatch = async (weight) => {
    await fillField('Buyer', 'Test Importer');
    await fillField('Weight', weight);
  };

  test("a dispatch takes a decimal comma and today's date", async () => {
    const { backend } = await renderDispatch();
    await fillDispatch('120,5');

    await sealForm('Seal dispatch');

    expect(listRequestBodies(backend, ROUTE)).toEqual([
      {
        id: expect.any(String),
        buyerName: 'Test Importer',
        weightKg: 120.5,
        documentNumber: null,
        dispatchedOn: '2027-01-08',
      },
    ]);
  });

  test('a dispatch cannot exceed the balance', async () => {
    await renderDispatch();
    await fillDispatch('300.1');

    await pressButton('Continue');

    expect(screen.getByText('Only 300 kg available')).toBeOnTheScreen();
  });

  test('a dispatch cannot precede the packing date', async () => {
    await renderDispatch();

    await pickDate('Dispatched on', '2026-12-13');

    expect(
      await screen.findByText('Cannot be before the packing date (14 Dec 2026)'),
    ).toBeOnTheScreen();
  });

  test('a refusal that names the id, which has no input, is shown', async () => {
    const { backend } = await renderDispatch();
    backend.refuse(ROUTE, 409, 'conflict', { fieldErrors: [{ field: 'id', code: 'conflict' }] });
    await fillDispatch('120');

    await sealForm('Seal dispatch');

    expect(screen.getByText(/Someone else changed this/)).toBeOnTheScreen();
  });

  test('a retry after a restart sends the same dispatch id', async () => {
    const view = await renderDispatch();
    view.backend.refuse(ROUTE, 503, 'database_unavailable');
    await fillDispatch('120');
    await sealForm('Seal dispatch');
    await advanceTime(1000);

    await renderDispatch(await killApp(view));
    await sealForm('Seal dispatch');

    const bodies = listRequestBodies(view.backend, ROUTE);
    expect(bodies).toEqual([bodies[0], bodies[0]]);
  });
});
