import decodeQR from 'qr/decode.js';

/** Returns the text of the first QR code in RGBA pixels, or null if none is readable. */
export const decodeQrPixels = ({ width, height, data }) => {
  try {
    return decodeQR({ width, height, data });
  } catch {
    // The library reports a frame without a code by throwing.
    return null;
  }
};
