import Geolocation from '@react-native-community/geolocation';
import { Platform } from 'react-native';
import { PERMISSIONS } from 'react-native-permissions';

import { createPermission } from './permission';
import { readPosition } from './position';

export const createLocation = () => {
  Geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
    // The system provider works without Google Play services.
    locationProvider: 'android',
  });

  // Android 12 ignores a request for fine location that does not also name coarse location.
  const permissions =
    Platform.OS === 'ios'
      ? [PERMISSIONS.IOS.LOCATION_WHEN_IN_USE]
      : [PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION, PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION];

  return { ...createPermission(permissions), getPosition: () => readPosition(Geolocation) };
};
