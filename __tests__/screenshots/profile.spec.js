import { signIn, signInAsDemo } from '../e2e/support/api';
import { createEmail, createMember } from '../e2e/support/factories';
import { clickButton, clickRow, openTab } from '../e2e/support/pageSteps';
import { expect, test as baseTest } from './fixtures';

const test = baseTest.extend({
  openProfile: ({ page, openApp, t }, provide) =>
    provide(async (account) => {
      await openApp(account);
      await openTab(page, t('common.tabs.profile'));
    }),
});

const ROW_KEYS_BY_STATE = {
  name: 'profile.name.edit',
  language: 'profile.language',
  about: 'profile.about.title',
  'sign-out': 'profile.signOut.action',
  deletion: 'profile.deletion.action',
};

test('profile', async ({ page, openProfile, t, capture }) => {
  await openProfile(await signInAsDemo('farm'));
  await capture();
  await clickButton(page, t('common.actions.edit'));
  await capture('facility-edit');
});

for (const [state, rowKey] of Object.entries(ROW_KEYS_BY_STATE)) {
  test(`profile-${state}`, async ({ page, openProfile, t, capture }) => {
    await openProfile(await signInAsDemo('farm'));
    await clickRow(page, t(rowKey));
    await capture();
  });
}

test('profile-licenses', async ({ page, openProfile, t, capture }) => {
  await openProfile(await signInAsDemo('farm'));
  await clickRow(page, t('profile.about.title'));
  await clickRow(page, t('profile.about.licenses'));
  await capture();
  await clickRow(page, 'Be Vietnam Pro');
  await capture('text');
});

test('profile-staff', async ({ page, openProfile, t, capture }) => {
  const owner = await createMember('farm', { status: 'pending' });
  await openProfile(owner);
  await clickRow(page, t('profile.staff.title'));
  await expect(page.getByText(t('profile.staff.emptyTitle'))).toBeVisible();
  await capture('empty');

  await clickButton(page, t('profile.invite.create'));
  await expect(page.getByRole('dialog')).toBeVisible();
  await capture('invite');
  await clickButton(page, t('common.actions.close'));

  const staff = await signIn(createEmail());
  await staff.post(`/invites/${(await owner.post('/invites')).code}/use`);
  await expect(page.getByText(staff.email)).toBeVisible();
  await capture();
  await clickButton(page, t('profile.staff.remove', { name: staff.email }));
  await capture('remove');
});

test('profile-leave', async ({ page, openProfile, t, capture }) => {
  const owner = await createMember('farm');
  const staff = await signIn(createEmail());
  await staff.post(`/invites/${(await owner.post('/invites')).code}/use`);
  await openProfile(staff);
  await clickRow(page, t('profile.leave.action'));
  await capture();
});
