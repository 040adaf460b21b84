import { io } from 'socket.io-client';

import type {
  ApiTransport,
  SocketHandlers,
  Unsubscribe,
} from '../types/services';

const INITIAL_RETRY_DELAY_MS = 250;
const MAX_RETRY_DELAY_MS = 30_000;

function connectSocket(baseUrl: string, handlers: SocketHandlers): Unsubscribe {
  const socket = io(baseUrl, {
    transports: ['websocket'],
    forceNew: true,
    auth: (sendAuth) => sendAuth({ token: handlers.getAccessToken() }),
  });
  let isClosed = false;
  let retryDelayMs = INITIAL_RETRY_DELAY_MS;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  async function reconnectWithNewToken() {
    await handlers.refreshAccessToken().catch(() => undefined);
    if (!isClosed) {
      socket.connect();
    }
  }

  // Socket.IO retries transport failures itself (socket.active), but not a refusal or disconnect by the server.
  function scheduleReconnect() {
    if (!socket.active && !isClosed) {
      retryTimer = setTimeout(() => void reconnectWithNewToken(), retryDelayMs);
      retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
    }
  }

  socket.on('connect', () => {
    retryDelayMs = INITIAL_RETRY_DELAY_MS;
    handlers.onConnect();
  });
  socket.on('connect_error', scheduleReconnect);
  socket.on('disconnect', scheduleReconnect);
  socket.onAny((name: string, payload: unknown) =>
    handlers.onEvent(name, payload),
  );

  return () => {
    isClosed = true;
    clearTimeout(retryTimer);
    socket.disconnect();
  };
}

export function createTransport(baseUrl: string): ApiTransport {
  return {
    baseUrl,
    connectSocket: (handlers) => connectSocket(baseUrl, handlers),
  };
}
