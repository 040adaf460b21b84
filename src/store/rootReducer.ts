import { combineSlices, type UnknownAction } from '@reduxjs/toolkit';

import { transactionPagesApi as apiSlice } from './api/transactionPages';
import { connectivitySlice } from './connectivitySlice';
import { pendingPaymentSlice } from './pendingPaymentSlice';
import { preferencesSlice } from './preferencesSlice';
import { sessionEnded, sessionSlice } from './sessionSlice';

const combinedReducer = combineSlices(
  apiSlice,
  connectivitySlice,
  pendingPaymentSlice,
  preferencesSlice,
  sessionSlice,
);

export type RootState = ReturnType<typeof combinedReducer>;

/** The end of a session resets every slice that is not listed here. The API cache has its own reset action. */
export function rootReducer(
  state: RootState | undefined,
  action: UnknownAction,
): RootState {
  if (state && sessionEnded.match(action)) {
    const { api, connectivity, pendingPayment, preferences } = state;
    return combinedReducer(
      { api, connectivity, pendingPayment, preferences },
      action,
    );
  }
  return combinedReducer(state, action);
}
