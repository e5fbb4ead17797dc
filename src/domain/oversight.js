import { defineFields, WEIGHT } from './fieldDefinitions';
import { LOT_KINDS } from './recordKinds';
import { checkNotBefore, createError } from './validation';

export const NOTE_FIELDS = defineFields('InspectionRequest', {
  note: { type: 'note', textKey: 'findings' },
});

export const APPROVAL_FIELDS = defineFields('InspectionRequest', {
  note: { type: 'note', required: false },
});

export const SUSPENSION_FIELDS = defineFields('InspectionRequest', {
  note: { type: 'note', textKey: 'reason' },
});

export const RECALL_FIELDS = defineFields('RecallRequest', {
  reason: { type: 'note', textKey: 'publicReason' },
});

export const LIFT_FIELDS = defineFields('RecallLiftRequest', { reason: { type: 'note' } });

export const CERTIFICATE_FIELDS = defineFields('CertificateRequest', {
  scheme: { type: 'text' },
  number: { type: 'text', textKey: 'certificateNumber', isCode: true },
  issuer: { type: 'text' },
  validFrom: { type: 'date', allowsFuture: true },
  validUntil: { type: 'date', allowsFuture: true, periodStartField: 'validFrom' },
});

export const DISPATCH_FIELDS = defineFields('DispatchRequest', {
  buyerName: { type: 'text' },
  weightKg: WEIGHT,
  documentNumber: { type: 'text', isCode: true, required: false },
  dispatchedOn: { type: 'date' },
});

export const PERIOD_FIELDS = [
  { name: 'startDate', type: 'date', required: true },
  { name: 'endDate', type: 'date', required: true },
];

/** Returns the ledger's `subjectType` for a record of `kind`. */
export const getLedgerSubjectType = (kind) => (LOT_KINDS.includes(kind) ? 'lot' : kind);

export const checkCertificateRules = ({ validFrom, validUntil }) => ({
  validUntil: checkNotBefore(validUntil, [validFrom], 'before_start'),
});

export const checkPeriodRules = ({ startDate, endDate }) => ({
  endDate: checkNotBefore(endDate, [startDate], 'before_start'),
});

export const checkDispatchRules = ({ packedOn, availableQty }, { dispatchedOn, weightKg }) => ({
  dispatchedOn: checkNotBefore(dispatchedOn, [packedOn], 'before_packing'),
  weightKg: weightKg > availableQty && createError('exceeds_available', { limit: availableQty }),
});

/** Returns 'upcoming', 'valid' or 'expired'. All dates are YYYY-MM-DD, and both limits count. */
export const getCertificateValidity = ({ validFrom, validUntil }, today) => {
  if (today < validFrom) return 'upcoming';
  return today > validUntil ? 'expired' : 'valid';
};
