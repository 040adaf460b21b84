import type { DeviceConfirmation } from '../services/deviceConfirmation';
import type { HttpClient } from '../services/httpClient';
import type { AppServices } from '../types/services';
import type { InvalidationScheduler } from './api/scheduledInvalidation';

/** The extra argument of every thunk and query. */
export interface StoreDependencies {
  services: AppServices;
  httpClient: HttpClient;
  deviceConfirmation: DeviceConfirmation;
  invalidationScheduler: InvalidationScheduler;
  /** Writes the persisted slices now. Rejects if the write fails. */
  flushPersistedState(): Promise<void>;
}
