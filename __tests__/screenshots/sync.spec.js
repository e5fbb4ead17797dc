import {
  createFarmWithCollector,
  disconnectFarm,
  stockRemainingSeed,
} from '../e2e/support/handoverSteps';
import { clickButton, clickRow, fillField, findText, openTab } from '../e2e/support/pageSteps';
import { test } from './fixtures';

const queueStockingAndLog = async (page, t) => {
  await clickButton(page, t('home.links.farm_cycle'));
  await fillField(page, t('fields.labels.stockedQty'), '40000');
  await clickButton(page, t('common.actions.continue'));
  await findText(page, t('forms.photos.gallery')).waitFor();
  await clickButton(page, t('common.actions.continue'));
  await clickButton(page, t('forms.commit'));
  await clickButton(page, t('forms.receipt.nextSteps.addPondLog'));
  await fillField(page, t('fields.labels.salinityPpt'), '22');
  await fillField(page, t('fields.labels.waterLevelCm'), '80');
  await fillField(page, t('fields.labels.mortalityPct'), '0');
  await clickButton(page, t('forms.commit'));
  await clickButton(page, t('forms.review.confirm'));
  await clickButton(page, t('common.actions.done'));
};

test('sync-empty', async ({ page, openApp, t, capture }) => {
  await openApp((await createFarmWithCollector()).farm);
  await clickButton(page, t('sync.allSent'));
  await capture();
});

test('sync-queue', async ({ page, context, openApp, t, capture }) => {
  const chain = await createFarmWithCollector();
  await openApp(chain.farm);
  await disconnectFarm(page);
  await queueStockingAndLog(page, t);
  await capture('home-offline');

  await clickButton(page, t('sync.waiting', { count: 2 }));
  await capture('waiting');

  await stockRemainingSeed(chain, 15_000);
  await context.setOffline(false);
  await findText(page, t('sync.openDraft')).waitFor();
  await capture('refused');

  await clickButton(page, t('common.actions.close'));
  await page.getByRole('heading', { name: t('sync.title') }).waitFor({ state: 'detached' });
  await openTab(page, t('common.tabs.profile'));
  await clickRow(page, t('profile.signOut.action'));
  await capture('sign-out');
});
