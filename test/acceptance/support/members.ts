import { randomUUID } from 'node:crypto';

import { API_URL, createHttpClient, runOps, sandbox, waitUntil } from './stack';

export function createEmail() {
  return `member-${randomUUID()}@portolan.example`;
}

/** Waits until the worker has sent the verification to the partner, then sets the partner's decision. */
export function decideVerification(
  email: string,
  status: string,
  reason?: string,
) {
  return waitUntil(async () => {
    const response = await sandbox.post(
      '/control/verifications',
      { email, status, reason },
      {
        validateStatus: (statusCode) => statusCode < 300 || statusCode === 404,
      },
    );
    return response.status !== 404;
  });
}

export function grantCapability(
  email: string,
  {
    rail,
    currency,
    direction = 'both',
    perTxLimit = '25000',
    dailyLimit = '100000',
    corridors = [],
  },
) {
  const options = {
    email,
    rail,
    currency,
    direction,
    'per-tx-limit': perTxLimit,
    'daily-limit': dailyLimit,
  };
  const optionArguments = Object.entries(options).flatMap(([name, value]) => [
    `--${name}`,
    value,
  ]);
  const corridorArguments =
    corridors.length > 0 ? ['--corridors', corridors.join(',')] : [];
  return runOps('capability', 'set', ...optionArguments, ...corridorArguments);
}

export async function findAccount({ http }, currency: string) {
  const { data } = await http.get('/accounts');
  return data.items.find((account) => account.currency === currency);
}

/** Resolves once the deposit is in the member's balance. */
export async function receiveDeposit(
  member,
  currency: string,
  amount: string,
  reference = 'Opening deposit',
) {
  const { iban, accountNumber, holderName, balance } = await waitUntil(() =>
    findAccount(member, currency),
  );
  await sandbox.post('/control/deposits', {
    account: iban ?? accountNumber,
    amount,
    senderName: holderName,
    reference,
  });
  member.accounts[currency] = await waitUntil(async () => {
    const account = await findAccount(member, currency);
    return account.balance !== balance && account;
  });
}

/**
 * Creates a member on a confirmed device, with an HTTP client that is signed in as that member.
 *
 * state is `new`, `pending`, `verified` (no capabilities) or `funded` (every rail, 50,000 EUR and 50,000 USD).
 */
export async function createMember({
  type = 'business',
  state = 'funded',
  deviceId,
} = {}) {
  const { data } = await sandbox.post('/control/members', {
    type,
    state,
    deviceId,
  });
  const http = createHttpClient(API_URL, data.accessToken);
  const { items } = (await http.get('/accounts')).data;
  const accounts = Object.fromEntries(
    items.map((account) => [account.currency, account]),
  );
  return { ...data, http, accounts };
}
