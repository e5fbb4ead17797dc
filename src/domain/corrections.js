import { defineFields } from './fieldDefinitions';
import { checkOwnRules } from './recordRules';
import { createInputWeightField, getFormFields, toApiFields, toFormValues } from './recordValues';
import { validateValues } from './validation';

const [REASON_FIELD] = defineFields('CorrectionRequest', {
  reason: { type: 'note', textKey: 'correctionReason' },
});

/**
 * Returns the correctable fields of `record`, then the reason. A first arrival is an event of its
 * own, so `arriveAt` is correctable only once it is sealed.
 */
export const getCorrectionFields = (record) => [
  ...getFormFields(record.kind)
    .filter(({ name, correctable }) => correctable && (name !== 'arriveAt' || record.arriveAt))
    .map((field) => (field.name === 'arriveAt' ? { ...field, required: true } : field)),
  REASON_FIELD,
];

/** The server refuses a new weight for a lot that is in a handover or has another holder. */
export const isWeightLocked = ({ status, facility, holder }) =>
  status === 'in_transit' || Boolean(holder && holder.id !== facility.id);

export const validateCorrection = (record, formValues) => {
  const { lotIds } = formValues;
  const weightFields = (record.inputs ?? []).map(({ lotId }) => createInputWeightField(lotId));
  const fields = [...weightFields, ...getCorrectionFields(record)];
  const { values, errors } = validateValues(fields, formValues, (parsedValues) =>
    checkOwnRules(record.kind, { ...parsedValues, lotIds }),
  );
  return { values: { ...values, lotIds }, errors };
};

/** Returns the API fields whose parsed `values` differ from the sealed `record`. */
export const getChanges = (record, values) => {
  const sealedValues = toFormValues(record.kind, record);
  const sealedFields = toApiFields(record.kind, sealedValues);
  const correctedFields = toApiFields(record.kind, { ...sealedValues, ...values });
  return Object.fromEntries(
    Object.entries(correctedFields).filter(
      ([name, value]) => JSON.stringify(value) !== JSON.stringify(sealedFields[name]),
    ),
  );
};
