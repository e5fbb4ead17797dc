import { screen } from '@testing-library/react-native';

import { advanceTime } from '../../support/clock';
import { pressButton } from '../../support/interactions';
import { buildAuditRun, LEDGER_HEAD } from '../../support/oversightFactories';
import { killApp } from '../../support/previousLaunch';
import { renderOversightRoute } from '../../support/renderOversight';

const NEXT_HEAD = { seq: 130, hash: 'b'.repeat(64) };
const CONFLICT_TITLE = 'The server disagrees with this phone’s checkpoint.';

const renderAudit = async (options) => {
  const view = await renderOversightRoute('LedgerAudit', options);
  await advanceTime(1000);
  return view;
};

const renderRun = (run) => renderAudit({ replies: { 'GET /audit/latest': { run } } });

/** Saves the checkpoint at seq 120, then restarts the app against the reply `comparison`. */
const renderComparison = async (comparison) => {
  const view = await renderAudit({ replies: { 'GET /ledger/checkpoint': comparison } });
  return renderAudit(await killApp(view));
};

const shareCheckpoint = async ({ device }) => {
  await pressButton('Share hash');
  return device.controls.sharedItems.at(-1).message.split('\n').at(-1);
};

test('a server without an audit run says so', async () => {
  await renderRun(null);

  expect(screen.getByText('No audit has run yet.')).toBeOnTheScreen();
});

test('a passed audit shows its event count', async () => {
  await renderRun(buildAuditRun());

  expect(screen.getByText('Nothing changed since sealing')).toBeOnTheScreen();
  expect(screen.getByText('1,250')).toBeOnTheScreen();
});

test('a failing event opens its record', async () => {
  const { navigations } = await renderRun(
    buildAuditRun([
      { reason: 'photo_altered', eventSeq: 42, subjectType: 'lot', subjectId: 'lot-1' },
    ]),
  );

  await pressButton(/A photo file was replaced/);

  expect(navigations).toEqual([{ name: 'RecordDetail', params: { recordId: 'lot-1' } }]);
});

test('a deleted event is listed without a link', async () => {
  await renderRun(
    buildAuditRun([{ reason: 'event_missing', eventSeq: 42, subjectType: null, subjectId: null }]),
  );

  expect(screen.getByText('This sealed event was deleted.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /was deleted/ })).toBeNull();
});

test('the first checkpoint is the head, shared as seq:hash', async () => {
  const view = await renderAudit();

  expect(await shareCheckpoint(view)).toBe(`120:${LEDGER_HEAD.hash}`);
});

test('the checkpoint advances after the server confirms the old one', async () => {
  const view = await renderComparison({ status: 'matches', head: NEXT_HEAD });

  expect(view.backend.getRequests('GET /ledger/checkpoint')[0].query.hash).toBe(LEDGER_HEAD.hash);
  expect(await shareCheckpoint(view)).toBe(`130:${NEXT_HEAD.hash}`);
});

test.each([
  ['differs', 130],
  ['missing', 110],
  ['matches', 110],
  ['matches', 120],
])(
  'the status %s with another head at seq %d warns and keeps the checkpoint',
  async (status, seq) => {
    const view = await renderComparison({ status, head: { ...NEXT_HEAD, seq } });

    expect(screen.getByText(CONFLICT_TITLE)).toBeOnTheScreen();
    expect(await shareCheckpoint(view)).toBe(`120:${LEDGER_HEAD.hash}`);
  },
);

test('a conflict survives an offline restart', async () => {
  const view = await renderComparison({ status: 'differs', head: NEXT_HEAD });
  view.backend.setOnline(false);

  await renderAudit(await killApp(view));

  expect(screen.getByText(CONFLICT_TITLE)).toBeOnTheScreen();
});

test('offline, the screen does not claim that the server agrees', async () => {
  const view = await renderAudit();
  view.backend.setOnline(false);

  await renderAudit(await killApp(view));

  expect(screen.getByText('Not compared with the server.')).toBeOnTheScreen();
  expect(screen.queryByText('The server agrees with this phone.')).toBeNull();
});

test('a conflicting checkpoint is replaced after a confirmation', async () => {
  const view = await renderComparison({ status: 'differs', head: NEXT_HEAD });

  await pressButton('Start a new checkpoint');
  await pressButton('Replace checkpoint');

  expect(await shareCheckpoint(view)).toBe(`130:${NEXT_HEAD.hash}`);
});

test('the ledger downloads as JSON Lines', async () => {
  const { device } = await renderAudit();

  await pressButton('Download ledger');

  expect(device.controls.sharedItems).toMatchObject([
    { url: 'http://api.test/ledger/export', fileName: 'ledger-2027-01-08.jsonl' },
  ]);
});
