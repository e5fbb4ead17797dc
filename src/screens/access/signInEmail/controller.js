export const EMAIL_FIELD = { name: 'email', type: 'text' };

/** Keyboards capitalise the first letter and insert a space after a dot or a suggestion. */
export const normalizeEmail = (text) => text.replace(/\s/g, '').toLowerCase();

export const isPlausibleEmail = (text) => /^[^@]+@[^@.]+(\.[^@.]+)+$/.test(normalizeEmail(text));
