import { useEffect } from 'react';

import { useCurrentUser } from '../hooks/useCurrentUser';
import { useIsOffline } from '../hooks/useIsOffline';
import { useAppStore } from '../store/hooks';
import { selectPendingPayment } from '../store/pendingPaymentSlice';
import { useRootNavigation } from './useRootNavigation';

/** Opens the recovery screen at launch, at sign-in and on reconnection while a payment's outcome is unknown. */
export function usePendingPaymentRedirect(): void {
  const store = useAppStore();
  const { id: userId } = useCurrentUser();
  const navigation = useRootNavigation();
  const isOffline = useIsOffline();

  useEffect(() => {
    if (!isOffline && selectPendingPayment(store.getState(), userId)) {
      navigation.navigate('PaymentRecovery');
    }
  }, [isOffline, navigation, store, userId]);
}
