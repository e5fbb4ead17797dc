const EXIF_SIGNATURE = 'Exif\0\0';
const LITTLE_ENDIAN_MARK = 0x4949;
const ORIENTATION_TAG = 0x0112;
const ENTRY_SIZE = 12;
const VALUE_OFFSET = 8;

// Mirrored orientations (2, 4, 5 and 7) are turned upright and stay mirrored.
const DEGREES_BY_ORIENTATION = { 3: 180, 4: 180, 5: 90, 6: 90, 7: 270, 8: 270 };

const findOrientation = (tiff) => {
  const isLittleEndian = tiff.getUint16(0) === LITTLE_ENDIAN_MARK;
  const directoryOffset = tiff.getUint32(4, isLittleEndian);
  const entryCount = tiff.getUint16(directoryOffset, isLittleEndian);
  for (let index = 0; index < entryCount; index += 1) {
    const entryOffset = directoryOffset + 2 + index * ENTRY_SIZE;
    if (tiff.getUint16(entryOffset, isLittleEndian) === ORIENTATION_TAG) {
      return tiff.getUint16(entryOffset + VALUE_OFFSET, isLittleEndian);
    }
  }
  return undefined;
};

/**
 * Returns the clockwise degrees that turn a JPEG upright, or 0 without valid EXIF data.
 * `header` is the start of the file, one character per byte.
 */
export const parseExifRotation = (header) => {
  const signatureIndex = header.indexOf(EXIF_SIGNATURE);
  if (signatureIndex === -1) return 0;
  const tiffText = header.slice(signatureIndex + EXIF_SIGNATURE.length);
  const tiffBytes = Uint8Array.from(tiffText, (character) => character.charCodeAt(0));
  try {
    return DEGREES_BY_ORIENTATION[findOrientation(new DataView(tiffBytes.buffer))] ?? 0;
  } catch {
    // DataView throws when an offset points outside the header.
    return 0;
  }
};
