import {
  allowScreenCaptureAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';

import { screenCapture } from '../screenCapture';

jest.mock('expo-screen-capture', () => ({
  allowScreenCaptureAsync: jest.fn(),
  enableAppSwitcherProtectionAsync: jest.fn(),
  preventScreenCaptureAsync: jest.fn(),
}));

afterEach(() => jest.restoreAllMocks());

test('blurs the app switcher image on iOS', async () => {
  await screenCapture.protectAppSwitcher();

  expect(enableAppSwitcherProtectionAsync).toHaveBeenCalledWith(1);
});

test('sets FLAG_SECURE under its own key on Android', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  await screenCapture.protectAppSwitcher();

  expect(preventScreenCaptureAsync).toHaveBeenCalledWith('appSwitcher');
});

test('releases the key of a previous Android activity first', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  await screenCapture.protectAppSwitcher();

  expect(allowScreenCaptureAsync.mock.invocationCallOrder[0]).toBeLessThan(
    preventScreenCaptureAsync.mock.invocationCallOrder[0],
  );
});
