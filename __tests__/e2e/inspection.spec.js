import { readFileSync } from 'node:fs';

import { getSharedItems } from '../../dev/fakes/device/pageControls';
import { signInAsDemo } from './support/api';
import { runSql } from './support/database';
import { createChain, createMember, createSeedBatch, getDateFromToday } from './support/factories';
import { expect, test } from './support/fixtures';
import { approveFacility, openFacilityReview, openRecord } from './support/oversightSteps';
import { clickButton, fillField, findText, openRow, pickDate } from './support/pageSteps';
import { openSearch, submitTraceCode } from './support/traceSteps';

test('acceptance 3: an approved facility has a sealed event and appears in customer Search', async ({
  page,
  openApp,
}) => {
  const { facility } = await createMember('hatchery', { status: 'pending' });
  await openApp(await signInAsDemo('inspector'));

  await openRow(page, facility.name);
  await approveFacility(page);

  await expect(page.getByRole('group', { name: 'Sealed decisions' })).toContainText(
    'Facility approved',
  );
  await expect(page.getByRole('heading', { name: facility.name }).locator('..')).toContainText(
    'Approved',
  );
  expect(runSql(`SELECT type, action FROM ledger_event WHERE subject_id = '${facility.id}'`)).toBe(
    'inspection|approve',
  );

  await page.evaluate(() => localStorage.clear());
  await openApp();
  await openSearch(page);
  await page.getByRole('searchbox').fill(facility.code);
  await expect(page.getByRole('button', { name: facility.name })).toBeVisible();
});

test('a suspension and a reinstatement stay in the sealed history', async ({ page, openApp }) => {
  const { facility } = await createMember('farm');
  await openApp(await signInAsDemo('inspector'));
  await openFacilityReview(page, facility);

  await clickButton(page, 'Suspend');
  await fillField(page, 'Reason', 'Antibiotic residue');
  await clickButton(page, 'Suspend and seal');
  await clickButton(page, 'Reinstate');
  await clickButton(page, 'Reinstate and seal');

  await expect(page.getByRole('group', { name: 'Sealed decisions' })).toContainText(
    /Facility approved.*Facility suspended.*Antibiotic residue.*Facility approved/,
  );
});

test("an inspector's note appears in the record's history", async ({ page, openApp }) => {
  const seedBatch = await createSeedBatch(await createMember('hatchery'));
  await openApp(await signInAsDemo('inspector'));
  await openRecord(page, seedBatch);

  await clickButton(page, 'Add note');
  await fillField(page, 'Findings', 'Sample sent to the laboratory');
  await clickButton(page, 'Continue');
  await clickButton(page, 'Seal note');

  await expect(page.getByRole('group', { name: 'History' })).toContainText(
    'Sample sent to the laboratory',
  );
});

test("a farm's certificate appears on the trace of its product", async ({ page, openApp }) => {
  const { farm, product } = await createChain();
  await openApp(await signInAsDemo('inspector'));
  await openFacilityReview(page, farm.facility);

  await clickButton(page, 'Record a certificate');
  await fillField(page, 'Scheme', 'Mangrove Standard');
  await fillField(page, 'Certificate number', 'MS-204');
  await fillField(page, 'Issued by', 'Test Certifier');
  await pickDate(page, 'Valid from', getDateFromToday(-30));
  await pickDate(page, 'Valid until', getDateFromToday(335));
  await clickButton(page, 'Continue');
  await clickButton(page, 'Seal certificate');
  await expect(findText(page, 'Test Certifier · MS-204').last()).toBeVisible();

  await page.goto('/');
  await clickButton(page, 'Scan code');
  await submitTraceCode(page, product.traceCode);
  await expect(findText(page, 'Mangrove Standard').first()).toBeVisible();
});

test('the downloaded ledger contains the shared checkpoint', async ({ page, openApp }) => {
  await openApp(await signInAsDemo('inspector'));
  await clickButton(page, 'Ledger audit');
  await findText(page, 'The server agrees with this phone.').waitFor();

  await clickButton(page, 'Share hash');
  const download = page.waitForEvent('download');
  await clickButton(page, 'Download ledger');

  const lines = readFileSync(await (await download).path(), 'utf8')
    .trim()
    .split('\n');
  const checkpoints = lines
    .map((line) => JSON.parse(line))
    .map(({ seq, hash }) => `${seq}:${hash}`);
  const [{ message }] = await getSharedItems(page);
  expect(checkpoints).toContain(message.split('\n').at(-1));
});
