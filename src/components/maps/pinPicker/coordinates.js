const DECIMAL_PLACES = 6;
const MAX_DEGREES = { lat: 90, lng: 180 };

// A coordinate has no thousands separator, so its comma or point is always the decimal separator.
const COORDINATE = /^[-+]?\d{1,3}(?:[.,]\d*)?$/;
// Map apps copy a position as "8.7591, 104.9936" or "8,7591; 104,9936".
const COORDINATE_PAIR = /^\s*(-?\d+[.,]\d+)\s*[,;\s]\s*(-?\d+[.,]\d+)\s*$/;

const roundDegrees = (degrees) => Number(degrees.toFixed(DECIMAL_PLACES));

export const roundPosition = ({ lat, lng }) => ({ lat: roundDegrees(lat), lng: roundDegrees(lng) });

export const isSamePosition = (first, second) =>
  first?.lat === second?.lat && first?.lng === second?.lng;

/** Returns the degrees in `text`, or null if it is no number in the range of `axis`. */
export const parseCoordinate = (text, axis) => {
  const compactText = text.replace(/[\s°]/g, '');
  if (!COORDINATE.test(compactText)) return null;
  const degrees = Number(compactText.replace(',', '.'));
  return Math.abs(degrees) <= MAX_DEGREES[axis] ? roundDegrees(degrees) : null;
};

export const parsePosition = (texts) => {
  const lat = parseCoordinate(texts.lat, 'lat');
  const lng = parseCoordinate(texts.lng, 'lng');
  return lat === null || lng === null ? null : { lat, lng };
};

/** Returns `texts` with `text` typed into the field of `axis`; a pasted pair fills both fields. */
export const applyTypedText = (texts, axis, text) => {
  const pair = COORDINATE_PAIR.exec(text);
  return pair ? { lat: pair[1], lng: pair[2] } : { ...texts, [axis]: text };
};
