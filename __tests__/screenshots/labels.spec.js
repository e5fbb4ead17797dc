import { createChain } from '../e2e/support/factories';
import { openLabels } from '../e2e/support/traceSteps';
import { test } from './fixtures';

test('labels', async ({ page, openApp, t, capture }) => {
  const name = 'Công ty Cổ phần Chế biến Thủy sản Xuất khẩu Rừng Đước';
  const { plant, product } = await createChain({ plantFields: { name } });
  await openApp(plant);
  await openLabels(page, product, t);
  await page.getByRole('button', { name: t('labels.share') }).waitFor();
  await capture();
});
