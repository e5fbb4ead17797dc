import { Platform } from 'react-native';

/** The `keyboardType` of a code. A Vietnamese Telex keyboard composes AW into Ă and DD into Đ. */
export const ASCII_KEYBOARD = Platform.select({
  ios: 'ascii-capable',
  android: 'visible-password',
});
