import { createFakeBackend } from '../../dev/fakes/backend';
import { createMemoryDevice } from '../../dev/fakes/device/memoryDevice';

/**
 * Returns the fake device and backend of one test. `account` holds the options of
 * `backend.signIn`; without it nobody is signed in. `locale` is the phone's language.
 */
export const createEnvironment = async ({
  device = createMemoryDevice(),
  backend = createFakeBackend(),
  account,
  locale,
} = {}) => {
  if (locale) jest.spyOn(device.locale, 'getLanguage').mockReturnValue(locale);
  if (account) await backend.signIn(device, account);
  return { device, backend };
};
