export const locale = {
  /** Returns the ISO 639 code of the phone's language. Hermes has no Intl.Locale. */
  getLanguage: () => new Intl.DateTimeFormat().resolvedOptions().locale.split(/[-_]/)[0],
};
