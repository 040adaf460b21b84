import { keccak256 } from 'ox/Hash';
import { fromBytes, type Hex } from 'ox/Hex';
import { createMessage } from 'ox/Siwe';
import {
  mnemonicToAccount,
  type PrivateKeyAccount,
  privateKeyToAccount,
} from 'viem/accounts';

import type { LocalAuthentication, SecureStorage } from '../../types/services';
import { waitForMilliseconds } from '../../utils/timers';
import { isSameAddress } from '../../utils/walletAddress';
import { encodeCall } from './encodeCall';
import { createKeyStore } from './keyStore';
import { KNOWN_ASSETS } from './knownAssets';
import type {
  SignedTransaction,
  UnsignedTransaction,
  WalletSigner,
} from './types';
import { WalletError } from './WalletError';

const DERIVATION_PATH = "m/44'/60'/0'/0/0";
const PROOF_STATEMENT = 'Connect this wallet to my Portolan account.';

/** Lets the caller's progress indicator appear before derivation blocks the JavaScript thread. */
const RENDER_DELAY_MS = 50;

interface WalletSignerDependencies {
  secureStorage: SecureStorage;
  localAuthentication: LocalAuthentication;
}

function derivePrivateKey(phrase: string): Hex {
  const { privateKey } = mnemonicToAccount(phrase, {
    path: DERIVATION_PATH,
  }).getHdKey();
  if (!privateKey) {
    throw new Error(`path=${DERIVATION_PATH} derived no private key`);
  }
  return fromBytes(privateKey);
}

async function signTransaction(
  account: PrivateKeyAccount,
  { call, ...fields }: UnsignedTransaction,
): Promise<SignedTransaction> {
  const rawTransaction = await account.signTransaction({
    type: 'eip1559',
    ...fields,
    ...encodeCall(call, account.address),
  });
  return { txHash: keccak256(rawTransaction), rawTransaction };
}

export function createWalletSigner({
  secureStorage,
  localAuthentication,
}: WalletSignerDependencies): WalletSigner {
  const keyStore = createKeyStore(secureStorage);

  return {
    async connect({ userId, email, phrase, expectedAddress }) {
      await waitForMilliseconds(RENDER_DELAY_MS);
      const privateKey = derivePrivateKey(phrase);
      const { address } = privateKeyToAccount(privateKey);
      if (expectedAddress && !isSameAddress(address, expectedAddress)) {
        throw new WalletError(
          'wallet_phrase_mismatch',
          `phrase derives address=${address}, expected ${expectedAddress}`,
        );
      }
      await keyStore.saveSecret(
        { userId, email, address },
        { phrase, privateKey },
      );
      return address;
    },

    async getAddress(userId) {
      const wallets = await keyStore.listWallets();
      return (
        wallets.filter((wallet) => wallet.userId === userId).at(-1)?.address ??
        null
      );
    },

    listAssets: () => KNOWN_ASSETS,

    async sign({ keyId, promptMessage, transactions }) {
      const result = await localAuthentication.authenticate(promptMessage);
      if (result !== 'success') {
        return { status: 'refused', reason: result };
      }
      const { privateKey } = await keyStore.readSecret(keyId);
      const account = privateKeyToAccount(privateKey);
      const signedTransactions = [];
      for (const transaction of transactions) {
        signedTransactions.push(await signTransaction(account, transaction));
        // Yields to the event loop, so that a large batch does not freeze the screen.
        await waitForMilliseconds(0);
      }
      return { status: 'signed', transactions: signedTransactions };
    },

    hasKey: (keyId) =>
      keyStore.readSecret(keyId).then(
        () => true,
        () => false,
      ),

    async proveOwnership(
      keyId,
      { domain, uri, chainId, nonce, issuedAt, expiresAt },
    ) {
      const { privateKey } = await keyStore.readSecret(keyId);
      const account = privateKeyToAccount(privateKey);
      const message = createMessage({
        version: '1',
        domain,
        uri,
        statement: PROOF_STATEMENT,
        address: account.address,
        chainId,
        nonce,
        issuedAt: new Date(issuedAt),
        expirationTime: new Date(expiresAt),
      });
      return { message, signature: await account.signMessage({ message }) };
    },

    listWallets: keyStore.listWallets,

    async exportPhrase(keyId, promptMessage) {
      const result = await localAuthentication.authenticate(promptMessage);
      if (result !== 'success') {
        return { status: 'refused', reason: result };
      }
      const { phrase } = await keyStore.readSecret(keyId);
      return { status: 'exported', phrase };
    },

    deleteKey: keyStore.deleteSecret,
  };
}
