import { PROVINCES } from '../../../domain/districts';
import { foldText } from '../../../utils/text';

export const ROLES = ['hatchery', 'farm', 'transport', 'plant'];
export const STATUSES = ['pending', 'approved', 'suspended'];
export const NO_FILTERS = { role: '', district: '', status: '' };

const DISTRICTS = PROVINCES.flatMap(({ name: province, districts }) =>
  districts.map((name) => ({ id: `${name}, ${province}`, name, province })),
);

/** Returns the query parameters for `filters`, without the blank ones. */
export const buildSearchParams = (filters) =>
  Object.fromEntries(
    Object.entries(filters)
      .map(([name, value]) => [name, value.trim()])
      .filter(([, value]) => value !== ''),
  );

/** Returns the districts whose name or province has `text`, ignoring case and diacritics. */
export const filterDistricts = (text) => {
  const foldedText = foldText(text);
  return foldedText ? DISTRICTS.filter(({ id }) => foldText(id).includes(foldedText)) : DISTRICTS;
};

/** `query.data` outlives its search: it may stay while the next one loads, but not if that fails. */
export const dropStaleResults = (query) => (query.error ? { ...query, data: undefined } : query);
