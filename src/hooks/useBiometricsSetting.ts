import { useEffect, useState } from 'react';

import { useServices } from '../context/ServicesContext';
import { useUpdateProfileMutation } from '../store/api/generated';
import { useAuthenticationPrompt } from './useAuthenticationPrompt';
import { useErrorMessage } from './useErrorMessage';
import { useTranslation } from './useTranslation';

/** hasBiometrics is undefined until the device has answered. */
export function useBiometricsSetting() {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const { localAuthentication } = useServices();
  const { authenticateUser, authenticationError } = useAuthenticationPrompt();
  const [updateProfile, { error, isLoading }] = useUpdateProfileMutation();
  const [hasBiometrics, setHasBiometrics] = useState<boolean>();

  useEffect(() => {
    void localAuthentication.hasBiometrics().then(setHasBiometrics);
  }, [localAuthentication]);

  async function setBiometricsEnabled(
    biometricsEnabled: boolean,
  ): Promise<boolean> {
    // Turning the lock off needs the prompt too, unless this device could never pass it.
    const needsPrompt = biometricsEnabled || hasBiometrics !== false;
    if (needsPrompt && !(await authenticateUser(t('auth.biometrics.prompt')))) {
      return false;
    }
    const result = await updateProfile({
      profileUpdateRequest: { biometricsEnabled },
    });
    return !result.error;
  }

  return {
    hasBiometrics,
    setBiometricsEnabled,
    isSaving: isLoading,
    errorMessage: authenticationError ?? (error && getErrorMessage(error)),
  };
}
