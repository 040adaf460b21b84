import { selectIsOffline } from '../store/connectivitySlice';
import { useAppSelector } from '../store/hooks';
import { useTranslation } from './useTranslation';

/** True without a network, and after a failed request or a 5xx until the server answers again. */
export function useIsOffline(): boolean {
  return useAppSelector(selectIsOffline);
}

/** Returns the disabledReason of a control that needs the server, or null while online. */
export function useOfflineReason(): string | null {
  const { t } = useTranslation();
  return useIsOffline() ? t('common.disabledReason.offline') : null;
}
