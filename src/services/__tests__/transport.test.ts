import { EventEmitter } from 'node:events';

import { io } from 'socket.io-client';

import { createTransport } from '../transport';

jest.mock('socket.io-client', () => ({ io: jest.fn() }));
jest.useFakeTimers();

function connectFakeSocket({ active = false } = {}) {
  const socket = Object.assign(new EventEmitter(), {
    active,
    connect: jest.fn(),
    disconnect: jest.fn(),
    onAny: jest.fn(),
  });
  io.mockReturnValue(socket);
  const refreshAccessToken = jest.fn(async () => undefined);
  const closeSocket = createTransport('https://api.example').connectSocket({
    refreshAccessToken,
  });
  return { socket, refreshAccessToken, closeSocket };
}

test('reconnects with a new token after the server refuses the connection', async () => {
  const { socket, refreshAccessToken } = connectFakeSocket();

  socket.emit('connect_error');
  await jest.runAllTimersAsync();

  expect(refreshAccessToken).toHaveBeenCalledTimes(1);
  expect(socket.connect).toHaveBeenCalledTimes(1);
});

test('keeps the token after a transport failure that Socket.IO retries itself', async () => {
  const { socket, refreshAccessToken } = connectFakeSocket({ active: true });

  socket.emit('disconnect');
  await jest.runAllTimersAsync();

  expect(refreshAccessToken).not.toHaveBeenCalled();
});

test('does not reconnect after it is closed', async () => {
  const { socket, closeSocket } = connectFakeSocket();
  socket.emit('disconnect');

  closeSocket();
  await jest.runAllTimersAsync();

  expect(socket.connect).not.toHaveBeenCalled();
});
