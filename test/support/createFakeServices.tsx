import { View } from 'react-native';

import { createObservable } from '../../dev/fakes/createObservable';
import { createWalletSigner } from '../../src/services/wallet/createWalletSigner';
import type { AppServices } from '../../src/types/services';

export function createMemoryStorage() {
  const entries = new Map<string, string>();
  return {
    entries,
    getItem: jest.fn(async (key) => entries.get(key) ?? null),
    setItem: jest.fn(async (key, value) => void entries.set(key, value)),
    deleteItem: jest.fn(async (key) => void entries.delete(key)),
  };
}

export function createFakePickedFile(
  name: string,
  content: string | Uint8Array,
) {
  const formValue = new File([content], name);
  return {
    name,
    uri: `file:///cache/${name}`,
    formValue,
    byteCount: formValue.size,
  };
}

function createFakeNetwork() {
  const state = createObservable(true);
  return {
    isConnected: state.getValue,
    setConnected: state.setValue,
    subscribe(listener) {
      listener(state.getValue());
      return state.subscribe(listener);
    },
  };
}

function createFakeClipboard() {
  let content = '';
  return {
    getText: jest.fn(async () => content),
    setText: jest.fn(async (text) => void (content = text)),
  };
}

/** Every function outside the wallet signer is a Jest mock. By default, authentication succeeds and no biometrics are enrolled. */
export function createFakeServices(overrides: Partial<AppServices> = {}) {
  const services = {
    secureStorage: createMemoryStorage(),
    deviceIdentity: {
      getDeviceId: async () => '6f1c2a52-90d4-4c0b-a7a3-5b1f0e8d7c21',
      getDeviceName: () => 'Test phone',
    },
    localAuthentication: {
      hasBiometrics: jest.fn(async () => false),
      authenticate: jest.fn(async () => 'success'),
    },
    network: createFakeNetwork(),
    sharing: {
      shareText: jest.fn(async () => undefined),
      shareFile: jest.fn(async () => undefined),
      deleteCachedFiles: jest.fn(),
    },
    photoPicker: {
      pickPhoto: jest.fn(async () => ({
        status: 'picked',
        file: createFakePickedFile('photo.jpg', 'JPEG'),
      })),
    },
    documentPicker: { pickCsvFile: jest.fn(async () => null) },
    snackbar: { showMessage: jest.fn() },
    clipboard: createFakeClipboard(),
    haptics: { playTap: jest.fn(), playSuccess: jest.fn() },
    screenCapture: {
      preventCapture: jest.fn(async () => undefined),
      allowCapture: jest.fn(async () => undefined),
      protectAppSwitcher: jest.fn(async () => undefined),
    },
    nativeAppearance: { setAppearance: jest.fn() },
    DatePicker: (props) => <View testID="date-picker" {...props} />,
    QrScanner: (props) => <View testID="qr-scanner" {...props} />,
    ...overrides,
  };
  return { walletSigner: createWalletSigner(services), ...services };
}
