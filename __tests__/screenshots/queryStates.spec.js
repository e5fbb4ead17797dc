import { signInAsDemo } from '../e2e/support/api';
import { clickButton, clickRow, findText, openTab } from '../e2e/support/pageSteps';
import { test } from './fixtures';

/** `url` matches the screen's request, and `openScreen` starts from a farm's Home. */
const SCREENS = {
  'handover-inbox': {
    url: /\/handovers\?/,
    openScreen: (page, t) => clickButton(page, t('home.inbox')),
  },
  ponds: {
    url: /\/ponds/,
    openScreen: (page, t) => clickButton(page, t('home.links.ponds')),
  },
  'mass-balance': {
    url: /\/mass-balance/,
    openScreen: (page, t) => clickButton(page, t('home.links.massBalance')),
  },
  'profile-staff': {
    url: /\/members/,
    openScreen: async (page, t) => {
      await openTab(page, t('common.tabs.profile'));
      await clickRow(page, t('profile.staff.title'));
    },
  },
  'search-facility': {
    url: /\/facilities\/[\da-f-]{36}/,
    openScreen: async (page, t) => {
      await openTab(page, t('common.tabs.search'));
      await page.getByRole('searchbox').fill('NCAN01');
      await clickRow(page, 'Trại giống Năm Căn');
    },
  },
};

for (const [name, { url, openScreen }] of Object.entries(SCREENS)) {
  test(`${name}-unavailable`, async ({ page, openApp, t, capture }) => {
    let disconnect;
    const disconnection = new Promise((resolve) => {
      disconnect = resolve;
    });
    await page.route(url, (route) => disconnection.then(() => route.abort()));
    await openApp(await signInAsDemo('farm'));
    await openScreen(page, t);
    await capture('loading');

    disconnect();
    await findText(page, t('common.states.offlineMessage')).last().waitFor();
    await capture('offline');
  });
}
