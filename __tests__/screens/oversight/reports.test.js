import { screen } from '@testing-library/react-native';

import { createMemoryDevice } from '../../../dev/fakes/device/memoryDevice';
import { PLANT } from '../../support/facilityFactories';
import { pickDate, pressButton, pressControl } from '../../support/interactions';
import { buildMaterialBalance } from '../../support/oversightFactories';
import { buildDetail } from '../../support/recordFactories';
import { renderOversightRoute } from '../../support/renderOversight';

describe('export', () => {
  const renderExport = (options) =>
    renderOversightRoute('RecordExport', {
      params: { recordId: 'record-1' },
      replies: { 'GET /records/:id': buildDetail('product_lot') },
      ...options,
    });

  test.each([
    [/Spreadsheet/, 'xlsx', 'K7M2Q9XW4A.xlsx'],
    [/EPCIS/, 'epcis', 'K7M2Q9XW4A.jsonld'],
  ])('%s shares the format %s as %s', async (name, format, fileName) => {
    const { device } = await renderExport();

    await pressControl('radio', name);
    await pressButton('Share file');

    expect(device.controls.sharedItems).toMatchObject([
      { fileName, url: `http://api.test/records/record-1/export?format=${format}&locale=en` },
    ]);
  });

  test('a refused EPCIS export points to the spreadsheet', async () => {
    const error = Object.assign(new Error('HTTP status 409'), {
      code: 'download_failed',
      status: 409,
    });
    await renderExport({
      device: createMemoryDevice({ sharing: { shareDownload: () => Promise.reject(error) } }),
    });

    await pressControl('radio', /EPCIS/);
    await pressButton('Share file');

    expect(screen.getByText(/spreadsheet/)).toBeOnTheScreen();
  });
});

describe('mass balance', () => {
  const materials = [
    buildMaterialBalance({ opening: 100, received: 400, used: 250, lost: 50, closing: 200 }),
    buildMaterialBalance({ material: 'product' }),
  ];

  const renderBalance = () =>
    renderOversightRoute('MassBalance', {
      facility: PLANT,
      params: { facilityId: 'plant-1' },
      replies: {
        'GET /facilities/:id/mass-balance': ({ query }) => ({
          ...query,
          facility: PLANT,
          materials,
        }),
      },
    });

  test('a material shows every term of the equation', async () => {
    await renderBalance();

    const steps = await screen.findAllByRole('img');

    expect(steps.map((step) => step.props['aria-label'])).toEqual([
      'Opening stock: 100',
      'Received: +400',
      'Produced: 0',
      'Used: −250',
      'Sent: 0',
      'Lost: −50',
      'Closing stock: 200',
    ]);
  });

  test('a material without quantities shows an empty state', async () => {
    await renderBalance();

    expect(await screen.findByText('No stock and no movement in this period.')).toBeOnTheScreen();
  });

  test('custom dates set the period', async () => {
    await renderBalance();

    await pressControl('radio', 'Choose dates');
    await pickDate('From', '2026-07-01');
    await pressButton('Show this period');

    expect(await screen.findByText('1 Jul 2026 – 8 Jan 2027')).toBeOnTheScreen();
  });

  test('a period cannot end before it starts', async () => {
    await renderBalance();

    await pressControl('radio', 'Choose dates');
    await pickDate('To', '2026-12-09');

    expect(
      await screen.findByText('Cannot be before the start date (10 Dec 2026)'),
    ).toBeOnTheScreen();
  });

  test('the spreadsheet covers the selected period', async () => {
    const { device } = await renderBalance();

    await pressControl('radio', 'Last month');
    await pressButton('Share spreadsheet');

    expect(device.controls.sharedItems[0].url).toBe(
      'http://api.test/facilities/plant-1/mass-balance/export?startDate=2026-12-01&endDate=2026-12-31&locale=en',
    );
  });
});
