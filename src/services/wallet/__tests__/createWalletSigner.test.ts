import {
  decodeFunctionData,
  erc20Abi,
  erc4626Abi,
  keccak256,
  parseTransaction,
  recoverTransactionAddress,
  verifyMessage,
} from 'viem';

import { createAsset } from '../../../../dev/api/records/accounts';
import {
  RECIPIENT_ADDRESS,
  VAULT_ADDRESS,
} from '../../../../dev/api/records/wallet';
import { createFakeServices } from '../../../../test/support/createFakeServices';
import { WALLET_ADDRESS, WALLET_PHRASE } from '../../../../test/support/wallet';

const OTHER_PHRASE = `${'abandon '.repeat(11)}about`;
const TOKEN = createAsset('USDC:base').contract;
const KEY_ID = { userId: 'user-1', address: WALLET_ADDRESS };
const CONNECT_REQUEST = {
  userId: 'user-1',
  email: 'mara@example.com',
  phrase: WALLET_PHRASE,
};
const TRANSFER = {
  action: 'transfer',
  token: TOKEN,
  recipient: RECIPIENT_ADDRESS,
  amount: 5n,
};

let services;
let signer;

beforeEach(async () => {
  services = createFakeServices();
  signer = services.walletSigner;
  await signer.connect(CONNECT_REQUEST);
});

function signCalls(...calls) {
  return signer.sign({
    keyId: KEY_ID,
    promptMessage: 'Confirm',
    transactions: calls.map((call, nonce) => ({
      call,
      nonce,
      chainId: 8453,
      gas: 60_000n,
      maxFeePerGas: 9n,
      maxPriorityFeePerGas: 1n,
    })),
  });
}

describe('connect', () => {
  test('stores the key for its user only', async () => {
    expect(await signer.getAddress('user-1')).toBe(WALLET_ADDRESS);
    expect(await signer.hasKey({ ...KEY_ID, userId: 'user-2' })).toBe(false);
  });

  test('keeps an earlier key', async () => {
    await signer.connect({ ...CONNECT_REQUEST, phrase: OTHER_PHRASE });

    expect(await signer.exportPhrase(KEY_ID, 'Show')).toEqual({
      status: 'exported',
      phrase: WALLET_PHRASE,
    });
  });

  test('stores nothing if the phrase derives an unexpected address', async () => {
    const request = {
      ...CONNECT_REQUEST,
      phrase: OTHER_PHRASE,
      expectedAddress: WALLET_ADDRESS,
    };

    await expect(signer.connect(request)).rejects.toMatchObject({
      code: 'wallet_phrase_mismatch',
    });
    expect(await signer.listWallets()).toHaveLength(1);
  });

  test('rejects if the key cannot be read back', async () => {
    services.secureStorage.setItem.mockResolvedValueOnce(undefined);

    await expect(
      signer.connect({ ...CONNECT_REQUEST, phrase: OTHER_PHRASE }),
    ).rejects.toMatchObject({ code: 'wallet_storage_failed' });
  });
});

describe('sign', () => {
  test('returns an EIP-1559 transaction from the wallet, and its hash', async () => {
    const {
      transactions: [{ rawTransaction, txHash }],
    } = await signCalls(TRANSFER);

    expect(parseTransaction(rawTransaction)).toMatchObject({
      type: 'eip1559',
      chainId: 8453,
      gas: 60_000n,
      maxFeePerGas: 9n,
    });
    expect(
      await recoverTransactionAddress({
        serializedTransaction: rawTransaction,
      }),
    ).toBe(WALLET_ADDRESS);
    expect(txHash).toBe(keccak256(rawTransaction));
  });

  test.each([
    ['transfer', TOKEN, [RECIPIENT_ADDRESS, 5n]],
    ['approve', TOKEN, [VAULT_ADDRESS, 5n]],
    ['deposit', VAULT_ADDRESS, [5n, WALLET_ADDRESS]],
    ['withdraw', VAULT_ADDRESS, [5n, WALLET_ADDRESS, WALLET_ADDRESS]],
    ['redeem', VAULT_ADDRESS, [5n, WALLET_ADDRESS, WALLET_ADDRESS]],
  ])('encodes %s', async (action, contract, args) => {
    const { transactions } = await signCalls({
      ...TRANSFER,
      action,
      vault: VAULT_ADDRESS,
    });
    const { to, data } = parseTransaction(transactions[0].rawTransaction);

    expect(to).toBe(contract.toLowerCase());
    expect(
      decodeFunctionData({ abi: [...erc20Abi, ...erc4626Abi], data }),
    ).toEqual({ functionName: action, args });
  });

  test('prompts once for several transactions', async () => {
    const { transactions } = await signCalls(TRANSFER, TRANSFER, TRANSFER);

    expect(transactions).toHaveLength(3);
    expect(services.localAuthentication.authenticate).toHaveBeenCalledTimes(1);
  });

  test('does not reuse an earlier authentication', async () => {
    await signCalls(TRANSFER);
    services.localAuthentication.authenticate.mockResolvedValueOnce(
      'cancelled',
    );

    expect(await signCalls(TRANSFER)).toEqual({
      status: 'refused',
      reason: 'cancelled',
    });
  });
});

test('proveOwnership signs an EIP-4361 message that it builds', async () => {
  const { message, signature } = await signer.proveOwnership(KEY_ID, {
    domain: 'api.portolan.example',
    uri: 'https://api.portolan.example/',
    chainId: 1,
    nonce: 'a1b2c3d4',
    issuedAt: '2026-03-02T09:00:00Z',
    expiresAt: '2026-03-02T09:10:00Z',
  });

  expect(message).toContain(
    `api.portolan.example wants you to sign in with your Ethereum account:\n${WALLET_ADDRESS}`,
  );
  expect(
    await verifyMessage({ address: WALLET_ADDRESS, message, signature }),
  ).toBe(true);
});

test('exportPhrase returns no phrase after a failed authentication', async () => {
  services.localAuthentication.authenticate.mockResolvedValueOnce('failed');

  expect(await signer.exportPhrase(KEY_ID, 'Show')).toEqual({
    status: 'refused',
    reason: 'failed',
  });
});

test('deleteKey removes the phrase from secure storage', async () => {
  await signer.deleteKey(KEY_ID);

  expect([...services.secureStorage.entries.values()].join()).not.toContain(
    WALLET_PHRASE,
  );
  expect(await signer.getAddress('user-1')).toBeNull();
});
