import { camera } from './camera';
import DatePicker from './datePicker';
import { gallery } from './gallery';
import { locale } from './locale';
import { createLocation } from './location';
import { createNetwork } from './network';
import { photoFiles } from './photoFiles';
import { readSettings } from './settings';
import { sharing } from './sharing';
import { storage } from './storage';
import { tokenStore } from './tokenStore';

/** Creates the phone's adapters. The rest of the app reaches them through useDevice(). */
export const createPhoneDevice = () => {
  const settings = readSettings();
  return {
    settings,
    storage,
    tokenStore,
    locale,
    network: createNetwork(settings.apiUrl),
    location: createLocation(),
    camera,
    gallery,
    photoFiles,
    DatePicker,
    sharing,
  };
};
