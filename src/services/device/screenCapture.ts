import {
  allowScreenCaptureAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';

import type { ScreenCapture } from '../../types/services';

const MAX_BLUR_INTENSITY = 1;
const APP_SWITCHER_KEY = 'appSwitcher';

/** Android takes its app switcher image before JavaScript can draw a cover, so only FLAG_SECURE hides it. */
async function setSecureFlag(): Promise<void> {
  // The library ignores a key that is already active, but a recreated activity has a new window without the flag.
  await allowScreenCaptureAsync(APP_SWITCHER_KEY);
  await preventScreenCaptureAsync(APP_SWITCHER_KEY);
}

export const screenCapture: ScreenCapture = {
  preventCapture: (key) => preventScreenCaptureAsync(key),
  allowCapture: (key) => allowScreenCaptureAsync(key),
  protectAppSwitcher: () =>
    Platform.OS === 'ios'
      ? enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
      : setSecureFlag(),
};
