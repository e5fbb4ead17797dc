import { createStockedFarm, getDateFromToday, inspectFacility } from './support/factories';
import { expect, test } from './support/fixtures';
import {
  COLLECTOR_NAME,
  createFarmWithCollector,
  disconnectFarm,
  stockRemainingSeed,
} from './support/handoverSteps';
import { clickButton, fillField, findText } from './support/pageSteps';

const findHeading = (page, name) => page.getByRole('heading', { name, exact: true });

const commitPondLog = async (page) => {
  await fillField(page, 'Salinity', '22');
  await fillField(page, 'Water level', '80');
  await fillField(page, 'Mortality estimate', '0');
  await clickButton(page, 'Commit');
  await clickButton(page, 'Confirm and seal');
};

const commitStocking = async (page, quantityText) => {
  await fillField(page, 'Quantity stocked', quantityText);
  await clickButton(page, 'Continue');
  await expect(page.getByRole('button', { name: 'Gallery' })).toBeVisible();
  await clickButton(page, 'Continue');
  await clickButton(page, 'Commit');
};

test('acceptance 10: an offline pond log seals within 30 s of reconnecting', async ({
  page,
  context,
  openApp,
}) => {
  const { farm } = await createStockedFarm();
  await openApp(farm);
  await disconnectFarm(page);

  await clickButton(page, 'Pond log');
  await commitPondLog(page);
  await expect(findHeading(page, 'Waiting to seal')).toBeVisible();

  await context.setOffline(false);
  await expect(findHeading(page, 'Sealed')).toBeVisible({ timeout: 30_000 });
  expect((await farm.get('/records?kind=pond_log')).items).toMatchObject([
    { status: 'sealed', salinityPpt: 22 },
  ]);
});

