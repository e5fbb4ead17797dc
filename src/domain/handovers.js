import { formatKg, formatNumber } from '../utils/numbers';
import apiContract from './apiContract.json';
import { sumKilograms, toGrams } from './quantities';

export const SHORTFALL_LIMIT_PERCENT = apiContract.constants.shortfallNotePercent;

export const RECEIVER_ROLES = {
  hatchery: ['farm'],
  farm: ['transport', 'plant'],
  transport: ['plant'],
  plant: [],
};

/** Returns the handover lists that a facility of `role` can have entries in. */
export const listDirections = (role) => [
  ...(Object.values(RECEIVER_ROLES).flat().includes(role) ? ['incoming'] : []),
  ...(RECEIVER_ROLES[role].length > 0 ? ['sent'] : []),
];

export const formatQuantity = (subjectType, quantity, locale) =>
  subjectType === 'seed' ? formatNumber(quantity, locale) : formatKg(quantity, locale);

/** Returns null when nothing is missing. Integer arithmetic keeps an exact 5% within the limit. */
export const getShortfall = (sentQty, receivedQty) => {
  if (!receivedQty || receivedQty < 0 || receivedQty >= sentQty) return null;
  const quantity = sumKilograms([sentQty, -receivedQty]);
  return {
    quantity,
    percent: (100 * quantity) / sentQty,
    needsNote: toGrams(quantity) * 100 > toGrams(sentQty) * SHORTFALL_LIMIT_PERCENT,
  };
};

export const getHandoverStatus = (handover) => handover.localState ?? handover.status;

export const getCounterpart = (handover, facilityId) =>
  handover.toFacilityId === facilityId ? handover.fromFacility : handover.toFacility;

/** Returns the error code that keeps a batch or lot from moving, or undefined. */
export const findBlockingCode = ({ isRecalled, testResult }) => {
  if (isRecalled) return 'record_recalled';
  return testResult === 'fail' ? 'seed_test_failed' : undefined;
};
