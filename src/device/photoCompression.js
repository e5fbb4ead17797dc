import { DeviceError } from './deviceError';

// 10 s at 200 kbit/s, which leaves a margin within the 15 s request timeout.
const MAX_PHOTO_BYTES = 250_000;
export const MAX_PHOTO_SIDE = 1280;

const ENCODINGS = [
  { maxSide: MAX_PHOTO_SIDE, quality: 70 },
  { maxSide: 1024, quality: 60 },
  { maxSide: 800, quality: 50 },
  { maxSide: 640, quality: 40 },
];

/** Scales a size down until its longer side is at most `maxSide`. Never scales up. */
export const fitSize = ({ width, height }, maxSide) => {
  const scale = Math.min(1, maxSide / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
};

/**
 * Calls `encodeJpeg({ width, height, quality })` with decreasing values and returns its first
 * result whose `byteCount` is at most MAX_PHOTO_BYTES.
 */
export const compressPhoto = async (sourceSize, encodeJpeg) => {
  for (const { maxSide, quality } of ENCODINGS) {
    const jpeg = await encodeJpeg({ ...fitSize(sourceSize, maxSide), quality });
    if (jpeg.byteCount <= MAX_PHOTO_BYTES) return jpeg;
  }
  throw new DeviceError('photo_too_large', `Every encoding exceeds ${MAX_PHOTO_BYTES} bytes`);
};
