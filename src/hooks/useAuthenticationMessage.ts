import { useCallback } from 'react';

import type { AuthenticationResult } from '../types/services';
import { useTranslation } from './useTranslation';

/** Returns a function that explains a prompt's result. Success and dismissal need no explanation. */
export function useAuthenticationMessage() {
  const { t } = useTranslation();

  return useCallback(
    (result: AuthenticationResult): string | undefined =>
      result === 'success' || result === 'cancelled'
        ? undefined
        : t(`device.authentication.${result}`),
    [t],
  );
}
