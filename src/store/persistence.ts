import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  createMigrate,
  createTransform,
  type MigrationManifest,
  type PersistConfig,
} from 'redux-persist';

import { selectPersistedCache } from './api/persistedCache';
import type { RootState } from './rootReducer';

/** Increase it when a persisted slice or response changes shape, and add a migration under the new number. */
const STATE_VERSION = 1;
const MIGRATIONS: MigrationManifest = {};

const PERSISTED_SLICES: (keyof RootState)[] = [
  'preferences',
  'pendingPayment',
  'api',
];
const WRITE_THROTTLE_MS = 500;

export const persistConfig: PersistConfig<RootState> = {
  key: 'portolan',
  storage: AsyncStorage,
  version: STATE_VERSION,
  migrate: createMigrate(MIGRATIONS),
  whitelist: PERSISTED_SLICES,
  transforms: [
    createTransform(selectPersistedCache, null, { whitelist: ['api'] }),
  ],
  throttle: WRITE_THROTTLE_MS,
  // With a timeout, a slow read would start from the empty state and then overwrite the stored one.
  timeout: 0,
};
