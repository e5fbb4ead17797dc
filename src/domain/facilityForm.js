import { foldText } from '../utils/text';
import apiContract from './apiContract.json';

const { BusinessRegistration: LIMITS, FacilityUpdate: UPDATE_LIMITS } = apiContract.limits;

export const FACILITY_CODE_LENGTH = { min: LIMITS.code.minLength, max: LIMITS.code.maxLength };

export const FACILITY_FIELDS = {
  name: { name: 'name', type: 'text', required: true, maxLength: LIMITS.name.maxLength },
  code: { name: 'code', type: 'text', required: true, isCode: true },
  district: { name: 'district', type: 'choice', required: true },
  addressText: {
    name: 'addressText',
    type: 'text',
    required: true,
    maxLength: LIMITS.addressText.maxLength,
  },
  position: { name: 'position', type: 'position', required: true },
  reason: { name: 'reason', type: 'note', maxLength: UPDATE_LIMITS.reason.maxLength },
};

/** An agency has only a name. The code is set at registration and never changes. */
export const getEditableFields = (role) => {
  const { name, district, addressText, position } = FACILITY_FIELDS;
  return role === 'agency' ? [name] : [name, district, addressText, position];
};

/** Ignores case, diacritics, spaces and hyphens: "rạch gốc-01" is "RACHGOC01". */
export const normalizeFacilityCode = (text) => foldText(text).replace(/[ -]/g, '').toUpperCase();

export const isValidFacilityCode = (code) =>
  new RegExp(LIMITS.code.pattern).test(code) &&
  code.length >= FACILITY_CODE_LENGTH.min &&
  code.length <= FACILITY_CODE_LENGTH.max;
