import { randomBytes } from 'node:crypto';

import { screen } from '@testing-library/react-native';
import { checksum } from 'ox/Address';

import { createFakeWalletSigner } from '../../../dev/fakes/fakeWalletSigner';
import { generatePhrase } from '../../../src/services/wallet/recoveryPhrase';
import { compareAmounts } from '../../../src/utils/amounts';
import { getWalletBalance } from '../../../src/utils/walletBalance';
import { createMemoryStorage } from '../../support/createFakeServices';
import { pressButton } from '../../support/interactions';
import { createMember } from './members';
import { sandbox, waitUntil } from './stack';

/** Covers mining, finality and the indexer's interval, for each step of a transaction. */
const FINALITY_TIMEOUT_MS = 90_000;

export function createAddress() {
  return checksum(`0x${randomBytes(20).toString('hex')}`);
}

export async function fetchAsset({ http }, assetId: string) {
  return (await http.get('/assets')).data.items.find(
    ({ id }) => id === assetId,
  );
}

export async function fetchWallet({ http }) {
  return (await http.get('/wallet')).data.wallet;
}

/** Resolves once the server shows the amounts, which are keyed by asset ID. */
export async function fundWallet(member, amounts: Record<string, string>) {
  // Before the first reading, a transfer would become part of the opening balance.
  await waitUntil(async () => (await fetchWallet(member)).asOf);
  const { address } = await fetchWallet(member);
  for (const [asset, amount] of Object.entries(amounts)) {
    await sandbox.post('/control/faucet', { address, asset, amount });
  }
  await waitUntil(async () => {
    const wallet = await fetchWallet(member);
    return Object.entries(amounts).every(
      ([assetId, amount]) =>
        compareAmounts(getWalletBalance(wallet, assetId), amount) === 0,
    );
  });
}

/** Creates a member with a proven, funded wallet. Its key is in secureStorage. */
export async function createWalletMember(amounts: Record<string, string>) {
  const member = await createMember();
  const secureStorage = createMemoryStorage();
  const signer = createFakeWalletSigner(secureStorage);
  const { id: userId, email, http } = member;

  const address = await signer.connect({
    userId,
    email,
    phrase: await generatePhrase(),
  });
  const { data: challenge } = await http.post('/wallet/challenge', { address });
  const { signature } = await signer.proveOwnership(
    { userId, address },
    challenge,
  );
  await http.post('/wallet', { address, signature });
  await fundWallet(member, amounts);
  return { member, address, secureStorage };
}

/** Waits on the status screen until the transaction is final, then closes the screen. */
export async function waitForCompletion() {
  await screen.findByText(
    'It’s arrived',
    {},
    { timeout: FINALITY_TIMEOUT_MS, interval: 500 },
  );
  await pressButton('Done');
}
