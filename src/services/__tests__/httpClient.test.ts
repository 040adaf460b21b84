import { AxiosError } from 'axios';

import { createMemoryStorage } from '../../../test/support/createFakeServices';
import { toApiError } from '../apiError';
import { HttpClient } from '../httpClient';
import { loadTokens } from '../tokenStorage';

const EXPIRED_TOKENS = { accessToken: 'access-1', refreshToken: 'refresh-1' };
const ROTATED_TOKENS = { accessToken: 'access-2', refreshToken: 'refresh-2' };

function createHttpError(status) {
  return new AxiosError('Request failed', undefined, undefined, undefined, {
    status,
    headers: {},
  });
}

/** Returns a client whose stored access token the server refuses. */
async function createClient() {
  const storage = createMemoryStorage();
  const onSessionExpired = jest.fn();
  const handleRefresh = jest.fn(async () => ROTATED_TOKENS);
  const handleRequest = jest.fn(async () => ({ isAuthorized: true }));
  const adapter = jest.fn(async ({ url, headers }) => {
    if (url === '/auth/refresh') {
      return { status: 200, data: await handleRefresh(headers.Authorization) };
    }
    if (headers.Authorization !== 'Bearer access-2') {
      throw createHttpError(401);
    }
    return { status: 200, data: await handleRequest(url) };
  });
  const client = new HttpClient(
    { baseUrl: 'memory://api', adapter },
    storage,
    onSessionExpired,
  );
  await client.startSession(EXPIRED_TOKENS);
  const sendRequest = () =>
    client.sendRequest({ url: '/me' }).then(({ data }) => data, toApiError);
  return {
    client,
    storage,
    adapter,
    onSessionExpired,
    handleRefresh,
    handleRequest,
    sendRequest,
  };
}

test('requests time out after 10 seconds', async () => {
  const { adapter, sendRequest } = await createClient();

  await sendRequest();

  expect(adapter.mock.calls[0][0].timeout).toBe(10_000);
});

test('five concurrent 401 responses cause one refresh', async () => {
  const { handleRefresh, sendRequest } = await createClient();

  const results = await Promise.all(Array.from({ length: 5 }, sendRequest));

  expect(results).toEqual(Array(5).fill({ isAuthorized: true }));
  expect(handleRefresh.mock.calls).toEqual([['Bearer refresh-1']]);
});

test('stores the rotated tokens', async () => {
  const { storage, sendRequest } = await createClient();

  await sendRequest();

  expect(await loadTokens(storage)).toEqual(ROTATED_TOKENS);
});

test('repeats the refresh after its response was lost', async () => {
  const { handleRefresh, sendRequest } = await createClient();
  handleRefresh.mockRejectedValueOnce(
    new AxiosError('Timeout', AxiosError.ETIMEDOUT),
  );

  expect(await sendRequest()).toMatchObject({ code: 'timeout' });
  expect(await sendRequest()).toEqual({ isAuthorized: true });
});

test.each([
  ['a network error', new AxiosError('Network Error', AxiosError.ERR_NETWORK)],
  ['a 429', createHttpError(429)],
  ['a 503', createHttpError(503)],
])('keeps the session when the refresh fails with %s', async (_name, error) => {
  const { storage, onSessionExpired, handleRefresh, sendRequest } =
    await createClient();
  handleRefresh.mockRejectedValue(error);

  await sendRequest();

  expect(onSessionExpired).not.toHaveBeenCalled();
  expect(await loadTokens(storage)).toEqual(EXPIRED_TOKENS);
});

test('reports an expired session when the refresh token is refused', async () => {
  const { onSessionExpired, handleRefresh, sendRequest } = await createClient();
  handleRefresh.mockRejectedValue(createHttpError(401));

  await sendRequest();

  expect(onSessionExpired).toHaveBeenCalledTimes(1);
});

test('discards a response that arrives after sign-out', async () => {
  const { client, handleRequest, sendRequest } = await createClient();
  handleRequest.mockImplementation(() => client.endSession());

  expect(await sendRequest()).toMatchObject({ code: 'request_cancelled' });
});

test('discards tokens that arrive after sign-out', async () => {
  const { client, storage, handleRefresh, sendRequest } = await createClient();
  handleRefresh.mockImplementation(() =>
    client.endSession().then(() => ROTATED_TOKENS),
  );

  await sendRequest();

  expect(storage.entries.size).toBe(0);
});

test('refreshes an expired access token in order to revoke the session', async () => {
  const { client, storage, handleRequest } = await createClient();
  const revokedUrl = new Promise((resolve) =>
    handleRequest.mockImplementation(resolve),
  );

  await client.endSession({ method: 'POST', url: '/auth/signout' });

  expect(await revokedUrl).toBe('/auth/signout');
  expect(storage.entries.size).toBe(0);
});

test('starts signed out when the keychain entry is unreadable', async () => {
  const { client, storage } = await createClient();
  storage.getItem.mockRejectedValue(new Error('Could not decrypt'));

  expect(await client.restoreSession()).toBe(false);
});
