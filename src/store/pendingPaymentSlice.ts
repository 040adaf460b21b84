import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { PaymentRequest } from './api/generated';

interface PendingPaymentState {
  /** A confirmed request whose outcome is not known yet. */
  request: PaymentRequest | null;
}

const initialState: PendingPaymentState = { request: null };

export const pendingPaymentSlice = createSlice({
  name: 'pendingPayment',
  initialState,
  reducers: {
    setPendingPayment(state, action: PayloadAction<PaymentRequest>) {
      state.request = action.payload;
    },
    /** A late response to an earlier request must not clear a newer one. */
    clearPendingPayment(state, action: PayloadAction<PaymentRequest>) {
      if (state.request?.quoteId === action.payload.quoteId) {
        state.request = null;
      }
    },
  },
  selectors: { selectPendingPayment: (state) => state.request },
});

export const { setPendingPayment, clearPendingPayment } =
  pendingPaymentSlice.actions;
export const { selectPendingPayment } = pendingPaymentSlice.selectors;
