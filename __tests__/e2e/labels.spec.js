import { getSharedItems } from '../../dev/fakes/device/pageControls';
import { decodeQrPixels } from '../../src/device/qrDecoder';
import { createChain } from './support/factories';
import { expect, test } from './support/fixtures';
import { API_URL } from './support/settings';
import { openLabels } from './support/traceSteps';

// The resolution of a common thermal label printer, 203 dpi, relative to CSS's 96 dpi.
test.use({ deviceScaleFactor: 203 / 96 });

/** Shares the labels of a new product from the app, and loads the shared HTML into `page`. */
const renderLabels = async ({ page, openApp }, formatTitle, plantFields) => {
  const { plant, product } = await createChain({ plantFields });
  await openApp(plant);
  await openLabels(page, product);
  await page.getByRole('radio', { name: formatTitle }).click();
  await page.getByRole('button', { name: 'Share or print PDF' }).click();
  const [{ html }] = await getSharedItems(page);
  await page.goto('about:blank');
  await page.setContent(html);
  return product;
};

const readPixels = async (page, png) => {
  const { width, height, data } = await page.evaluate(async (base64) => {
    const image = Object.assign(new Image(), { src: `data:image/png;base64,${base64}` });
    await image.decode();
    const context = new OffscreenCanvas(image.width, image.height).getContext('2d');
    context.drawImage(image, 0, 0);
    const pixels = context.getImageData(0, 0, image.width, image.height);
    return { width: image.width, height: image.height, data: pixels.data };
  }, png.toString('base64'));
  return { width, height, data: Uint8Array.from(data) };
};

test('the QR code of a printed label opens a Verified page', async ({ page, openApp }) => {
  const product = await renderLabels({ page, openApp }, 'Single label');

  const url = decodeQrPixels(await readPixels(page, await page.locator('.cell').screenshot()));

  expect(url).toBe(`${API_URL}/t/${product.traceCode}`);
  await page.goto(url);
  await expect(page.getByText('Verified', { exact: true }).first()).toBeVisible();
});

test('a facility named <script> stays text on the label', async ({ page, openApp }) => {
  await renderLabels({ page, openApp }, 'Single label', { name: '<script>' });

  await expect(page.getByText('<script>')).toBeVisible();
  await expect(page.locator('script')).toHaveCount(0);
});

test('a plant name of 200 characters leaves the dates on the label', async ({ page, openApp }) => {
  const name = 'CÔNG TY THỦY SẢN MŨI'.repeat(10);

  await renderLabels({ page, openApp }, 'Single label', { name });

  await expect(page.getByText('Use by')).toBeInViewport({ ratio: 0.99 });
});

// WebKit lays an A4 page out at 1.25 px per point, and then scales wider content to fit the paper.
test('the A4 sheet is 210 mm wide in the print viewport of iOS', async ({ page, openApp }) => {
  await renderLabels({ page, openApp }, 'A4 sheet');

  await page.setViewportSize({ width: 745, height: 1053 });

  expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(794);
});

for (const formatTitle of ['A4 sheet', 'Single label']) {
  test(`${formatTitle} prints on one page`, async ({ page, openApp }) => {
    await renderLabels({ page, openApp }, formatTitle);

    const pdf = await page.pdf({ preferCSSPageSize: true });

    expect(pdf.toString('latin1').match(/\/Type \/Page\b/g)).toHaveLength(1);
  });
}
