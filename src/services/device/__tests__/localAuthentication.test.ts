import {
  authenticateAsync,
  getEnrolledLevelAsync,
  SecurityLevel,
} from 'expo-local-authentication';

import { localAuthentication } from '../localAuthentication';

jest.mock('expo-local-authentication', () => ({
  SecurityLevel: { NONE: 0, SECRET: 1, BIOMETRIC_STRONG: 3 },
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
}));

beforeEach(() => {
  getEnrolledLevelAsync.mockResolvedValue(SecurityLevel.BIOMETRIC_STRONG);
  authenticateAsync.mockResolvedValue({ success: true });
});

test('prompts for the passcode on a device without biometrics', async () => {
  getEnrolledLevelAsync.mockResolvedValue(SecurityLevel.SECRET);

  expect(await localAuthentication.authenticate('Pay')).toBe('success');
  expect(authenticateAsync).toHaveBeenCalledWith({
    promptMessage: 'Pay',
    disableDeviceFallback: false,
  });
});

test('reports a device without a passcode and shows no prompt', async () => {
  getEnrolledLevelAsync.mockResolvedValue(SecurityLevel.NONE);

  expect(await localAuthentication.authenticate('Pay')).toBe(
    'passcode_not_set',
  );
  expect(authenticateAsync).not.toHaveBeenCalled();
});

test('offers the passcode after a biometric lockout', async () => {
  authenticateAsync.mockResolvedValueOnce({ success: false, error: 'lockout' });

  expect(await localAuthentication.authenticate('Pay')).toBe('success');
  expect(authenticateAsync).toHaveBeenCalledTimes(2);
});

test.each([
  ['user_cancel', 'cancelled'],
  ['system_cancel', 'cancelled'],
  ['lockout', 'locked_out'],
  ['not_enrolled', 'passcode_not_set'],
  ['authentication_failed', 'failed'],
])('maps the error %s to %s', async (error, expected) => {
  authenticateAsync.mockResolvedValue({ success: false, error });

  expect(await localAuthentication.authenticate('Pay')).toBe(expected);
});

test('reports a native exception as a failure', async () => {
  authenticateAsync.mockRejectedValue(new Error('Missing activity'));

  expect(await localAuthentication.authenticate('Pay')).toBe('failed');
});
