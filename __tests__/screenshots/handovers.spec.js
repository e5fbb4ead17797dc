import { signInAsDemo } from '../e2e/support/api';
import { createHarvestLot, createMember, inspectFacility } from '../e2e/support/factories';
import {
  createFarmWithCollector,
  createOpenHandover,
  disconnectFarm,
  FARM_NAME,
  PLANT_NAME,
} from '../e2e/support/handoverSteps';
import { clickButton, fillField, findText, openRow } from '../e2e/support/pageSteps';
import { test } from './fixtures';

test('handover-inbox', async ({ page, openApp, t, capture }) => {
  await openApp(await signInAsDemo('collector'));
  await clickButton(page, t('home.links.sent'));
  await capture('sent');
  await findText(page, new RegExp(`^${t('handovers.openHandovers.label')}$`)).click();
  await capture('open');
});

test('handover-empty', async ({ page, openApp, t, capture }) => {
  await openApp(await createMember('farm'));
  await clickButton(page, t('home.links.handOver'));
  await findText(page, t('handovers.form.emptyTitle')).waitFor();
  await capture('form');
  await clickButton(page, t('handovers.form.viewSent'));
  await capture('list');
});

test('handover-seed', async ({ page, openApp, t, capture }) => {
  await openApp(await signInAsDemo('hatchery'));
  await clickButton(page, t('home.links.handOver'));
  await page.getByRole('radio', { disabled: false }).first().click();
  await clickButton(page, t('handovers.form.findAnother'));
  await capture('search');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: t('common.roles.farm') })
    .first()
    .click();
  await fillField(page, t('handovers.form.quantity'), '100000');
  await capture('form');
  await clickButton(page, t('handovers.handOver'));
  await capture('confirmation');
});

test('handover-lot', async ({ page, context, openApp, t, capture }) => {
  const { farm, cycle, collector } = await createFarmWithCollector();
  await createHarvestLot(farm, cycle, { weightKg: 18 });
  await openApp(farm);
  await disconnectFarm(page);
  await clickButton(page, t('home.links.handOver'));
  await capture('form');
  await clickButton(page, t('handovers.handOver'));
  await clickButton(page, t('handovers.form.confirm', { quantity: '18 kg' }));
  await capture('waiting');

  await inspectFacility(collector.facility, 'suspend', 'Hết hạn giấy phép');
  await context.setOffline(false);
  await findText(page, t('handovers.refusals.send')).waitFor();
  await capture('refused');
});

test('handover-accept', async ({ page, openApp, t, capture }) => {
  await openApp((await createOpenHandover()).plant);
  await openRow(page, FARM_NAME);
  const acceptLabel = t('handovers.decision.accept', { quantity: '450 kg' });
  await fillField(page, t('handovers.decision.received.lot'), '450');
  await clickButton(page, acceptLabel);
  await capture('shortfall');
  await fillField(page, t('fields.labels.note'), 'Đá tan, tôm ráo nước khi cân lại');
  await clickButton(page, acceptLabel);
  await capture('done');
});

test('handover-reject', async ({ page, openApp, t, capture }) => {
  await openApp((await createOpenHandover()).plant);
  await openRow(page, FARM_NAME);
  await clickButton(page, t('handovers.decision.reject'));
  await fillField(page, t('fields.labels.reason'), 'Tôm mềm vỏ, không đủ lạnh');
  await capture('reason');
  await clickButton(page, t('handovers.rejection.confirm'));
  await capture('done');
});

test('handover-sent', async ({ page, openApp, t, capture }) => {
  await openApp((await createOpenHandover()).farm);
  await openRow(page, PLANT_NAME);
  await capture();
  await clickButton(page, t('handovers.cancellation.open'));
  await capture('cancel');
});
