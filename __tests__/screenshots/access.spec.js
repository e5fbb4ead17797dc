import { fillFacilityDetails, requestCode, submitInviteCode } from '../e2e/support/accessSteps';
import { signIn, signInAsDemo } from '../e2e/support/api';
import { runSql } from '../e2e/support/database';
import { createEmail, createMember } from '../e2e/support/factories';
import { clickButton, clickRow, getTextbox } from '../e2e/support/pageSteps';
import { expect, test } from './fixtures';

test('access-welcome', async ({ page, openApp, t, capture }) => {
  await openApp();
  await expect(page.getByText(t('access.welcome.noAccountNeeded'))).toBeVisible();
  await capture();
});

test('access-email', async ({ page, context, openApp, t, capture }) => {
  await openApp();
  await clickButton(page, t('access.signIn'));
  await capture();
  await requestCode(page, 'farm@example', t);
  await capture('invalid');
  await context.setOffline(true);
  await requestCode(page, 'farm@example.com', t);
  await expect(page.getByText(t('errors.network_error'))).toBeVisible();
  await capture('offline');
});

test('access-code', async ({ page, openApp, t, capture }) => {
  await openApp();
  await clickButton(page, t('access.signIn'));
  await requestCode(page, createEmail(), t);
  await getTextbox(page, t('access.code.label')).fill('48203');
  await capture();
  for (const code of ['code_invalid', 'code_expired', 'code_attempts_exceeded']) {
    await page.route('**/auth/verify', (route) => route.fulfill({ status: 401, json: { code } }));
    await getTextbox(page, t('access.code.label')).fill('48203917');
    await expect(page.getByText(t(`errors.${code}`))).toBeVisible();
    await capture(code);
  }
  await clickButton(page, t('access.code.resend'));
  await expect(page.getByText(t('access.code.resent'))).toBeVisible();
  await capture('resent');
});

test('access-onboarding', async ({ page, openApp, t, capture }) => {
  await openApp(await signIn(createEmail()));
  await expect(page.getByText(t('access.onboarding.title'))).toBeVisible();
  await capture();
  await clickRow(page, t('common.roles.agency'));
  await capture('agency');
});

test('access-registration', async ({ page, openApp, t, capture }) => {
  const { facility } = await signInAsDemo('farm');
  await openApp(await signIn(createEmail()));
  await clickRow(page, t('common.roles.farm'));
  await capture();
  await fillFacilityDetails(page, { name: 'Vuông tôm Tân Long', code: facility.code }, t);
  await page.getByRole('button', { name: t('map.useGps') }).dispatchEvent('click');
  await expect(page.getByText(t('map.gpsDenied'))).toBeVisible();
  await getTextbox(page, t('map.axes.lat')).fill('8.99');
  await getTextbox(page, t('map.axes.lng')).fill('105.2');
  await capture('location-denied');
  await clickButton(page, t('access.registration.submit'));
  await expect(page.getByText(t('errors.facility_code_taken'))).toBeInViewport();
  await capture('code-taken');
  await clickButton(page, t('common.actions.back'));
  await capture('discard');
});

test('access-join', async ({ page, openApp, t, capture }) => {
  const owner = await createMember('farm', { status: 'pending' });
  const invites = { expired: await owner.post('/invites'), used: await owner.post('/invites') };
  runSql(`UPDATE invite SET expires_at = now() WHERE code = '${invites.expired.code}'`);
  await (await signIn(createEmail())).post(`/invites/${invites.used.code}/use`);
  await openApp(await signIn(createEmail()));
  await clickRow(page, t('access.onboarding.joinTitle'));
  await capture();
  for (const [state, { code }] of Object.entries(invites)) {
    await submitInviteCode(page, code, t);
    await expect(page.getByText(t(`errors.invite_${state}`))).toBeVisible();
    await capture(state);
  }
});

test('access-sign-in-again', async ({ page, openApp, t, capture }) => {
  const farm = await createMember('farm', { status: 'pending', name: 'Vuông tôm Tân Long' });
  await openApp(farm);
  await expect(page.getByText(farm.facility.name)).toBeVisible();
  await farm.post('/auth/sign-out');
  await page.reload();
  await expect(page.getByText(t('access.expired.lead'), { exact: true })).toBeVisible();
  await capture();
  await clickButton(page, t('common.actions.close'));
  await capture('postponed');
});

test('access-account-offline', async ({ page, openApp, t, capture }) => {
  await page.route('**/me', (route) => route.abort());
  await openApp(await signInAsDemo('farm'));
  await expect(page.getByText(t('common.states.offlineTitle'))).toBeVisible();
  await capture();
});
