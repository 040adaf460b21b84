import {
  createListenerMiddleware,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';

import { isServerUnavailable } from '../services/apiError';
import { addTagTypes, api, type TransactionListItem } from './api/generated';
import {
  type CacheTagType,
  scheduleInvalidation,
} from './api/scheduledInvalidation';
import { applyTransactionUpdate } from './api/transactionPages';
import { setServerReachable } from './connectivitySlice';
import type { AppThunk } from './createAppStore';
import type { StoreDependencies } from './dependencies';
import type { RootState } from './rootReducer';

/** Any other response may hold a balance, a limit or a status. */
const TAGS_WITHOUT_TRANSACTIONS: CacheTagType[] = [
  'Devices',
  'Profile',
  'Statements',
  'Suppliers',
];
const TRANSACTION_TAGS = addTagTypes.filter(
  (tag) => !TAGS_WITHOUT_TRANSACTIONS.includes(tag),
);

function syncTransaction(transaction: TransactionListItem): AppThunk {
  return (dispatch) => {
    dispatch(applyTransactionUpdate(transaction));
    dispatch(scheduleInvalidation(TRANSACTION_TAGS));
  };
}

export function applyServerEvent(name: string, payload: unknown): AppThunk {
  return (dispatch) => {
    if (name === 'transaction.updated') {
      dispatch(syncTransaction(payload as TransactionListItem));
    } else if (name === 'resource.changed') {
      dispatch(scheduleInvalidation([(payload as { tag: CacheTagType }).tag]));
    }
  };
}

/** Returns the middleware that applies this device's own changes, which therefore do not depend on the socket. */
export function createMutationListener() {
  const {
    cancelDeletionRequest,
    cancelTransaction,
    createPayment,
    requestDeletion,
    submitKyc,
    submitSignedTransaction,
    updateProfile,
  } = api.endpoints;
  const { middleware, startListening } = createListenerMiddleware<
    RootState,
    ThunkDispatch<RootState, StoreDependencies, UnknownAction>
  >();

  for (const endpoint of [
    createPayment,
    cancelTransaction,
    submitSignedTransaction,
  ]) {
    startListening({
      predicate: endpoint.matchFulfilled,
      effect: ({ payload }, { dispatch }) => dispatch(syncTransaction(payload)),
    });
  }
  for (const endpoint of [
    updateProfile,
    submitKyc,
    requestDeletion,
    cancelDeletionRequest,
  ]) {
    startListening({
      predicate: endpoint.matchFulfilled,
      effect: ({ payload }, { dispatch }) => {
        dispatch(
          api.util.updateQueryData('getProfile', undefined, (profile) =>
            Object.assign(profile, payload),
          ),
        );
      },
    });
  }
  // Values and summaries are in the display currency.
  startListening({
    predicate: updateProfile.matchFulfilled,
    effect: (_action, { dispatch }) =>
      dispatch(scheduleInvalidation(TRANSACTION_TAGS)),
  });
  return middleware;
}

/**
 * Refetches the profile and, if the server answers, every other query.
 *
 * Only this ends the offline state. If any success did, one failing route would restart the refetch in a loop.
 */
export function refreshCache(): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const { error } = await dispatch(
      api.endpoints.getProfile.initiate(undefined, {
        forceRefetch: true,
        subscribe: false,
      }),
    );
    if (!isServerUnavailable(error)) {
      dispatch(setServerReachable(true));
      dispatch(
        scheduleInvalidation([
          ...addTagTypes.filter((tag) => tag !== 'Profile'),
          'TransactionPages',
        ]),
      );
    }
  };
}
