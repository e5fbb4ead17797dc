import { act, screen, waitFor } from '@testing-library/react-native';

import { createFakeBackend, hangRequest } from '../../../dev/fakes/backend';
import RecordDetail from '../../../src/screens/records/recordDetail';
import { saveDraft } from '../../../src/sync/drafts';
import { pressButton } from '../../support/interactions';
import { runPreviousLaunch } from '../../support/previousLaunch';
import { buildDraft } from '../../support/queueFactories';
import { renderScreen } from '../../support/renderScreen';
import { commitDraft } from '../../support/syncApp';

const DRAFT = { ...buildDraft('harvest_lot', 'lot-1', { weightKg: 500 }), isListed: true };

const reopenDetailAfter = async (steps) => {
  const backend = createFakeBackend();
  const { device } = await runPreviousLaunch(backend, steps);
  return renderScreen(RecordDetail, { device, backend, params: { recordId: 'lot-1' } });
};

const commitWithoutReply = async (app) => {
  app.backend.reply('POST /records/:id/commit', async (request, next) => {
    const reply = await next(request);
    return app.isKilled() ? reply : hangRequest(request);
  });
  await app.dispatch(commitDraft(DRAFT));
  await app.setOnline(false);
};

test('a draft opens in the form', async () => {
  const { navigations } = await reopenDetailAfter((app) => app.dispatch(saveDraft(DRAFT)));

  await pressButton('Edit draft');

  expect(navigations).toEqual([
    { name: 'RecordForm', params: { kind: 'harvest_lot', recordId: 'lot-1' } },
  ]);
});

test('archiving a draft returns to the previous screen', async () => {
  const { navigation } = await reopenDetailAfter((app) => app.dispatch(saveDraft(DRAFT)));

  await pressButton('Archive');
  await pressButton('Archive draft');

  await waitFor(() => expect(navigation.getCurrentRoute().name).toBe('Previous'));
});

describe('a lot committed just before the app was killed', () => {
  test('is read-only under "Waiting to seal"', async () => {
    await reopenDetailAfter(commitWithoutReply);

    expect(await screen.findByText('Waiting to seal')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Edit draft|Archive/ })).toBeNull();
  });

  test('is sealed once, at its weight, after reconnecting', async () => {
    const { device, backend } = await reopenDetailAfter(commitWithoutReply);

    backend.setOnline(true);
    await act(async () => device.controls.setOnline(true));

    expect(await screen.findByText('Verified')).toBeOnTheScreen();
    expect(screen.getByText('500 kg')).toBeOnTheScreen();
    expect(backend.events).toHaveLength(1);
  });

  test('can be handed over offline', async () => {
    const { navigations } = await reopenDetailAfter(commitWithoutReply);

    await pressButton('Hand over');

    expect(navigations).toEqual([
      { name: 'HandoverForm', params: { subjectType: 'lot', subjectId: 'lot-1' } },
    ]);
  });
});

test('a refused commit shows the reason and is editable again', async () => {
  await reopenDetailAfter((app) => {
    app.backend.refuse('POST /records/:id/commit', 422, 'facility_not_approved');
    return app.dispatch(commitDraft(DRAFT));
  });

  expect(await screen.findByText('Facility not yet approved')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Edit draft' })).toBeOnTheScreen();
});

test('offline, a sealed record is not shown as Verified', async () => {
  await reopenDetailAfter(async (app) => {
    await app.dispatch(commitDraft(DRAFT));
    await app.setOnline(false);
  });

  expect(
    await screen.findByText('Connect to verify this record and see its history.'),
  ).toBeOnTheScreen();
  expect(screen.queryByText('Verified')).toBeNull();
});
