/* global afterEach, beforeEach, jest */
require('react-native-gesture-handler/jestSetup');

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

// The library's own cleanup first yields to timers, whose updates would then happen outside act().
afterEach(() => require('@testing-library/react-native').cleanupAsync());

require('@testing-library/react-native').configure({
  asyncUtilTimeout: 20_000,
});

beforeEach(() => require('@react-native-async-storage/async-storage').clear());
