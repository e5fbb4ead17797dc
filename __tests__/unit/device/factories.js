import encodeQR from 'qr';

/** Returns the RGBA pixels of a QR code that holds `text`. */
export const createQrPixels = (text) => {
  const rows = encodeQR(text, 'raw', { scale: 4, border: 4 });
  const channels = rows
    .flat()
    .flatMap((isDark) => (isDark ? [0, 0, 0, 255] : [255, 255, 255, 255]));
  return { width: rows.length, height: rows.length, data: Uint8Array.from(channels) };
};

/** Returns the start of a JPEG, one character per byte, whose second EXIF entry is `orientation`. */
export const createExifHeader = (orientation, { isLittleEndian = false } = {}) => {
  const tiff = new DataView(new ArrayBuffer(34));
  tiff.setUint16(0, isLittleEndian ? 0x4949 : 0x4d4d);
  tiff.setUint32(4, 8, isLittleEndian);
  tiff.setUint16(8, 2, isLittleEndian);
  tiff.setUint16(10, 0x010f, isLittleEndian);
  tiff.setUint16(22, 0x0112, isLittleEndian);
  tiff.setUint16(30, orientation, isLittleEndian);
  return `\xFF\xD8\xFF\xE1\x00\x2AExif\0\0${String.fromCharCode(...new Uint8Array(tiff.buffer))}`;
};
