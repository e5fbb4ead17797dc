import { randomUUID } from 'node:crypto';

import { completeSignIn, fillFacilityDetails, submitInviteCode } from './support/accessSteps';
import { signIn } from './support/api';
import { runSql } from './support/database';
import { createEmail, createMember } from './support/factories';
import { expect, test } from './support/fixtures';
import { clickButton, clickRow, getTextbox, openTab } from './support/pageSteps';

test.use({ permissions: ['geolocation'], geolocation: { latitude: 8.99, longitude: 105.2 } });

test('acceptance 1: a new account registers a pending facility with no records', async ({
  page,
  openApp,
}) => {
  await openApp();
  await clickButton(page, 'Sign in');
  await completeSignIn(page, createEmail());
  await expect(page.getByRole('heading', { name: 'Where do you work?' })).toBeVisible();

  await clickRow(page, 'Hatchery');
  await fillFacilityDetails(page, { name: 'Trại giống Tân Long', code: randomUUID().slice(0, 8) });
  await clickButton(page, 'Use my GPS location');
  await expect(getTextbox(page, 'Latitude')).toHaveValue(/^8\.99/);
  await clickButton(page, 'Submit for approval');

  await expect(page.getByRole('tab', { name: 'Home', selected: true })).toBeVisible();
  await expect(page.getByText('Pending', { exact: true })).toBeVisible();
  await openTab(page, 'Records');
  await expect(page.getByRole('button', { name: 'Create your first record' })).toBeVisible();
});

test('a colleague joins with the code that the owner created', async ({ page, openApp }) => {
  const owner = await createMember('farm');
  await openApp(owner);
  await openTab(page, 'Profile');
  await clickRow(page, 'Staff');
  await clickButton(page, 'Invite staff');
  const code = await page
    .getByRole('dialog')
    .getByText(/^[0-9A-Z]{4} [0-9A-Z]{4}$/)
    .textContent();

  await openApp(await signIn(createEmail()));
  await clickRow(page, 'I have an invite code');
  await submitInviteCode(page, code.toLowerCase());

  await expect(page.getByText(owner.facility.name)).toBeVisible();
});

test('a removed staff member loses the facility at once', async ({ page, openApp }) => {
  const owner = await createMember('farm');
  const staff = await signIn(createEmail());
  await staff.post(`/invites/${(await owner.post('/invites')).code}/use`);
  await openApp(staff);
  await expect(page.getByText(owner.facility.name)).toBeVisible();

  await owner.delete(`/members/${staff.userId}`);

  await expect(page.getByRole('heading', { name: 'Where do you work?' })).toBeVisible();
});

test('a 401 in a record form leads to sign-in and back to the input', async ({
  page,
  context,
  openApp,
}) => {
  const hatchery = await createMember('hatchery');
  await openApp(hatchery);
  await clickButton(page, 'Seed batch');
  await getTextbox(page, 'Batch code').fill('PL15-0412');

  // Reconnecting makes the app send its revoked token.
  await context.setOffline(true);
  await hatchery.post('/auth/sign-out');
  await context.setOffline(false);
  await expect(page.getByRole('heading', { name: 'Sign in again' })).toBeVisible();
  await completeSignIn(page, hatchery.email);

  await expect(getTextbox(page, 'Batch code')).toHaveValue('PL15-0412');
});

test('an owner renames an approved facility with a reason', async ({ page, openApp }) => {
  await openApp(await createMember('plant'));
  await openTab(page, 'Profile');

  await clickButton(page, 'Edit');
  await getTextbox(page, 'Facility name').fill('Nhà máy Tân Thành');
  await getTextbox(page, 'Reason for the change').fill('New business licence');
  await clickButton(page, 'Save');
  await openTab(page, 'Home');

  await expect(page.getByRole('heading', { name: 'Nhà máy Tân Thành' })).toBeVisible();
});

test('deleting the account erases its email and opens Welcome', async ({ page, openApp }) => {
  const farm = await createMember('farm');
  await openApp(farm);
  await openTab(page, 'Profile');

  await clickButton(page, 'Delete account');
  await clickButton(page, 'Delete permanently');

  await expect(page.getByText('No account needed to trace')).toBeVisible();
  expect(runSql(`SELECT count(*) FROM user_account WHERE email = '${farm.email}'`)).toBe('0');
});
