import { FACILITY_FIELDS, getEditableFields } from '../../../domain/facilityForm';
import { createResolver } from '../../../domain/validation';

const SEALED_FIELD_NAMES = ['name', 'district', 'lat', 'lng'];

/** Approval seals the public profile, so a later change to it is a correction. */
export const isProfileSealed = (facility) => facility.status !== 'pending';

export const getDefaultValues = ({ name, district, addressText, lat, lng }) => ({
  name,
  district,
  addressText,
  position: { lat, lng },
  reason: '',
});

/** Returns the API fields whose values differ from those of `facility`. */
export const getChanges = (facility, { name, district, addressText, position }) =>
  Object.fromEntries(
    Object.entries({ name, district, addressText, ...position }).filter(
      ([fieldName, value]) => value !== facility[fieldName],
    ),
  );

export const createEditResolver = (facility, t) =>
  createResolver([...getEditableFields(facility.role), FACILITY_FIELDS.reason], (values) => {
    const changes = getChanges(facility, values);
    const isCorrection =
      isProfileSealed(facility) && SEALED_FIELD_NAMES.some((name) => name in changes);
    return {
      reason: isCorrection && !values.reason && { message: t('profile.edit.reasonRequired') },
    };
  });
