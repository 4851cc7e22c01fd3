// Installs the Jest mocks that the libraries publish. jest-expo supplies those of React Native and Expo.
import 'react-native-gesture-handler/jestSetup';

import { Dimensions } from 'react-native';

/** A test includes the Babel transform of each module that it loads lazily, which is slow without Jest's cache. */
const TEST_TIMEOUT_MS = 180_000;

/** The preset's window is as wide as a tablet and has double-size text. */
const PHONE_WINDOW = { width: 360, height: 740, scale: 2, fontScale: 1 };

jest.setTimeout(TEST_TIMEOUT_MS);
Dimensions.set({ window: PHONE_WINDOW, screen: PHONE_WINDOW });

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-reanimated', () => jest.requireActual('react-native-reanimated/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
