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
  const platformServices = {
    ...expoServices,
    ...(IS_BROWSER && browserServices),
  };
  return {
    ...platformServices,
    snackbar: selectSnackbar(),
    walletSigner: installSeededWallet(createWalletSigner(platformServices)),
    transport: createTransport(getDevApiUrl()),
    // The seed data marks this device as confirmed for the test logins.
    deviceIdentity: {
      ...expoServices.deviceIdentity,
      getDeviceId: async () => logins.deviceId,
    },
  };
}
