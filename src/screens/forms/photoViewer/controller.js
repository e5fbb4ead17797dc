import { clampNumber } from '../../../utils/numbers';

const MAX_SCALE = 5;
const MIN_SWIPE_DISTANCE = 60;

/** Limits the zoom, and the offset so that the photo keeps covering the viewport of `size`. */
export const clampTransform = ({ x, y, scale: requestedScale }, { width, height }) => {
  const scale = clampNumber(requestedScale, 1, MAX_SCALE);
  const maxX = ((scale - 1) * width) / 2;
  const maxY = ((scale - 1) * height) / 2;
  return { x: clampNumber(x, -maxX, maxX), y: clampNumber(y, -maxY, maxY), scale };
};

/** Returns the change of the photo index for a horizontal drag of `distance`. */
export const getSwipeOffset = (distance) =>
  Math.abs(distance) < MIN_SWIPE_DISTANCE ? 0 : -Math.sign(distance);
