import { act, renderHook, waitFor } from '@testing-library/react-native';

import DataProvider from '../../../src/hooks/DataProvider';
import { DeviceProvider } from '../../../src/hooks/useDevice';
import useOutbox from '../../../src/hooks/useOutbox';
import useRecord from '../../../src/hooks/useRecord';
import useRecords from '../../../src/hooks/useRecords';
import { createEnvironment } from '../../support/environment';
import { buildHandover } from '../../support/handoverFactories';
import { buildDraft } from '../../support/queueFactories';

let device;
let backend;

const Providers = ({ children }) => (
  <DeviceProvider device={device}>
    <DataProvider transport={backend.transport}>{children}</DataProvider>
  </DeviceProvider>
);

const renderDataHook = async (useData) => {
  const view = renderHook(() => ({ ...useData(), ...useOutbox() }), { wrapper: Providers });
  await act(async () => {});
  return view;
};

beforeEach(async () => {
  ({ device, backend } = await createEnvironment({ account: {} }));
});

describe('offline after a restart, with a sealed harvest', () => {
  beforeEach(async () => {
    const { result, unmount } = await renderDataHook(useRecords);
    await act(() => result.current.commitDrafts([buildDraft('harvest_lot', 'lot-1')]));
    await act(async () => result.current.refetch());
    unmount();
    backend.setOnline(false);
  });

  test('a filter applies to the saved rows and to drafts', async () => {
    const { result } = await renderDataHook(() => useRecords({ status: 'sealed' }));

    await act(() => result.current.saveDraft(buildDraft('pond_log', 'log-1')));

    expect(result.current).toMatchObject({ data: [{ id: 'lot-1' }], isStale: true });
  });

  test('the record opens without a verification result', async () => {
    const { result } = await renderDataHook(() => useRecord('lot-1'));

    expect(result.current.data.weightKg).toBe(18.5);
    expect(result.current.data.badge).toBeUndefined();
  });

  test('a queued handover shows the lot in transit until it is cancelled', async () => {
    const { result } = await renderDataHook(() => useRecord('lot-1'));

    await act(() => result.current.sendHandovers([buildHandover()]));
    expect(result.current.data.status).toBe('in_transit');

    await act(() => result.current.cancelHandover(buildHandover()));
    expect(result.current.data.status).toBe('sealed');
  });
});

test('a queued record whose draft reached the server is listed once, as waiting', async () => {
  backend.refuse('POST /records/:id/commit', 503, 'database_unavailable');
  const { result } = await renderDataHook(useRecords);

  await act(() => result.current.commitDrafts([buildDraft('pond_log', 'log-1')]));
  await act(async () => result.current.refetch());

  expect(result.current.data).toMatchObject([{ id: 'log-1', localState: 'waiting' }]);
});

test('a record gets its verification once it is sealed', async () => {
  const { result } = await renderDataHook(() => useRecord('log-1'));

  await act(() => result.current.commitDrafts([buildDraft('pond_log', 'log-1')]));

  await waitFor(() => expect(result.current.data.badge).toBe('verified'));
});
