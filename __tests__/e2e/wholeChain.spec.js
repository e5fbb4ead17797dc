import { signInAsDemo } from './support/api';
import { createMember, getDateFromToday } from './support/factories';
import { expect, test } from './support/fixtures';
import { continueToReview, reviewSeedBatch } from './support/formSteps';
import { approveFacility } from './support/oversightSteps';
import { clickButton, fillField, findText, openRow, openTab } from './support/pageSteps';
import { openScanner, submitTraceCode } from './support/traceSteps';

const waitUntilSealed = (page) =>
  expect(page.getByRole('heading', { name: 'Sealed', exact: true })).toBeVisible();

const commitSteppedForm = async (page) => {
  await continueToReview(page);
  await clickButton(page, 'Commit');
  await waitUntilSealed(page);
};

const commitSinglePageForm = async (page) => {
  await clickButton(page, 'Commit');
  await clickButton(page, 'Confirm and seal');
  await waitUntilSealed(page);
};

/** Hands over the subject of the open receipt. `seedQuantity` is given for a seed batch only. */
const sendHandover = async (page, { facility }, seedQuantity) => {
  await clickButton(page, 'Hand over');
  if (seedQuantity) await fillField(page, 'Quantity to send', seedQuantity);
  await clickButton(page, 'Receiver');
  await page.getByRole('searchbox').fill(facility.code);
  await openRow(page, facility.name);
  await clickButton(page, 'Hand over');
  await clickButton(page, /^Send \d/);
  await expect(findText(page, `Waiting for ${facility.name} to accept.`)).toBeVisible();
};

const acceptHandover = async (page, sender) => {
  await openRow(page, sender.facility.name);
  await clickButton(page, /^Accept \d/);
  await expect(findText(page, /^Accepted on/)).toBeVisible();
  await page.goto('/');
};

test("shrimp passes through five roles' screens to a Verified trace", async ({ page, openApp }) => {
  test.slow();
  const hatchery = await createMember('hatchery', { status: 'pending' });
  const farm = await createMember('farm');
  const collector = await createMember('transport');
  const plant = await createMember('plant');

  await test.step('the inspector approves the hatchery', async () => {
    await openApp(await signInAsDemo('inspector'));
    await openRow(page, hatchery.facility.name);
    await approveFacility(page);
  });

  await test.step('the hatchery seals a batch and hands part of it over', async () => {
    await openApp(hatchery);
    await reviewSeedBatch(page);
    await clickButton(page, 'Commit');
    await waitUntilSealed(page);
    await sendHandover(page, farm, '100,000');
  });

  await test.step('the farm adds a pond and stocks it', async () => {
    await openApp(farm);
    await acceptHandover(page, hatchery);
    await clickButton(page, 'Stocking');
    await clickButton(page, 'Add a pond');
    await fillField(page, 'Pond name', 'East pond');
    await fillField(page, 'Area', '50,000');
    await fillField(page, 'Latitude', '8.631');
    await fillField(page, 'Longitude', '104.952');
    await clickButton(page, 'Save pond');
    await fillField(page, 'Quantity stocked', '60,000');
    await commitSteppedForm(page);
  });

  await test.step('the farm logs the pond, harvests and hands the lot over', async () => {
    await clickButton(page, 'Add a pond log');
    await fillField(page, 'Salinity', '22');
    await fillField(page, 'Water level', '80');
    await fillField(page, 'Mortality estimate', '0');
    await commitSinglePageForm(page);
    await clickButton(page, 'Done');
    await clickButton(page, 'Harvest');
    await fillField(page, 'Weight', '500');
    await commitSinglePageForm(page);
    await sendHandover(page, collector);
  });

  await test.step('the collector splits the lot, carries it and hands it over', async () => {
    await openApp(collector);
    await acceptHandover(page, farm);
    await clickButton(page, 'Merge lots');
    await fillField(page, /^From /, '450');
    await commitSteppedForm(page);
    await clickButton(page, 'Add a trip');
    await fillField(page, 'Vehicle plate', '69C-123.45');
    await commitSteppedForm(page);
    await sendHandover(page, plant);
  });

  await test.step('the collector records the arrival', async () => {
    await page.goto('/');
    await openTab(page, 'Records');
    await openRow(page, '69C-123.45');
    await clickButton(page, 'Record arrival');
    await fillField(page, 'Temperature', '2');
    const arrivalReply = page.waitForResponse(
      (response) => response.url().endsWith('/arrive') && response.request().method() === 'POST',
    );
    await clickButton(page, 'Confirm arrival');
    await arrivalReply;
  });

  const traceCode = await test.step('the plant packs and releases a product', async () => {
    await openApp(plant);
    await acceptHandover(page, collector);
    await clickButton(page, 'Product lot');
    await fillField(page, 'Net weight', '420');
    await fillField(page, 'Product name', 'Whole black tiger, frozen');
    await clickButton(page, 'Expires on');
    await page.getByTestId('date-picker').fill(getDateFromToday(730));
    await clickButton(page, 'Done');
    await commitSteppedForm(page);
    await clickButton(page, 'Continue to release');
    await clickButton(page, 'Release');
    await clickButton(page, 'Release to customers');
    await expect(findText(page, 'Customers can now trace this lot')).toBeVisible();
    return findText(page, /^[0-9A-Z]{5} [0-9A-Z]{5}$/)
      .first()
      .innerText();
  });

  await page.evaluate(() => localStorage.clear());
  await openApp();
  await openScanner(page);
  await submitTraceCode(page, traceCode);

  await expect(page.getByRole('button', { name: /^Verified/ })).toBeVisible();
  await expect(
    page.getByRole('button', { name: /^(Hatched|Farmed|Carried at 2 °C|Packed)/ }),
  ).toContainText([hatchery, farm, collector, plant].map(({ facility }) => facility.name));
});
