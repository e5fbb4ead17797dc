import {
  describeRecord,
  getRecordStatus,
} from '../../../src/components/lists/recordRow/recordText';
import { RECORD_KINDS } from '../../../src/domain/recordKinds';
import { createTranslator } from '../../../src/translations';
import { buildRow } from '../../support/recordFactories';

const translation = { t: createTranslator('en'), locale: 'en' };

test.each([
  ['seed_batch', 'PL15-0412', 'Black tiger shrimp', '2,000,000'],
  ['farm_cycle', 'Stocking', 'East pond', '60,000'],
  ['pond_log', 'Pond log', 'East pond', '22 ppt'],
  ['harvest_lot', 'RG-261214-1', 'East pond', '18.5 kg'],
  ['buyer_lot', 'CL-261214-1', 'From 1 lot', '450 kg'],
  ['trip', '69C-123.45', 'CL-261214-1', undefined],
  ['product_lot', 'Frozen black tiger', 'K7M2Q 9XW4A', '420 kg'],
])('describes a %s', (kind, title, subtitle, value) => {
  expect(describeRecord(buildRow(kind), translation)).toEqual({ title, subtitle, value });
});

test.each(Object.keys(RECORD_KINDS))('describes an empty %s draft by a title alone', (kind) => {
  expect(describeRecord({ kind }, translation)).toEqual({ title: expect.any(String) });
});

test('shows a temperature of zero', () => {
  expect(describeRecord(buildRow('trip', { tempC: 0 }), translation).value).toBe('0 °C');
});

test('shows the remainder of a partly sold batch', () => {
  const batch = buildRow('seed_batch', { availableQty: 400_000 });

  expect(describeRecord(batch, translation).value).toBe('400,000 left');
});

test("shows a farm its own balance instead of the hatchery's quantity", () => {
  const batch = buildRow('seed_batch', { availableQty: 0, counterpart: { role: 'hatchery' } });

  expect(describeRecord(batch, translation).value).toBe('0 left');
});

test.each([
  [{ status: 'draft', localState: 'waiting' }, 'waiting'],
  [{ status: 'released', isRecalled: true }, 'recalled'],
  [{ status: 'released', localState: null }, 'released'],
])('the status of %j is %s', (record, expected) => {
  expect(getRecordStatus(record)).toBe(expected);
});
