import { useEffect, useEffectEvent, useState } from 'react';

import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useAppStore } from '../../store/hooks';
import {
  type PaymentOutcome,
  sendPendingPayment,
} from '../../store/paymentThunks';
import { selectPendingPayment } from '../../store/pendingPaymentSlice';
import { useOpenPaymentStatus } from './useOpenPaymentStatus';

const RETRY_DELAY_MS = 3000;

/** Repeats the pending request until its outcome is known. A created payment opens its status screen. */
export function usePaymentRecovery() {
  const store = useAppStore();
  const getErrorMessage = useErrorMessage();
  const openPaymentStatus = useOpenPaymentStatus();
  const [request] = useState(() => selectPendingPayment(store.getState()));
  const [rejectionMessage, setRejectionMessage] = useState<string>();

  const handleOutcome = useEffectEvent((outcome: PaymentOutcome) => {
    if (outcome.status === 'created') {
      openPaymentStatus(outcome.transaction.id);
    } else if (outcome.status === 'rejected') {
      setRejectionMessage(getErrorMessage(outcome.error));
    }
  });

  useEffect(() => {
    if (!request) {
      return;
    }
    let isStopped = false;
    let timer: ReturnType<typeof setTimeout>;

    const sendRequest = async () => {
      const outcome = await store.dispatch(sendPendingPayment(request));
      // Also after the user has left: otherwise they could pay again without having seen the outcome.
      handleOutcome(outcome);
      if (outcome.status === 'unknown' && !isStopped) {
        timer = setTimeout(sendRequest, RETRY_DELAY_MS);
      }
    };

    void sendRequest();
    return () => {
      isStopped = true;
      clearTimeout(timer);
    };
  }, [request, store]);

  return { rejectionMessage };
}
