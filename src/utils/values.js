/** Zero, false and the empty string count as values. */
export const hasValue = (value) => value !== null && value !== undefined;

export const toggleId = (ids, id) =>
  ids.includes(id) ? ids.filter((otherId) => otherId !== id) : [...ids, id];
