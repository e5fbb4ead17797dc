import { EMPTY_BALANCES } from '../../../dev/fakes/backend';
import apiContract from '../../../src/domain/apiContract.json';
import { ACTIONS, listActionNames } from '../../../src/screens/records/recordDetail/actions';
import { buildRow } from '../../support/recordFactories';

const HELD_LOT = { id: 'record-1', status: 'received' };

const listActions = (record, role, balances, status = 'approved') =>
  listActionNames(record, { role, status }, { ...EMPTY_BALANCES, ...balances });

test("every server action is offered, except commit, which is the form's", () => {
  expect(apiContract.enums.RecordAction.filter((name) => !ACTIONS[name])).toEqual(['commit']);
});

test("orders the server's actions by prominence", () => {
  const batch = buildRow('seed_batch', { actions: ['close', 'correct', 'hand_over'] });

  expect(listActions(batch, 'hatchery')).toEqual(['hand_over', 'correct', 'close']);
});

test('a recalled product offers neither labels nor sharing', () => {
  const product = buildRow('product_lot', {
    status: 'released',
    isRecalled: true,
    actions: ['print_labels', 'export'],
  });

  expect(listActions(product, 'plant')).toEqual(['view_trace', 'export']);
});

describe("without the server's actions", () => {
  test.each([
    ['farm', ['hand_over']],
    ['transport', ['hand_over', 'add_trip', 'merge']],
    ['plant', ['process']],
  ])('a %s can use a lot that it holds for %j', (role, expected) => {
    expect(listActions(buildRow('harvest_lot'), role, { lots: [HELD_LOT] })).toEqual(expected);
  });

  test.each([{ status: 'in_transit' }, { isRecalled: true }])(
    'a lot with %j cannot be handed over',
    (state) => {
      expect(
        listActions(buildRow('harvest_lot'), 'farm', { lots: [{ ...HELD_LOT, ...state }] }),
      ).toEqual([]);
    },
  );

  test('a batch that failed its test cannot be handed over', () => {
    const seedBatches = [{ id: 'record-1', testResult: 'fail' }];

    expect(listActions(buildRow('seed_batch'), 'hatchery', { seedBatches })).toEqual([]);
  });

  test('a cycle takes harvests and logs', () => {
    const cycles = [{ id: 'record-1' }];

    expect(listActions(buildRow('farm_cycle'), 'farm', { cycles })).toEqual([
      'add_harvest',
      'add_pond_log',
    ]);
  });

  test('an open trip takes its arrival', () => {
    expect(listActions(buildRow('trip'), 'transport')).toEqual(['arrive']);
  });

  test.each([
    ['pending', ['edit', 'archive']],
    ['suspended', []],
  ])("a %s facility's draft offers %j", (status, expected) => {
    expect(listActions(buildRow('pond_log', { status: 'draft' }), 'farm', {}, status)).toEqual(
      expected,
    );
  });
});
