import { formatNumber } from '../utils/numbers';
import { POND_FIELDS } from './recordKinds';
import { createError, validateValues } from './validation';

export const SQUARE_METERS_PER_HECTARE = 10_000;
const MIN_AREA_M2 = 100;

/** Whether `area` is too small for a pond in square metres, which means that it is in hectares. */
export const isAreaInHectares = (area) => area > 0 && area < MIN_AREA_M2;

export const formatHectares = (areaM2, locale) =>
  `${formatNumber(areaM2 / SQUARE_METERS_PER_HECTARE, locale, 4)} ha`;

export const toPondValues = (pond) => ({
  name: pond?.name ?? '',
  areaM2: pond?.areaM2 ?? '',
  mangroveCoverPct: pond?.mangroveCoverPct ?? '',
  position: pond ? { lat: pond.lat, lng: pond.lng } : null,
});

/** Forms show a pond by its name alone, so the name must differ from those of `otherPonds`. */
export const validatePond = (formValues, otherPonds) =>
  validateValues(POND_FIELDS, formValues, ({ name, areaM2 }) => ({
    areaM2: isAreaInHectares(areaM2) && createError('area_in_hectares'),
    name:
      otherPonds.some((pond) => pond.name.toLowerCase() === name?.toLowerCase()) &&
      createError('pond_name_taken'),
  }));

export const toPondRequest = (id, { position, ...values }) => ({ id, ...values, ...position });
