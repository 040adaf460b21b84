import { useSyncExternalStore } from 'react';

import { BrandedScreen } from '../../components/session/BrandedScreen';
import { DeviceOtpForm } from '../../components/session/DeviceOtpForm';
import { TopLayer } from '../../components/session/TopLayer';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useStoreDependencies } from '../../hooks/useStoreDependencies';
import { useTranslation } from '../../hooks/useTranslation';

/** Opens above the current flow, which keeps its state and continues afterwards. */
export function DeviceConfirmationOverlay() {
  const { t } = useTranslation();
  const { email } = useCurrentUser();
  const { subscribe, hasPendingRequests, resolveRequests } =
    useStoreDependencies().deviceConfirmation;
  const isOpen = useSyncExternalStore(subscribe, hasPendingRequests);
  const declineConfirmation = () => resolveRequests(false);

  if (!isOpen) {
    return null;
  }
  return (
    <TopLayer onRequestClose={declineConfirmation}>
      <BrandedScreen
        icon="phone-portrait-outline"
        title={t('auth.device.title')}
        subtitle={t('auth.device.hint', { email })}
        onBack={declineConfirmation}
      >
        <DeviceOtpForm onConfirmed={() => resolveRequests(true)} />
      </BrandedScreen>
    </TopLayer>
  );
}
