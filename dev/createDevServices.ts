import Constants from 'expo-constants';
import { Platform, TurboModuleRegistry } from 'react-native';

import { expoServices } from '../src/services/device';
import { createTransport } from '../src/services/transport';
import { createWalletSigner } from '../src/services/wallet/createWalletSigner';
import type { AppServices, Snackbar } from '../src/types/services';
import { browserServices } from './fakes/browserServices';
import { fakeSnackbar } from './fakes/fakeSnackbar';
import { installSeededWallet } from './installSeededWallet';
import logins from './logins.json';

const IS_BROWSER = Platform.OS === 'web';

/** The API runs on the machine that serves the bundle. */
function getDevApiUrl(): string {
  const host = IS_BROWSER
    ? location.hostname
    : new URL(`http://${Constants.expoConfig?.hostUri}`).hostname;
  return `http://${host}:${process.env.EXPO_PUBLIC_API_PORT ?? 8000}`;
}

/** The seed data confirms `logins.deviceId` for the test logins. In a browser, `?device=NAME` selects another device. */
function getDevDeviceId(): string {
  const deviceName =
    IS_BROWSER && new URLSearchParams(location.search).get('device');
  return deviceName ? `${logins.deviceId}-${deviceName}` : logins.deviceId;
}

/** Expo Go and browsers lack the native snackbar, and importing its package there throws. */
function selectSnackbar(): Snackbar {
  if (IS_BROWSER || !TurboModuleRegistry.get('RNSnackbar')) {
    return fakeSnackbar;
  }
  return {
    showMessage: (text) =>
      void import('../src/services/device/snackbar').then(({ snackbar }) =>
        snackbar.showMessage(text),
      ),
  };
}

export function createDevServices(): AppServices {
  // Navigation replaces the URL, so the query is read before the first render.
  const deviceId = getDevDeviceId();
  const platformServices = {
    ...expoServices,
    ...(IS_BROWSER && browserServices),
  };
  return {
    ...platformServices,
    snackbar: selectSnackbar(),
    walletSigner: installSeededWallet(createWalletSigner(platformServices)),
    transport: createTransport(getDevApiUrl()),
    deviceIdentity: {
      ...expoServices.deviceIdentity,
      getDeviceId: async () => deviceId,
    },
  };
}
