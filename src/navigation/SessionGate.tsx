import { useCallback, useEffect, useState } from 'react';

import { useServices } from '../context/ServicesContext';
import { useOfflinePrefetch } from '../hooks/useOfflinePrefetch';
import { useCurrentUser } from '../hooks/useCurrentUser';
import { AppLock } from '../screens/auth/AppLock';
import { BiometricsOfferScreen } from '../screens/auth/BiometricsOfferScreen';
import { DeviceConfirmationOverlay } from '../screens/auth/DeviceConfirmationOverlay';
import { ProfileLoader } from '../screens/auth/ProfileLoader';
import { useAppSelector } from '../store/hooks';
import { RootNavigator } from './RootNavigator';

function SignedInContent() {
  const user = useCurrentUser();
  const isNewSession = useAppSelector(
    (state) => state.session.origin === 'signIn',
  );
  const [isOfferOpen, setIsOfferOpen] = useState(
    isNewSession && !user.biometricsEnabled,
  );
  const closeOffer = useCallback(() => setIsOfferOpen(false), []);
  useOfflinePrefetch();

  if (isOfferOpen) {
    return <BiometricsOfferScreen onClose={closeOffer} />;
  }
  return (
    <AppLock isEnabled={user.biometricsEnabled}>
      <RootNavigator
        isSignedIn
        opensVerification={isNewSession && user.kycStatus !== 'verified'}
      />
      <DeviceConfirmationOverlay />
    </AppLock>
  );
}

export function SessionGate() {
  const { screenCapture } = useServices();
  const isSignedIn = useAppSelector(
    (state) => state.session.status === 'signedIn',
  );

  useEffect(() => {
    if (isSignedIn) {
      void screenCapture.protectAppSwitcher();
    }
  }, [isSignedIn, screenCapture]);

  if (!isSignedIn) {
    return <RootNavigator isSignedIn={false} />;
  }
  return (
    <ProfileLoader>
      <SignedInContent />
    </ProfileLoader>
  );
}
