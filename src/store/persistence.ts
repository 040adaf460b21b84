import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  createTransform,
  type PersistConfig,
  type PersistedState,
} from 'redux-persist';
import autoMergeLevel2 from 'redux-persist/lib/stateReconciler/autoMergeLevel2';

import { selectPersistedCache } from './api/persistedCache';
import type { RootState } from './rootReducer';

/** Increase it when a persisted response changes shape. */
const CACHE_VERSION = 1;

const PERSISTED_SLICES: (keyof RootState)[] = [
  'preferences',
  'pendingPayment',
  'api',
];
const WRITE_THROTTLE_MS = 500;

/** Keeps the other slices, which cannot be refetched. */
async function discardIncompatibleCache(
  state: PersistedState,
): Promise<PersistedState> {
  if (!state || state._persist.version === CACHE_VERSION) {
    return state;
  }
  const { api, ...otherSlices } = state as typeof state & Partial<RootState>;
  return otherSlices;
}

export const persistConfig: PersistConfig<RootState> = {
  key: 'portolan',
  storage: AsyncStorage,
  version: CACHE_VERSION,
  migrate: discardIncompatibleCache,
  // A field that a later release adds to a slice gets its initial value.
  stateReconciler: autoMergeLevel2,
  whitelist: PERSISTED_SLICES,
  transforms: [
    createTransform(selectPersistedCache, null, { whitelist: ['api'] }),
  ],
  throttle: WRITE_THROTTLE_MS,
  // With a timeout, a slow read would start from the empty state and then overwrite the stored one.
  timeout: 0,
};
