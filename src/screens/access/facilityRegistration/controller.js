import {
  FACILITY_CODE_LENGTH,
  FACILITY_FIELDS,
  getEditableFields,
  isValidFacilityCode,
  normalizeFacilityCode,
} from '../../../domain/facilityForm';
import { createResolver } from '../../../domain/validation';

export const EMPTY_VALUES = { name: '', code: '', district: '', addressText: '', position: null };

export const createRegistrationResolver = (role, t) => {
  if (role === 'agency') return createResolver(getEditableFields(role));
  const codeError = { message: t('access.facility.codeInvalid', FACILITY_CODE_LENGTH) };
  return createResolver([...getEditableFields(role), FACILITY_FIELDS.code], ({ code }) => ({
    code: code && !isValidFacilityCode(normalizeFacilityCode(code)) && codeError,
  }));
};

export const buildRegistration = (role, { name, code, district, addressText, position }) =>
  role === 'agency'
    ? { role, name }
    : { role, name, code: normalizeFacilityCode(code), district, addressText, ...position };
