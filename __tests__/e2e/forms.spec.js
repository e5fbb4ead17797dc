import {
  createFarmWithSeed,
  createMember,
  createSeedBatch,
  createStockedFarm,
  getDateFromToday,
} from './support/factories';
import { expect, test } from './support/fixtures';
import { continueToReview, reviewSeedBatch } from './support/formSteps';
import { clickButton, fillField, findText, openTab } from './support/pageSteps';

test('acceptance 2: a pending hatchery saves a draft and cannot commit it', async ({
  page,
  openApp,
}) => {
  await openApp(await createMember('hatchery', { status: 'pending' }));
  await reviewSeedBatch(page);

  await clickButton(page, 'Commit');

  await expect(findText(page, 'Facility not yet approved')).toBeVisible();
  await expect(findText(page, 'Draft saved')).toBeVisible();
  await page.goto('/');
  await openTab(page, 'Records');
  await expect(page.getByRole('button', { name: /NC-PL15-0412/ })).toContainText('Draft');
});

test('acceptance 4: a committed draft is sealed, read-only and shows its hash', async ({
  page,
  openApp,
}) => {
  const hatchery = await createMember('hatchery');
  await openApp(hatchery);
  await reviewSeedBatch(page);
  await clickButton(page, 'Keep as draft');
  await openTab(page, 'Records');
  await page.getByRole('button', { name: /NC-PL15-0412/ }).click();
  await clickButton(page, 'Edit draft');
  await continueToReview(page);

  await clickButton(page, 'Commit');

  await expect(page.getByRole('heading', { name: 'Sealed', exact: true })).toBeVisible();
  await clickButton(page, 'View record');
  const { items: records } = await hatchery.get('/records');
  const hashText = await findText(page, /^([0-9a-f]{8}\s?){8}$/)
    .first()
    .innerText();
  expect(records).toMatchObject([{ status: 'sealed', hash: hashText.replace(/\s/g, '') }]);
  await expect(findText(page, 'Verified')).toBeVisible();
  await expect(page.getByRole('textbox')).toHaveCount(0);
  await expect(page.getByRole('button', { name: 'Edit draft' })).toHaveCount(0);
});

test('acceptance 5: stocking 120,000 of 100,000 is refused and saves nothing', async ({
  page,
  openApp,
}) => {
  const { farm } = await createFarmWithSeed();
  await openApp(farm);
  await clickButton(page, 'Stocking');

  await fillField(page, 'Quantity stocked', '120,000');
  await clickButton(page, 'Continue');

  await expect(findText(page, 'Only 100,000 post-larvae available')).toBeVisible();
  await clickButton(page, 'Back');
  await openTab(page, 'Records');
  await expect(page.getByRole('button', { name: /PL15-/ })).toBeVisible();
  await expect(page.getByRole('button', { name: /Stocking/ })).toHaveCount(0);
  expect((await farm.get('/records?kind=farm_cycle')).items).toEqual([]);
});

test('a pond log is offered again after a restart', async ({ page, openApp }) => {
  const { farm } = await createStockedFarm();
  await openApp(farm);
  await clickButton(page, 'Pond log');
  await fillField(page, 'Salinity', '22');
  await fillField(page, 'Feed source note', 'nước đục');
  await expect(findText(page, 'Draft saved')).toBeVisible();

  await page.goto('/');
  await clickButton(page, 'Pond log');

  await expect(page.getByLabel('Salinity')).toHaveValue('22');
  await expect(page.getByLabel('Feed source note')).toHaveValue('nước đục');
});

test('an error below the fold scrolls into view', async ({ page, openApp }) => {
  await page.setViewportSize({ width: 320, height: 480 });
  await openApp(await createMember('hatchery'));
  await clickButton(page, 'Seed batch');
  await fillField(page, 'Quantity', '1000');
  await fillField(page, 'Broodstock origin', 'Rạch Gốc');
  await fillField(page, 'Batch code', 'PL15-1');

  await clickButton(page, 'Continue');

  await expect(findText(page, 'Choose an option')).toBeInViewport();
});

test('a hatchery corrects a test result', async ({ page, openApp }) => {
  const hatchery = await createMember('hatchery');
  const batch = await createSeedBatch(hatchery, { testResult: 'pending' });
  await openApp(hatchery);
  await openTab(page, 'Records');
  await page.getByRole('button', { name: batch.batchCode }).click();
  await clickButton(page, 'Correct');

  await page.getByRole('radio', { name: 'Passed' }).click();
  await fillField(page, 'Reason for the correction', 'Laboratory result received');
  await clickButton(page, 'Review changes');
  await clickButton(page, 'Seal correction');

  await expect(findText(page, 'Correction sealed')).toBeVisible();
  expect(await hatchery.get(`/records/${batch.id}`)).toMatchObject({
    testResult: 'pass',
    badge: 'verified',
  });
});

test.describe('on a phone set to another time zone', () => {
  test.use({ timezoneId: 'America/Los_Angeles' });

  test("three taps from Home seal a harvest with Vietnam's date", async ({ page, openApp }) => {
    const { farm, cycle } = await createStockedFarm();
    await openApp(farm);

    await clickButton(page, 'Harvest');
    await fillField(page, 'Weight', '18,5');
    await clickButton(page, 'Commit');
    await clickButton(page, 'Confirm and seal');

    await expect(page.getByRole('heading', { name: 'Sealed', exact: true })).toBeVisible();
    expect((await farm.get('/records?kind=harvest_lot')).items).toMatchObject([
      { weightKg: 18.5, harvestedOn: getDateFromToday(0), sourceCycleIds: [cycle.id] },
    ]);
  });
});
