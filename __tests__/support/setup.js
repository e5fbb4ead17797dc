import 'react-native-gesture-handler/jestSetup';
import { Platform } from 'react-native';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native/Libraries/Modal/Modal', () => jest.requireActual('./modalMock'));

// Animated then applies each end value at once.
Object.defineProperty(Platform, 'isDisableAnimations', { value: true });
