import { useCurrentUser } from './useCurrentUser';
import { useIsOffline } from './useIsOffline';
import { useTranslation } from './useTranslation';

/** Returns why payments, conversions and deposits are disabled, or null if they are enabled. */
export function useOutgoingDisabledReason(): string | null {
  const { t } = useTranslation();
  const { kycStatus } = useCurrentUser();
  const isOffline = useIsOffline();

  if (kycStatus !== 'verified') {
    return t('common.disabledReason.unverified');
  }
  return isOffline ? t('common.disabledReason.offline') : null;
}
