import type {
  CapabilityResponse,
  DeviceResponse,
  ProfileResponse,
} from '../../../src/store/api/generated';
import type { InMemoryServer } from '../InMemoryServer';

export function createProfile(
  overrides: Partial<ProfileResponse> = {},
): ProfileResponse {
  return {
    id: 'user-1',
    email: 'mara@example.com',
    type: 'business',
    timeZone: 'Europe/Berlin',
    invitationId: null,
    displayCurrency: 'EUR',
    biometricsEnabled: false,
    createdAt: '2026-01-05T09:00:00Z',
    hasPassword: true,
    isEmailVerified: true,
    isDeviceVerified: true,
    kycStatus: 'verified',
    kycReason: null,
    holderName: 'Nordlicht Goods GmbH',
    legalName: 'Mara Keller',
    companyName: 'Nordlicht Goods GmbH',
    country: 'DE',
    city: 'Hamburg',
    addressLine: 'Hafenstrasse 12',
    holdEndsAt: null,
    deletionRequestedAt: null,
    features: {
      canPay: true,
      canReceive: true,
      canConvert: true,
      canUseWallet: true,
      canSendFromWallet: true,
      canUseVaults: true,
    },
    ...overrides,
  };
}

export function createDevice(
  overrides: Partial<DeviceResponse> = {},
): DeviceResponse {
  return {
    id: 'device-1',
    name: 'Test phone',
    isCurrent: true,
    isVerified: true,
    createdAt: '2026-01-05T09:00:00Z',
    lastActiveAt: '2026-03-02T09:00:00Z',
    ...overrides,
  };
}

export function createCapability(
  overrides: Partial<CapabilityResponse> = {},
): CapabilityResponse {
  return {
    rail: 'SEPA',
    currency: 'EUR',
    direction: 'both',
    canSend: true,
    corridors: [],
    perTxLimit: '25000.00',
    dailyLimit: '100000.00',
    remainingDailyLimit: '100000.00',
    legacy: false,
    ...overrides,
  };
}

export interface ProfileRecords {
  user: ProfileResponse;
  devices: DeviceResponse[];
  capabilities: CapabilityResponse[];
}

export function addProfileRoutes(server: InMemoryServer): ProfileRecords {
  const records = {
    user: createProfile(),
    devices: [createDevice()],
    capabilities: [createCapability()],
  };
  const updateUser = (changes: Partial<ProfileResponse>) =>
    Object.assign(records.user, changes);

  server.setHandler('getProfile', () => records.user);
  server.setHandler('updateProfile', ({ profileUpdateRequest: changes }) =>
    updateUser({
      displayCurrency: changes.displayCurrency ?? records.user.displayCurrency,
      biometricsEnabled:
        changes.biometricsEnabled ?? records.user.biometricsEnabled,
    }),
  );
  server.setHandler('submitKyc', () =>
    updateUser({ kycStatus: 'pending', kycReason: null }),
  );
  server.setHandler('requestDeletion', () =>
    updateUser({ deletionRequestedAt: new Date().toISOString() }),
  );
  server.setHandler('cancelDeletionRequest', () =>
    updateUser({ deletionRequestedAt: null }),
  );
  server.setHandler('listCapabilities', () => ({
    items: records.capabilities,
  }));
  server.setHandler('listDevices', () => ({
    items: records.devices,
    nextCursor: null,
  }));
  server.setHandler('revokeDevice', ({ deviceId }) => {
    records.devices = records.devices.filter(
      (device) => device.id !== deviceId,
    );
  });

  return records;
}
