import 'react-native-gesture-handler/jestSetup';
import { configure } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { START_TIME } from './clock';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native/Libraries/Modal/Modal', () => jest.requireActual('./modalMock'));

// The stack navigator imports the deprecated InteractionManager, which warns in every test file.
jest.mock('react-native/Libraries/Utilities/warnOnce');

// The default of 1 s is too short for a screen's first render on a busy machine.
configure({ asyncUtilTimeout: 10_000 });

// Animated then applies each end value at once.
Object.defineProperty(Platform, 'isDisableAnimations', { value: true });

// A real timer would fire between two steps of a test, or after its end.
beforeEach(() => jest.useFakeTimers({ now: new Date(START_TIME) }));
