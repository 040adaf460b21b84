import { hasErrorCode, isApiError } from '../services/apiError';
import { api, type TransactionResponse } from './api/generated';
import { UNTRACKED } from './api/requestOptions';
import type { AppThunk } from './createAppStore';
import {
  clearPendingPayment,
  type PendingPayment,
  selectPendingPayment,
  setPendingPayment,
} from './pendingPaymentSlice';

/** Others, such as 401 and 429, are sent without looking at the quote, and say nothing about an earlier attempt. */
const REJECTION_STATUSES = [403, 404, 409, 422];
/** The same holds for a response that is not from the API, such as a proxy's error page, and for the device check. */
const INCONCLUSIVE_CODES = ['server_error', 'device_not_verified'];

export type PaymentOutcome =
  | { status: 'created'; transaction: TransactionResponse }
  | { status: 'rejected' | 'unknown'; error?: unknown };

function isRejection(error: unknown): boolean {
  return (
    isApiError(error) &&
    REJECTION_STATUSES.includes(error.status ?? 0) &&
    !INCONCLUSIVE_CODES.includes(error.code)
  );
}

export function isBlockedByDeviceCheck(outcome: PaymentOutcome): boolean {
  return (
    outcome.status === 'unknown' &&
    hasErrorCode(outcome.error, 'device_not_verified')
  );
}

/** Sends a persisted payment. Repeating it is safe, because its quote ID is the idempotency key. */
export function sendPendingPayment(
  payment: PendingPayment,
): AppThunk<Promise<PaymentOutcome>> {
  return async (dispatch) => {
    const { data: transaction, error } = await dispatch(
      api.endpoints.createPayment.initiate(
        { paymentRequest: payment.request },
        UNTRACKED,
      ),
    );
    if (!transaction && !isRejection(error)) {
      return { status: 'unknown', error };
    }
    dispatch(clearPendingPayment(payment));
    if (!transaction) {
      return { status: 'rejected', error };
    }
    // The status screen then needs no request, in case the connection drops now.
    dispatch(
      api.util.upsertQueryEntries([
        {
          endpointName: 'getTransaction',
          arg: { transactionId: transaction.id },
          value: transaction,
        },
      ]),
    );
    return { status: 'created', transaction };
  };
}

/** Persists payment and then sends it, so that the app can learn the outcome after a restart. */
export function submitPayment(
  payment: PendingPayment,
): AppThunk<Promise<PaymentOutcome>> {
  return async (dispatch, getState, { flushPersistedState }) => {
    // A review that was opened before the earlier payment can still be on the stack.
    if (selectPendingPayment(getState(), payment.userId)) {
      return { status: 'unknown' };
    }
    dispatch(setPendingPayment(payment));
    try {
      await flushPersistedState();
    } catch (error) {
      dispatch(clearPendingPayment(payment));
      return { status: 'rejected', error };
    }
    const outcome = await dispatch(sendPendingPayment(payment));
    // No earlier attempt exists, so the payment was not sent.
    if (isBlockedByDeviceCheck(outcome)) {
      dispatch(clearPendingPayment(payment));
      return { ...outcome, status: 'rejected' };
    }
    return outcome;
  };
}
