// Constructing Intl.NumberFormat is slow on Hermes, and lists format a number in every row.
const numberFormats = new Map();

const getNumberFormat = (locale, maximumFractionDigits) => {
  const key = `${locale}:${maximumFractionDigits}`;
  if (!numberFormats.has(key)) {
    numberFormats.set(key, new Intl.NumberFormat(locale, { maximumFractionDigits }));
  }
  return numberFormats.get(key);
};

/** `value` is a number or a decimal string such as '500.000'. */
export const formatNumber = (value, locale, maximumFractionDigits = 3) =>
  getNumberFormat(locale, maximumFractionDigits).format(Number(value));

export const formatSignedNumber = (value, locale, maximumFractionDigits) =>
  formatNumber(value, locale, maximumFractionDigits).replace('-', '−');

export const formatKg = (kilograms, locale) => `${formatNumber(kilograms, locale)} kg`;

export const formatPercent = (percent, locale) => `${formatNumber(percent, locale, 1)}%`;

export const formatTemperature = (celsius, locale) =>
  `${formatSignedNumber(celsius, locale, 1)} °C`;

export const clampNumber = (value, min, max) => Math.min(Math.max(value, min), max);
