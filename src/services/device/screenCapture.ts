import {
  allowScreenCaptureAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';

import type { ScreenCapture } from '../../types/services';

const MAX_BLUR_INTENSITY = 1;

export const screenCapture: ScreenCapture = {
  preventCapture: (key) => preventScreenCaptureAsync(key),
  allowCapture: (key) => allowScreenCaptureAsync(key),
  // Android takes its app switcher image before JavaScript can draw a cover, so only FLAG_SECURE hides it.
  protectAppSwitcher: () =>
    Platform.OS === 'ios'
      ? enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
      : preventScreenCaptureAsync('appSwitcher'),
};
