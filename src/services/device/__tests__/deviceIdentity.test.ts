import { createMemoryStorage } from '../../../../test/support/createFakeServices';
import { createDeviceIdentity } from '../deviceIdentity';

jest.mock('expo-crypto', () => ({
  randomUUID: jest.requireActual('node:crypto').randomUUID,
}));

test('keeps the device ID across launches', async () => {
  const storage = createMemoryStorage();

  const deviceId = await createDeviceIdentity(storage).getDeviceId();

  expect(await createDeviceIdentity(storage).getDeviceId()).toBe(deviceId);
});

test('replaces an unreadable device ID', async () => {
  const storage = createMemoryStorage();
  storage.getItem.mockRejectedValueOnce(new Error('Could not decrypt'));

  const deviceId = await createDeviceIdentity(storage).getDeviceId();

  expect([...storage.entries.values()]).toEqual([deviceId]);
});
