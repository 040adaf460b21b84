import { randomUUID } from 'expo-crypto';
import * as Device from 'expo-device';
import { Platform } from 'react-native';

import type { DeviceIdentity, SecureStorage } from '../../types/services';

const STORAGE_KEY = 'deviceId.v1';

export function createDeviceIdentity(
  secureStorage: SecureStorage,
): DeviceIdentity {
  return {
    async getDeviceId() {
      // An unreadable ID is replaced, so that sign-in still works; the server then sees a new device.
      const storedId = await secureStorage
        .getItem(STORAGE_KEY)
        .catch(() => null);
      if (storedId) {
        return storedId;
      }
      const deviceId = randomUUID();
      await secureStorage.setItem(STORAGE_KEY, deviceId);
      return deviceId;
    },
    getDeviceName: () => Device.modelName ?? Device.osName ?? Platform.OS,
  };
}
