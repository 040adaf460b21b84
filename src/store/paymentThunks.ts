import { isApiError } from '../services/apiError';
import {
  api,
  type PaymentRequest,
  type TransactionResponse,
} from './api/generated';
import type { AppThunk } from './createAppStore';
import { clearPendingPayment, setPendingPayment } from './pendingPaymentSlice';

/** Others, such as 401 and 429, are sent without looking at the quote, and say nothing about an earlier attempt. */
const REJECTION_STATUSES = [403, 404, 409, 422];

export type PaymentOutcome =
  | { status: 'created'; transaction: TransactionResponse }
  | { status: 'rejected' | 'unknown'; error: unknown };

function isRejection(error: unknown): boolean {
  return (
    isApiError(error) &&
    REJECTION_STATUSES.includes(error.status ?? 0) &&
    // This code marks a response that is not from the API, such as a proxy's error page.
    error.code !== 'server_error'
  );
}

/** Sends a persisted request. Repeating it is safe, because its quote ID is the idempotency key. */
export function sendPendingPayment(
  request: PaymentRequest,
): AppThunk<Promise<PaymentOutcome>> {
  return async (dispatch) => {
    const { data: transaction, error } = await dispatch(
      api.endpoints.createPayment.initiate(
        { paymentRequest: request },
        { track: false },
      ),
    );
    if (!transaction && !isRejection(error)) {
      return { status: 'unknown', error };
    }
    dispatch(clearPendingPayment(request));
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

/** Persists request and then sends it, so that the app can learn the outcome after a restart. */
export function submitPayment(
  request: PaymentRequest,
): AppThunk<Promise<PaymentOutcome>> {
  return async (dispatch, _getState, { flushPersistedState }) => {
    dispatch(setPendingPayment(request));
    try {
      await flushPersistedState();
    } catch (error) {
      dispatch(clearPendingPayment(request));
      return { status: 'rejected', error };
    }
    return dispatch(sendPendingPayment(request));
  };
}
