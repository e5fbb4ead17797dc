// eslint-disable-next-line import/extensions -- The package exports this path with its extension.
import decodeQR from 'qr/decode.js';

// Hermes has no TextDecoder, which the library uses by default. Trace URLs are ASCII.
const decodeLatin1 = (bytes) => String.fromCharCode(...bytes);

/** Returns the text of the first QR code in RGBA pixels, or null if none is readable. */
export const decodeQrPixels = ({ width, height, data }) => {
  try {
    return decodeQR({ width, height, data }, { textDecoder: decodeLatin1 });
  } catch {
    // The library reports a frame without a code by throwing.
    return null;
  }
};
