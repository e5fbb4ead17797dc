import { I18n } from 'i18n-js';
import { createContext, useContext, useMemo } from 'react';

import { formatNumber } from '../utils/numbers';
import en from './en';
import vi from './vi';

/** Each language is named in itself, whatever the current locale. */
export const LANGUAGE_NAMES = { vi: 'Tiếng Việt', en: 'English' };

export const LOCALES = Object.keys(LANGUAGE_NAMES);

const i18n = new I18n({ vi, en });

// Vietnamese nouns have no plural form.
i18n.pluralization.register('vi', () => ['other']);

// `count` stays a number for plural selection and is printed with the locale's separators.
const { interpolate } = i18n;
i18n.interpolate = (instance, message, options) =>
  interpolate(
    instance,
    message,
    typeof options.count === 'number'
      ? { ...options, count: formatNumber(options.count, options.locale) }
      : options,
  );

export const createTranslator = (locale) => (key, options) => i18n.t(key, { ...options, locale });

const TranslationContext = createContext(null);

export const TranslationProvider = ({ locale, today, children }) => {
  const t = useMemo(() => createTranslator(locale), [locale]);
  // A new day re-renders every consumer, or a memoised row would keep its label "Today".
  const translation = useMemo(() => ({ t, locale, today }), [t, locale, today]);
  return <TranslationContext.Provider value={translation}>{children}</TranslationContext.Provider>;
};

/** @returns {{ t: (key: string, options?: object) => string, locale: 'vi' | 'en' }} */
export const useTranslation = () => useContext(TranslationContext);
