import { screen } from '@testing-library/react-native';

import { createFakeBackend } from '../../../dev/fakes/backend';
import ListRow from '../../../src/components/lists/listRow';
import SyncIndicator from '../../../src/screens/common/syncIndicator';
import { FARM } from '../../support/facilityFactories';
import { pressButton } from '../../support/interactions';
import { buildDraft, buildOperation, createDeviceWithQueue } from '../../support/queueFactories';
import { renderScreen } from '../../support/renderScreen';

jest.mock('../../../src/components/lists/listRow', () =>
  jest.fn(jest.requireActual('../../../src/components/lists/listRow').default),
);

test("sending one operation does not re-render another operation's row", async () => {
  const backend = createFakeBackend();
  const putLog = jest.fn().mockRejectedValue(new Error('Connection reset'));
  backend.reply('PUT /records/log-1', putLog);
  const device = await createDeviceWithQueue([
    buildOperation('commit', buildDraft('pond_log', 'log-1')),
    buildOperation('pond', { id: 'pond-1', name: 'East pond' }, { status: 'refused' }),
  ]);
  await renderScreen(SyncIndicator, { backend, device, account: { facility: FARM } });
  await pressButton('1 to fix');
  putLog.mockImplementation((request, next) => next());
  ListRow.mockClear();

  await pressButton('Send now');

  expect(screen.queryByText('Pond log')).toBeNull();
  expect(ListRow.mock.calls.map(([{ title }]) => title)).not.toContain('Pond details');
});
