import {
  configureStore,
  type ThunkAction,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { persistReducer, persistStore } from 'redux-persist';

import { createDeviceConfirmation } from '../services/deviceConfirmation';
import { HttpClient } from '../services/httpClient';
import type { AppServices } from '../types/services';
import { api } from './api/generated';
import { createInvalidationScheduler } from './api/scheduledInvalidation';
import type { StoreDependencies } from './dependencies';
import { persistConfig } from './persistence';
import { rootReducer, type RootState } from './rootReducer';
import { createMutationListener } from './serverSync';
import { endSession, restoreSession } from './sessionThunks';

/** Creates the store, then loads the persisted state and the stored session into it. */
export function createAppStore(services: AppServices) {
  let writeError: Error | undefined;

  const dependencies: StoreDependencies = {
    services,
    httpClient: new HttpClient(
      services.transport,
      services.secureStorage,
      () => {
        void store.dispatch(endSession('expired'));
      },
    ),
    deviceConfirmation: createDeviceConfirmation(),
    invalidationScheduler: createInvalidationScheduler((tags) => {
      store.dispatch(api.util.invalidateTags(tags));
    }),
    async flushPersistedState() {
      writeError = undefined;
      await persistor.flush();
      if (writeError) {
        throw writeError;
      }
    },
  };

  const store = configureStore({
    reducer: persistReducer(
      { ...persistConfig, writeFailHandler: (error) => (writeError = error) },
      rootReducer,
    ),
    // The development checks traverse the whole cache on every action, and upload arguments hold files.
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: dependencies },
        immutableCheck: false,
        serializableCheck: false,
      }).concat(api.middleware, createMutationListener()),
  });
  const persistor = persistStore(
    store,
    null,
    () => void store.dispatch(restoreSession()),
  );

  return { store, persistor };
}

export type AppStore = ReturnType<typeof createAppStore>['store'];
export type AppDispatch = AppStore['dispatch'];
export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  StoreDependencies,
  UnknownAction
>;
