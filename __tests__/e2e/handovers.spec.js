import {
  createHarvestLot,
  createMember,
  createSeedBatch,
  inspectFacility,
  sendHandover,
} from './support/factories';
import { expect, test } from './support/fixtures';
import {
  createFarmWithCollector,
  createOpenHandover,
  FARM_NAME,
  PLANT_NAME,
} from './support/handoverSteps';
import { clickButton, fillField, findText, openRow } from './support/pageSteps';

test('acceptance 6: a rejected lot returns to the farm as sealed', async ({ page, openApp }) => {
  const { farm, plant, lot, handover } = await createOpenHandover();
  await openApp(plant);
  await openRow(page, FARM_NAME);

  await clickButton(page, 'Reject');
  await fillField(page, 'Reason', 'Soft shells');
  await clickButton(page, 'Reject handover');

  await expect(findText(page, /^Rejected on/)).toBeVisible();
  expect(await farm.get(`/handovers/${handover.id}`)).toMatchObject({
    status: 'rejected',
    reason: 'Soft shells',
  });
  expect(await farm.get(`/records/${lot.id}`)).toMatchObject({
    status: 'sealed',
    holderFacilityId: farm.facility.id,
  });
});

test('acceptance 7: 450 of 500 kg is accepted only with a note', async ({ page, openApp }) => {
  const { plant, handover } = await createOpenHandover();
  await openApp(plant);
  await openRow(page, FARM_NAME);

  await fillField(page, 'Weight received', '450');
  await clickButton(page, 'Accept 450 kg');
  await expect(findText(page, 'Say why the weight is short')).toBeVisible();
  expect((await plant.get(`/handovers/${handover.id}`)).status).toBe('sent');

  await fillField(page, 'Note', 'Ice melted');
  await clickButton(page, 'Accept 450 kg');
  await expect(findText(page, /^Accepted on/)).toBeVisible();
  expect(await plant.get(`/handovers/${handover.id}`)).toMatchObject({
    status: 'accepted',
    receivedQty: 450,
    note: 'Ice melted',
  });
});

test('a hatchery finds a farm and hands over part of a batch', async ({ page, openApp }) => {
  const hatchery = await createMember('hatchery');
  const farm = await createMember('farm');
  await createSeedBatch(hatchery);
  await openApp(hatchery);

  await clickButton(page, 'Hand over');
  await clickButton(page, 'Receiver');
  await page.getByLabel('Name, code or district').fill(farm.facility.code.toLowerCase());
  await openRow(page, farm.facility.name);
  await fillField(page, 'Quantity to send', '100,000');
  await clickButton(page, 'Hand over');
  await clickButton(page, 'Send 100,000');

  await expect(findText(page, `Waiting for ${farm.facility.name} to accept.`)).toBeVisible();
  expect((await farm.get('/handovers?direction=incoming')).items).toMatchObject([
    { status: 'sent', sentQty: 100_000 },
  ]);
});

test('a farm cancels its handover', async ({ page, openApp }) => {
  const { farm, lot } = await createOpenHandover();
  await openApp(farm);
  await openRow(page, PLANT_NAME);

  await clickButton(page, 'Cancel handover');
  await clickButton(page, 'Yes, cancel it');

  await expect(findText(page, /^Cancelled on/)).toBeVisible();
  expect((await farm.get(`/records/${lot.id}`)).status).toBe('sealed');
});

/** Opens the app and waits for the refresh that follows the WebSocket's first message. */
const openConnectedApp = async (page, openApp, account) => {
  const refresh = page
    .waitForEvent('websocket')
    .then((socket) => socket.waitForEvent('framereceived'))
    .then(() => page.waitForRequest('**/me'))
    .then((request) => request.response());
  await openApp(account);
  await refresh;
};

test('a handover reaches the open inbox without a refresh', async ({ page, openApp }) => {
  const { farm, cycle, collector } = await createFarmWithCollector();
  await openConnectedApp(page, openApp, collector);
  await clickButton(page, 'Inbox');
  await expect(findText(page, 'Nothing to accept')).toBeVisible();

  await sendHandover(farm, collector, await createHarvestLot(farm, cycle, { weightKg: 18.5 }));

  await expect(page.getByRole('button', { name: FARM_NAME })).toContainText('18.5 kg');
});

test('an approval reaches Home without a refresh', async ({ page, openApp }) => {
  const farm = await createMember('farm', { status: 'pending' });
  await openConnectedApp(page, openApp, farm);

  await inspectFacility(farm.facility, 'approve');

  await expect(findText(page, /^Approved$/)).toBeVisible();
});
