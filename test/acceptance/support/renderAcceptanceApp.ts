import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { AxiosError, getAdapter } from 'axios';

import { saveTokens } from '../../../src/services/tokenStorage';
import { createTransport } from '../../../src/services/transport';
import {
  createFakePickedFile,
  createFakeServices,
} from '../../support/createFakeServices';
import { launchApp } from '../../support/renderApp';
import { API_URL } from './stack';

const ID_PHOTO = createFakePickedFile(
  'id.png',
  readFileSync(path.resolve(__dirname, '../../../assets/splash.png')),
);

/** The production transport, except that nothing passes while network is disconnected. */
function createSwitchableTransport(network) {
  const transport = createTransport(API_URL);
  const httpAdapter = getAdapter('http');
  return {
    baseUrl: transport.baseUrl,
    adapter: jest.fn(async (config) => {
      if (!network.isConnected()) {
        throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
      }
      return httpAdapter(config);
    }),
    connectSocket: (handlers) =>
      transport.connectSocket({
        ...handlers,
        onEvent: (name, payload) =>
          network.isConnected() && handlers.onEvent(name, payload),
      }),
  };
}

/** Renders the whole app against the real server: signed in as member, or as a fresh installation. */
export async function renderAcceptanceApp(member?, serviceOverrides = {}) {
  const deviceId = member?.deviceId ?? randomUUID();
  const services = createFakeServices({
    deviceIdentity: {
      getDeviceId: async () => deviceId,
      getDeviceName: () => 'Test phone',
    },
    photoPicker: {
      pickPhoto: async () => ({ status: 'picked', file: ID_PHOTO }),
    },
    ...serviceOverrides,
  });
  services.transport = createSwitchableTransport(services.network);
  if (member) {
    await saveTokens(services.secureStorage, member);
  }
  // Responses and socket events arrive at any time, so no act() call can enclose their updates.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  await launchApp(services);
  return { services };
}
