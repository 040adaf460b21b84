import { Agent } from 'node:http';
import { setTimeout as sleep } from 'node:timers/promises';

import { create as createAxios } from 'axios';

export const API_URL = process.env.API_URL;
export const SANDBOX_URL = process.env.SANDBOX_URL;
if (!API_URL || !SANDBOX_URL) {
  throw new Error(
    'API_URL and SANDBOX_URL are not set. Run the acceptance tests through "npm run test:stack".',
  );
}

const POLL_INTERVAL_MS = 100;
const POLL_TIMEOUT_MS = 60_000;

export function createHttpClient(baseURL: string, accessToken?: string) {
  const client = createAxios({
    baseURL,
    headers: accessToken ? { Authorization: `Bearer ${accessToken}` } : {},
    httpAgent: new Agent({ keepAlive: false }),
  });
  client.interceptors.response.use(
    undefined,
    ({ config, message, response }) => {
      throw new Error(
        `${config.method} ${config.url}: ${message} ${JSON.stringify(response?.data)}`,
      );
    },
  );
  return client;
}

export const sandbox = createHttpClient(SANDBOX_URL);

/** Calls getValue until it returns a truthy value, and returns that value. */
export async function waitUntil(getValue) {
  const deadline = Date.now() + POLL_TIMEOUT_MS;
  while (Date.now() < deadline) {
    const value = await getValue();
    if (value) {
      return value;
    }
    await sleep(POLL_INTERVAL_MS);
  }
  throw new Error(`waitUntil timed out after ${POLL_TIMEOUT_MS} ms`);
}

/** Waits for the first one-time code that is mailed to email. */
export function readOtp(email: string) {
  return waitUntil(async () => {
    const { data: messages } = await sandbox.get('/control/mail', {
      params: { to: email },
    });
    return messages
      .map(({ text }) => /code is (\d{6})/.exec(text)?.[1])
      .find(Boolean);
  });
}

/** Runs `flask ops ...args --json` and returns the parsed output. */
export async function runOps(...args: string[]) {
  return (await sandbox.post('/control/ops', { args })).data;
}
