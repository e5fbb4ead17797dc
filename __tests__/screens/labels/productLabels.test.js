import { fireEvent, screen } from '@testing-library/react-native';
import { createFakeBackend } from '../../../dev/fakes/backend';
import ProductLabels from '../../../src/screens/labels/productLabels';
import { pressButton } from '../../support/interactions';
import { renderScreen } from '../../support/renderScreen';
import { buildLabelRecord } from '../../support/traceFactories';

const renderLabels = (overrides) => {
  const backend = createFakeBackend();
  backend.reply('GET /records/:id', buildLabelRecord(overrides));
  return renderScreen(ProductLabels, {
    params: { recordId: 'product-1' },
    account: { facility: { role: 'plant' } },
    backend,
  });
};

const pressShare = () => pressButton('Share or print PDF');

test.each([
  [/A4 sheet/, { widthMm: 210, heightMm: 297 }],
  [/Single label/, { widthMm: 50, heightMm: 30 }],
])('%s shares a PDF of %j', async (name, expectedPageSize) => {
  const { device } = await renderLabels();
  fireEvent.press(await screen.findByRole('radio', { name }));

  await pressShare();

  expect(device.controls.sharedItems).toMatchObject([{ type: 'pdf', pageSize: expectedPageSize }]);
});

test('an English app prints a Vietnamese label', async () => {
  const { device } = await renderLabels();
  fireEvent.press(await screen.findByRole('radio', { name: 'Tiếng Việt' }));

  await pressShare();

  expect(device.controls.sharedItems[0].html).toContain('HSD <b>08/01/2029</b>');
});

test('a failed share is reported', async () => {
  const { device } = await renderLabels();
  jest.spyOn(device.sharing, 'sharePdf').mockRejectedValue({ code: 'share_failed' });

  await pressShare();

  expect(await screen.findByText(/Could not open sharing/)).toBeOnTheScreen();
});

test('an unreleased lot warns that customers cannot trace it', async () => {
  await renderLabels({ status: 'sealed' });

  expect(await screen.findByText(/customers find nothing until you release/)).toBeOnTheScreen();
});

test('a draft has no label to share', async () => {
  await renderLabels({ status: 'draft', traceCode: null, traceUrl: null });

  expect(await screen.findByText('No trace code yet')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Share or print PDF' })).toBeNull();
});
