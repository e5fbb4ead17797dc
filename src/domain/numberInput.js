const SIGNED_DIGITS = /^([+\-−–]?)([\d.,]*)$/;

// A keypad offers whichever separator the phone's region uses, so both conventions are read in
// both languages. A thousands separator counts only between complete groups of three digits.
const NUMBER_CONVENTIONS = [
  /^(\d*|[1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d*))?$/,
  /^(\d*|[1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d*))?$/,
];

/** Returns each distinct `{ value, decimalCount }` that `digits` can mean, largest first. */
const listInterpretations = (digits, isNegative) => {
  const decimalCountByValue = new Map();
  for (const match of NUMBER_CONVENTIONS.map((pattern) => pattern.exec(digits)).filter(Boolean)) {
    const [, integerPart, fractionPart = ''] = match;
    const magnitude = Number(`0${integerPart.replace(/[.,]/g, '')}.${fractionPart}`);
    const value = isNegative && magnitude > 0 ? -magnitude : magnitude;
    decimalCountByValue.set(value, fractionPart.replace(/0+$/, '').length);
  }
  return [...decimalCountByValue]
    .map(([value, decimalCount]) => ({ value, decimalCount }))
    .sort((first, second) => Math.abs(second.value) - Math.abs(first.value));
};

/**
 * Parses typed text to `{ value }` (null when blank) or `{ error: { code, params } }`.
 * A number is returned unchanged. `min` and `max` only disambiguate text such as "1.250";
 * the caller checks the range.
 */
export const parseNumber = (input, { decimals = 0, min = -Infinity, max = Infinity } = {}) => {
  if (typeof input === 'number') return { value: input };

  const match = SIGNED_DIGITS.exec((input ?? '').replace(/\s(?=\d{3}(?!\d))/g, '').trim());
  if (match?.[2] === '') return { value: null };

  const interpretations =
    match && /\d/.test(match[2])
      ? listInterpretations(match[2], !['', '+'].includes(match[1]))
      : [];
  if (interpretations.length === 0) return { error: { code: 'not_a_number' } };

  const values = interpretations
    .filter(({ decimalCount }) => decimalCount <= decimals)
    .map(({ value }) => value);
  if (values.length === 0) {
    return decimals === 0
      ? { error: { code: 'not_whole' } }
      : { error: { code: 'too_many_decimals', params: { count: decimals } } };
  }

  const candidates = values.filter((value) => value >= min && value <= max);
  if (decimals === 0 || candidates.length === 0) return { value: values[0] };
  if (candidates.length === 1) return { value: candidates[0] };
  return { error: { code: 'ambiguous_number', params: { candidates } } };
};

/** Returns the text of a number input. A number is written without thousands separators. */
export const toInputText = (input, locale) =>
  typeof input === 'number'
    ? String(input).replace('.', locale === 'vi' ? ',' : '.')
    : (input ?? '');

export const toggleSign = (text) =>
  /^\s*[-−–]/.test(text) ? text.trimStart().slice(1) : `-${text.trimStart().replace('+', '')}`;
