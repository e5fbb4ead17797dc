import useDevice from './useDevice';
import usePreference from './usePreference';

/** The language follows the phone until the user chooses one. */
const useLocale = () => {
  const phoneLocale = useDevice().locale.getLanguage() === 'vi' ? 'vi' : 'en';
  const [locale, setLocale] = usePreference('locale', phoneLocale);
  return { locale, setLocale };
};

export default useLocale;
