import {
  authenticateAsync,
  getEnrolledLevelAsync,
  isEnrolledAsync,
  type LocalAuthenticationError,
  SecurityLevel,
} from 'expo-local-authentication';

import type {
  AuthenticationResult,
  LocalAuthentication,
} from '../../types/services';

const RESULT_BY_ERROR: Partial<
  Record<LocalAuthenticationError, AuthenticationResult>
> = {
  user_cancel: 'cancelled',
  app_cancel: 'cancelled',
  system_cancel: 'cancelled',
  timeout: 'cancelled',
  not_enrolled: 'passcode_not_set',
  passcode_not_set: 'passcode_not_set',
  lockout: 'locked_out',
};

async function showPrompt(
  promptMessage: string,
): Promise<AuthenticationResult> {
  const result = await authenticateAsync({
    promptMessage,
    disableDeviceFallback: false,
  });
  return result.success
    ? 'success'
    : (RESULT_BY_ERROR[result.error] ?? 'failed');
}

export const localAuthentication: LocalAuthentication = {
  hasBiometrics: () => isEnrolledAsync().catch(() => false),

  async authenticate(promptMessage) {
    try {
      if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) {
        return 'passcode_not_set';
      }
      const result = await showPrompt(promptMessage);
      // Android can close the prompt at the attempt that locks the sensor. The next prompt asks for the passcode.
      return result === 'locked_out' ? await showPrompt(promptMessage) : result;
    } catch {
      return 'failed';
    }
  },
};
