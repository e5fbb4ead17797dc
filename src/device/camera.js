import { Platform } from 'react-native';
import { PERMISSIONS } from 'react-native-permissions';

import AndroidQrScanner from './androidQrScanner';
import IosQrScanner from './iosQrScanner';
import { createPermission } from './permission';
import PhotoCamera from './photoCamera';

const { permission, QrScanner } = Platform.select({
  ios: { permission: PERMISSIONS.IOS.CAMERA, QrScanner: IosQrScanner },
  android: { permission: PERMISSIONS.ANDROID.CAMERA, QrScanner: AndroidQrScanner },
});

export const camera = { ...createPermission([permission]), QrScanner, PhotoCamera };
