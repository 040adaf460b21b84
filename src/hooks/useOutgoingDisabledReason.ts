import { useCurrentUser } from './useCurrentUser';
import { useOfflineReason } from './useIsOffline';
import { useTranslation } from './useTranslation';

/** Returns why payments, conversions and deposits are disabled, or null if they are enabled. */
export function useOutgoingDisabledReason(): string | null {
  const { t } = useTranslation();
  const { kycStatus } = useCurrentUser();
  const offlineReason = useOfflineReason();

  if (kycStatus !== 'verified') {
    return t('common.disabledReason.unverified');
  }
  return offlineReason;
}
