import { clampTransform, getSwipeOffset } from '../../../src/screens/forms/photoViewer/controller';

const VIEWPORT = { width: 400, height: 800 };

test('a zoomed photo cannot be dragged past its edges', () => {
  expect(clampTransform({ x: 900, y: -900, scale: 2 }, VIEWPORT)).toEqual({
    x: 200,
    y: -400,
    scale: 2,
  });
});

test.each([
  [0.5, 1],
  [9, 5],
])('a pinch to %d times is limited to %d', (scale, expectedScale) => {
  expect(clampTransform({ x: 0, y: 0, scale }, VIEWPORT).scale).toBe(expectedScale);
});

test.each([
  [-120, 1],
  [120, -1],
  [20, 0],
])('a drag of %d changes the photo index by %d', (distance, offset) => {
  expect(getSwipeOffset(distance)).toBe(offset);
});
