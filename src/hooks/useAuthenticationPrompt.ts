import { useCallback, useState } from 'react';

import { useServices } from '../context/ServicesContext';
import { useTranslation } from './useTranslation';

/** Runs the biometric or passcode prompt. authenticationError explains any result except success and dismissal. */
export function useAuthenticationPrompt() {
  const { t } = useTranslation();
  const { localAuthentication } = useServices();
  const [authenticationError, setAuthenticationError] = useState<string>();

  const authenticateUser = useCallback(
    async (promptMessage: string): Promise<boolean> => {
      setAuthenticationError(undefined);
      const result = await localAuthentication.authenticate(promptMessage);
      if (result !== 'success' && result !== 'cancelled') {
        setAuthenticationError(t(`device.authentication.${result}`));
      }
      return result === 'success';
    },
    [localAuthentication, t],
  );

  return { authenticateUser, authenticationError };
}
