import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';

import { network } from '../network';

jest.mock('expo-network', () => ({
  addNetworkStateListener: jest.fn(() => ({ remove: jest.fn() })),
  getNetworkStateAsync: jest.fn(),
}));

const flushPromises = () => new Promise((resolve) => setTimeout(resolve));

test('reports airplane mode at launch', async () => {
  getNetworkStateAsync.mockResolvedValue({ isConnected: false });
  const listener = jest.fn();

  network.subscribe(listener);
  await flushPromises();

  expect(listener.mock.calls).toEqual([[false]]);
});

test('ignores an initial state that arrives after a change', async () => {
  getNetworkStateAsync.mockResolvedValue({ isConnected: false });
  const listener = jest.fn();

  network.subscribe(listener);
  addNetworkStateListener.mock.calls[0][0]({ isConnected: true });
  await flushPromises();

  expect(listener.mock.calls).toEqual([[true]]);
});

test('treats an unreadable state as connected', async () => {
  getNetworkStateAsync.mockRejectedValue(new Error('No access'));
  const listener = jest.fn();

  network.subscribe(listener);
  await flushPromises();

  expect(listener.mock.calls).toEqual([[true]]);
});
