import { signInAsDemo } from '../e2e/support/api';
import { createChain, getDateFromToday } from '../e2e/support/factories';
import { FARM_NAME, PLANT_NAME } from '../e2e/support/handoverSteps';
import { openRecord, selectMenuAction } from '../e2e/support/oversightSteps';
import { clickButton, fillField, findText } from '../e2e/support/pageSteps';
import { test } from './fixtures';

const BUYER_NAME = 'Công ty nhập khẩu mẫu';

const createDispatchedChain = async () => {
  const chain = await createChain({
    farmFields: { name: FARM_NAME },
    plantFields: { name: PLANT_NAME },
  });
  await chain.plant.post(`/records/${chain.product.id}/dispatches`, {
    buyerName: BUYER_NAME,
    dispatchedOn: getDateFromToday(0),
    weightKg: 120,
    documentNumber: 'HD-0088',
  });
  return chain;
};

test('recall', async ({ page, openApp, t, capture }) => {
  const { seedBatch } = await createDispatchedChain();
  await openApp(await signInAsDemo('inspector'));
  await openRecord(page, seedBatch, t);
  await clickButton(page, t('records.actions.trace_forward'));
  await findText(page, BUYER_NAME).waitFor();
  await capture('forward-trace');

  await clickButton(page, t('records.actions.recall'));
  await findText(page, t('reports.recall.preview')).waitFor();
  await fillField(page, t('fields.labels.publicReason'), 'Tôm giống nhiễm bệnh đốm trắng');
  await capture('preview');
  await clickButton(page, t('reports.recall.confirm'));
  await findText(page, t('reports.recall.done')).waitFor();
  await capture('sealed');

  await page.goto('/');
  await clickButton(page, t('home.links.recalls'));
  await findText(page, t('reports.recalls.viewAffected')).first().waitFor();
  await capture('list');
  await clickButton(
    page.getByRole('group', { name: seedBatch.batchCode }),
    t('reports.lift.label'),
  );
  await fillField(page, t('fields.labels.reason'), 'Xét nghiệm lại cho kết quả âm tính');
  await clickButton(page, t('reports.lift.confirm'));
  await page.getByRole('radio', { name: t('reports.recalls.lifted.name') }).click();
  await page.getByRole('group', { name: seedBatch.batchCode }).waitFor();
  await capture('lifted');
});

test('product', async ({ page, openApp, t, capture }) => {
  const { plant, product } = await createDispatchedChain();
  for (const [actionName, textKey] of [
    ['dispatch', 'reports.dispatch.notice'],
    ['export', 'reports.export.disclaimer'],
    ['recall', 'reports.forward.dispatchedTo'],
  ]) {
    await openApp(plant);
    await openRecord(page, product, t);
    await selectMenuAction(page, actionName, t);
    await findText(page, t(textKey)).waitFor();
    await capture(actionName);
  }
});

test('mass-balance', async ({ page, openApp, t, capture }) => {
  await openApp(await signInAsDemo('plant'));
  await clickButton(page, t('home.links.massBalance'));
  await findText(page, t('reports.balance.share')).waitFor();
  await capture();
  await findText(page, t('reports.balance.explanation')).scrollIntoViewIfNeeded();
  await capture('explanation');
  await page.getByRole('radio', { name: t('reports.balance.presets.custom') }).click();
  await capture('custom');
});
