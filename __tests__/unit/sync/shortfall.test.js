import { getShortfall } from '../../../src/domain/handovers';

test.each([
  [500, 475, false],
  [500, 474.999, true],
  [18.2, 17.29, false],
  [100_000, 94_999, true],
])('%d sent and %d received needs a note: %s', (sentQty, receivedQty, needsNote) => {
  expect(getShortfall(sentQty, receivedQty).needsNote).toBe(needsNote);
});

test('a full delivery has no shortfall', () => {
  expect(getShortfall(500, 500)).toBeNull();
});
