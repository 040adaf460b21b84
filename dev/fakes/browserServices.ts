import type {
  AppServices,
  NetworkMonitor,
  ScreenCapture,
  SecureStorage,
} from '../../src/types/services';
import {
  browserDocumentPicker,
  browserPhotoPicker,
  browserSharing,
} from './browserFiles';
import { fakeAuthentication } from './fakeAuthentication';
import { FakeDatePicker, FakeQrScanner } from './fakeInputs';

const secureStorage: SecureStorage = {
  getItem: async (key) => localStorage.getItem(`secure:${key}`),
  setItem: async (key, value) => localStorage.setItem(`secure:${key}`, value),
  deleteItem: async (key) => localStorage.removeItem(`secure:${key}`),
};

// navigator.onLine is false on a machine with only a loopback interface, so only changes are reported.
const network: NetworkMonitor = {
  subscribe(listener) {
    const abortController = new AbortController();
    const { signal } = abortController;
    window.addEventListener('online', () => listener(true), { signal });
    window.addEventListener('offline', () => listener(false), { signal });
    listener(true);
    return () => abortController.abort();
  },
};

const screenCapture: ScreenCapture = {
  preventCapture: async () => undefined,
  allowCapture: async () => undefined,
  protectAppSwitcher: async () => undefined,
};

/** Fakes of the services whose native module does not run in a browser. */
export const browserServices: Partial<AppServices> = {
  secureStorage,
  network,
  screenCapture,
  nativeAppearance: { setAppearance: () => undefined },
  localAuthentication: fakeAuthentication,
  sharing: browserSharing,
  photoPicker: browserPhotoPicker,
  documentPicker: browserDocumentPicker,
  DatePicker: FakeDatePicker,
  QrScanner: FakeQrScanner,
};
