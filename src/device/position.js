import { DeviceError } from './deviceError';

const POSITION_OPTIONS = { enableHighAccuracy: true, timeout: 20_000, maximumAge: 10_000 };

// Keyed by the W3C GeolocationPositionError code.
const ERROR_CODES = { 1: 'location_denied', 3: 'location_timeout' };

/** Reads one position from an implementation of the W3C Geolocation API. */
export const readPosition = (geolocation) =>
  new Promise((resolve, reject) => {
    geolocation.getCurrentPosition(
      ({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude }),
      ({ code, message }) =>
        reject(new DeviceError(ERROR_CODES[code] ?? 'location_unavailable', message)),
      POSITION_OPTIONS,
    );
  });
