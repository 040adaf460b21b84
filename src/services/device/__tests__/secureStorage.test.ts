import * as SecureStore from 'expo-secure-store';

import { secureStorage } from '../secureStorage';

jest.mock('expo-secure-store', () => ({
  WHEN_UNLOCKED_THIS_DEVICE_ONLY: 6,
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
}));

test('writes entries that stay on this device and need no biometrics', async () => {
  await secureStorage.setItem('key', 'value');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('key', 'value', {
    keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
  });
});

test('rejects for an unreadable entry instead of reporting it as absent', async () => {
  SecureStore.getItemAsync.mockRejectedValue(new Error('Could not decrypt'));

  await expect(secureStorage.getItem('key')).rejects.toThrow(
    'Could not decrypt',
  );
});
