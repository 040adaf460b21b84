import {
  createInMemoryApi,
  type InMemoryApi,
} from '../../dev/api/createInMemoryApi';
import { TOKENS } from '../../dev/api/routes/auth';
import { saveTokens } from '../../src/services/tokenStorage';
import type { ProfileResponse } from '../../src/store/api/generated';
import type { AppServices } from '../../src/types/services';
import { createFakeServices } from './createFakeServices';

export interface TestOptions {
  api?: InMemoryApi;
  services?: Partial<AppServices>;
  /** Overrides of the default user, a verified business. */
  user?: Partial<ProfileResponse>;
  /** Defaults to true. */
  isSignedIn?: boolean;
}

export async function createTestContext({
  api = createInMemoryApi(),
  services: overrides,
  user,
  isSignedIn = true,
}: TestOptions) {
  const services = createFakeServices({
    ...overrides,
    transport: api.transport,
  });
  Object.assign(api.profile.user, user);
  if (isSignedIn) {
    await saveTokens(services.secureStorage, TOKENS);
  }
  return { api, services };
}