test('a commit whose reply is lost seals once', async ({ page, openApp }) => {
  const { farm } = await createStockedFarm();
  await page.route('**/commit', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await openApp(farm);

  await clickButton(page, 'Pond log');
  await commitPondLog(page);

  await expect(findHeading(page, 'Sealed')).toBeVisible();
  const { items: logs } = await farm.get('/records?kind=pond_log');
  expect(logs).toHaveLength(1);
  expect((await farm.get(`/records/${logs[0].id}`)).events).toHaveLength(1);
});

/** Commits a pond log, and closes the app after the server has sealed it but before any reply. */
const commitWithoutReply = async (page) => {
  await page.route('**/commit', (route) => route.fetch().then(() => route.abort()));
  const lostReply = page.waitForEvent('requestfailed', (request) => request.method() === 'POST');
  await clickButton(page, 'Pond log');
  await commitPondLog(page);
  await lostReply;
  await page.goto('/blank');
  await page.unrouteAll({ behavior: 'ignoreErrors' });
};

test('a commit whose reply is lost ends as sent after a correction and a suspension', async ({
  page,
  openApp,
}) => {
  const { farm } = await createStockedFarm();
  await openApp(farm);
  await commitWithoutReply(page);
  const { items: logs } = await farm.get('/records?kind=pond_log');
  const correction = { reason: 'Misread', changes: { salinityPpt: 25 } };
  await farm.post(`/records/${logs[0].id}/corrections`, correction);
  await inspectFacility(farm.facility, 'suspend', 'Residue test');

  await page.goto('/');

  await expect(page.getByRole('button', { name: 'Everything is sent' })).toBeVisible();
});

test('a stocking whose reply is lost uses its seed once', async ({ page, openApp }) => {
  const { farm } = await createStockedFarm();
  await page.route('**/commit', (route) => route.fetch().then(() => route.abort()));
  await openApp(farm);
  const lostReply = page.waitForEvent('requestfailed', (request) => request.method() === 'POST');
  await clickButton(page, 'Stocking');
  await commitStocking(page, '15,000');
  await lostReply;

  await page.goto('/');
  await page.waitForFunction(() =>
    Object.values(localStorage).some((item) => item.includes('"availableQty":25000')),
  );

  await expect(findText(page, '25,000')).toBeVisible();
  await page.unrouteAll({ behavior: 'ignoreErrors' });
});

test("a phone whose clock is two days slow seals a log with today's date", async ({
  page,
  openApp,
}) => {
  const { farm } = await createStockedFarm();
  await page.clock.setSystemTime(Date.now() - 2 * 86_400_000);
  await openApp(farm);

  await clickButton(page, 'Pond log');
  await commitPondLog(page);

  await expect(findHeading(page, 'Sealed')).toBeVisible();
  expect((await farm.get('/records?kind=pond_log')).items).toMatchObject([
    { date: getDateFromToday(0) },
  ]);
});

test('two photos attached offline are sealed after a restart', async ({ page, openApp }) => {
  const { farm } = await createStockedFarm();
  await page.route('**/records/*', (route) => route.abort());
  await openApp(farm);
  await clickButton(page, 'Pond log');
  const createPhoto = async (width) => ({
    name: `pond-${width}.jpg`,
    mimeType: 'image/jpeg',
    buffer: await page.screenshot({ type: 'jpeg', clip: { x: 0, y: 0, width, height: 200 } }),
  });
  const photos = [await createPhoto(200), await createPhoto(300)];
  const fileChooser = page.waitForEvent('filechooser');
  await clickButton(page, 'Gallery');
  await (await fileChooser).setFiles(photos);
  await expect(page.getByRole('button', { name: 'Remove photo 2' })).toBeVisible();
  await commitPondLog(page);
  await expect(findHeading(page, 'Waiting to seal')).toBeVisible();

  await page.goto('/blank');
  await page.unroute('**/records/*');
  await page.goto('/');

  await expect(page.getByRole('button', { name: 'Everything is sent' })).toBeVisible();
  expect((await farm.get('/records?kind=pond_log')).items).toMatchObject([
    { status: 'sealed', photos: [{}, {}] },
  ]);
});

test('a queued stocking that meets a lower balance reopens with the reason', async ({
  page,
  context,
  openApp,
}) => {
  const chain = await createStockedFarm();
  await openApp(chain.farm);
  await disconnectFarm(page);
  await clickButton(page, 'Stocking');
  await commitStocking(page, '40,000');
  await stockRemainingSeed(chain, 15_000);

  await context.setOffline(false);
  await clickButton(page, 'Open draft');

  await expect(page.getByRole('textbox', { name: 'Quantity stocked' })).toHaveValue('40,000');
  await expect(findText(page, 'Quantity stocked: Only 25,000 available')).toBeVisible();
});

test('with no signal, a farmer goes from a new pond to a handover', async ({
  page,
  context,
  openApp,
}) => {
  const { farm, collector } = await createFarmWithCollector();
  await openApp(farm);
  await disconnectFarm(page);

  await clickButton(page, 'Ponds');
  await clickButton(page, 'Add a pond');
  await fillField(page, 'Pond name', 'Vuông Tây');
  await fillField(page, 'Area', '30000');
  await fillField(page, 'Latitude', '8.64');
  await fillField(page, 'Longitude', '104.96');
  await clickButton(page, 'Save pond');
  await expect(page.getByRole('button', { name: /Vuông Tây/ })).toBeVisible();
  await clickButton(page, 'Back');

  await clickButton(page, 'Stocking');
  await page.getByText('Vuông Tây').click();
  await commitStocking(page, '40,000');
  await clickButton(page, 'Add a pond log');
  await commitPondLog(page);
  await clickButton(page, 'Done');

  await clickButton(page, 'Harvest');
  await fillField(page, 'Weight', '18,5');
  await clickButton(page, 'Commit');
  await clickButton(page, 'Confirm and seal');
  await clickButton(page, 'Hand over');
  await expect(page.getByRole('radio', { name: COLLECTOR_NAME })).toBeChecked();
  await clickButton(page, 'Hand over');
  await clickButton(page, 'Send 18.5 kg');
  await expect(page.getByRole('button', { name: '5 waiting' })).toBeVisible();

  await context.setOffline(false);

  await expect(findText(page, `Waiting for ${COLLECTOR_NAME} to accept.`)).toBeVisible();
  const { items: handovers } = await collector.get('/handovers?direction=incoming&status=sent');
  expect(handovers).toMatchObject([{ sentQty: 18.5 }]);
  expect(await farm.get(`/records/${handovers[0].subjectId}`)).toMatchObject({
    pondName: 'Vuông Tây',
    badge: 'verified',
  });
});
