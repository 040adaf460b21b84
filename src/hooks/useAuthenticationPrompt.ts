import { useCallback, useState } from 'react';

import { useServices } from '../context/ServicesContext';
import { useAuthenticationMessage } from './useAuthenticationMessage';

/** Runs the biometric or passcode prompt. authenticationError explains any result except success and dismissal. */
export function useAuthenticationPrompt() {
  const getAuthenticationMessage = useAuthenticationMessage();
  const { localAuthentication } = useServices();
  const [authenticationError, setAuthenticationError] = useState<string>();

  const authenticateUser = useCallback(
    async (promptMessage: string): Promise<boolean> => {
      setAuthenticationError(undefined);
      const result = await localAuthentication.authenticate(promptMessage);
      setAuthenticationError(getAuthenticationMessage(result));
      return result === 'success';
    },
    [localAuthentication, getAuthenticationMessage],
  );

  return { authenticateUser, authenticationError };
}
