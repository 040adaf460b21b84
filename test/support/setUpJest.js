/* global beforeEach, jest */
require('react-native-gesture-handler/jestSetup');

jest.mock('react-native-worklets', () =>
  require('react-native-worklets/lib/module/mock'),
);
jest.mock('react-native-reanimated', () => ({
  ...require('react-native-reanimated/mock'),
  useReducedMotion: () => true,
}));
// jest-expo's mock returns only zeros.
jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  getRandomBytesAsync: async (byteCount) =>
    Uint8Array.from(require('node:crypto').randomBytes(byteCount)),
}));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// FlashList's Jest setup mocks layout measurement, but in 2.0.2 it also replaces FlashList with undefined.
require('@shopify/flash-list/jestSetup');
jest.dontMock('@shopify/flash-list');

require('@testing-library/react-native').configure({
  asyncUtilTimeout: 20_000,
});

beforeEach(() => require('@react-native-async-storage/async-storage').clear());
