import { createApi } from '@reduxjs/toolkit/query/react';
import { REHYDRATE } from 'redux-persist';

import { baseQuery } from './baseQuery';

const MAX_AGE_ON_MOUNT_SECONDS = 30;
const UNUSED_DATA_LIFETIME_SECONDS = 60 * 60;

export const baseApi = createApi({
  baseQuery,
  // Transaction lists have their own tag, because an event patches them instead of refetching them.
  tagTypes: ['TransactionPages'],
  refetchOnMountOrArgChange: MAX_AGE_ON_MOUNT_SECONDS,
  keepUnusedDataFor: UNUSED_DATA_LIFETIME_SECONDS,
  extractRehydrationInfo(action, { reducerPath }) {
    // The state's type depends on this API's type, so naming it here would be circular.
    return action.type === REHYDRATE
      ? (action.payload as Record<string, never> | undefined)?.[reducerPath]
      : undefined;
  },
  endpoints: () => ({}),
});
