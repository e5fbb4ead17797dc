import Config from 'react-native-config';

const readUrl = (name) => {
  const url = Config[name]?.trim() ?? '';
  if (!/^https?:\/\/[^\s/]+/.test(url)) {
    throw new Error(`${name} in .env must be an http(s) URL, but is "${url}"`);
  }
  return url.replace(/\/+$/, '');
};

/** Returns the settings that the native build took from .env. */
export const readSettings = () => ({
  apiUrl: readUrl('API_URL'),
  publicUrl: readUrl('PUBLIC_URL'),
});
