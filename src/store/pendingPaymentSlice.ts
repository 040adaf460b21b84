import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { PaymentRequest } from './api/generated';

/** A confirmed request whose outcome is not known yet. */
export interface PendingPayment {
  userId: string;
  request: PaymentRequest;
}

interface PendingPaymentState {
  /** An entry outlives its session, because the payment may have been sent. */
  byUserId: Partial<Record<string, PendingPayment>>;
}

const initialState: PendingPaymentState = { byUserId: {} };

export const pendingPaymentSlice = createSlice({
  name: 'pendingPayment',
  initialState,
  reducers: {
    setPendingPayment(state, { payload }: PayloadAction<PendingPayment>) {
      state.byUserId[payload.userId] = payload;
    },
    /** A late response to an earlier request must not clear a newer one. */
    clearPendingPayment(state, action: PayloadAction<PendingPayment>) {
      const { userId, request } = action.payload;
      if (state.byUserId[userId]?.request.quoteId === request.quoteId) {
        delete state.byUserId[userId];
      }
    },
  },
  selectors: {
    selectPendingPayment: (state, userId: string) => state.byUserId[userId],
  },
});

export const { setPendingPayment, clearPendingPayment } =
  pendingPaymentSlice.actions;
export const { selectPendingPayment } = pendingPaymentSlice.selectors;
