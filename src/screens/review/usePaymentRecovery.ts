import { useEffect, useEffectEvent, useState } from 'react';

import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import { useAppStore } from '../../store/hooks';
import {
  isBlockedByDeviceCheck,
  type PaymentOutcome,
  sendPendingPayment,
} from '../../store/paymentThunks';
import { selectPendingPayment } from '../../store/pendingPaymentSlice';
import { useOpenPaymentStatus } from './useOpenPaymentStatus';

const RETRY_DELAY_MS = 3000;

/** Repeats the pending request until its outcome is known. A created payment opens its status screen. */
export function usePaymentRecovery() {
  const store = useAppStore();
  const { id: userId } = useCurrentUser();
  const navigation = useRootNavigation();
  const getErrorMessage = useErrorMessage();
  const openPaymentStatus = useOpenPaymentStatus();
  const [payment] = useState(() =>
    selectPendingPayment(store.getState(), userId),
  );
  const [rejectionMessage, setRejectionMessage] = useState<string>();

  const handleOutcome = useEffectEvent((outcome: PaymentOutcome) => {
    if (outcome.status === 'created') {
      openPaymentStatus(outcome.transaction.id);
    } else if (outcome.status === 'rejected') {
      setRejectionMessage(getErrorMessage(outcome.error));
    }
  });

  useEffect(() => {
    if (!payment) {
      return;
    }
    let isStopped = false;
    let timer: ReturnType<typeof setTimeout>;

    const sendRequest = async () => {
      const outcome = await store.dispatch(sendPendingPayment(payment));
      // Also after the user has left: otherwise they could pay again without having seen the outcome.
      handleOutcome(outcome);
      if (outcome.status !== 'unknown' || isStopped) {
        return;
      }
      // A retry would reopen the device confirmation that the user has just closed.
      if (isBlockedByDeviceCheck(outcome)) {
        navigation.goBack();
      } else {
        timer = setTimeout(sendRequest, RETRY_DELAY_MS);
      }
    };

    void sendRequest();
    return () => {
      isStopped = true;
      clearTimeout(timer);
    };
  }, [navigation, payment, store]);

  return { rejectionMessage };
}
