import type { Hex } from 'viem';

import type { SecureStorage } from '../../types/services';
import type { StoredWallet, WalletKeyId } from './types';
import { WalletError } from './WalletError';

const FORMAT_VERSION = 1;

/** Secure storage cannot list its entries, so this one lists the stored wallets. */
const INDEX_ENTRY_NAME = 'wallet.index';

interface WalletSecret {
  phrase: string;
  privateKey: Hex;
}

/** The name includes the address, so saving one key can never overwrite another. */
function getEntryName({ userId, address }: WalletKeyId): string {
  return `wallet.${userId}.${address.toLowerCase()}`;
}

export function createKeyStore(secureStorage: SecureStorage) {
  async function readEntry<Content>(name: string): Promise<Content | null> {
    let entry: { version: number; content: Content } | null;
    try {
      entry = JSON.parse((await secureStorage.getItem(name)) ?? 'null');
    } catch {
      // The cause is dropped because a parse error quotes the entry's text.
      throw new WalletError(
        'wallet_key_unavailable',
        `entry name=${name} is unreadable`,
      );
    }
    if (entry && entry.version !== FORMAT_VERSION) {
      throw new WalletError(
        'wallet_key_unavailable',
        `entry name=${name} has version=${entry.version}, expected ${FORMAT_VERSION}`,
      );
    }
    return entry?.content ?? null;
  }

  async function writeEntry(name: string, content: unknown): Promise<void> {
    const text = JSON.stringify({ version: FORMAT_VERSION, content });
    const storedText = await secureStorage
      .setItem(name, text)
      .then(() => secureStorage.getItem(name))
      .catch(() => null);
    if (storedText !== text) {
      throw new WalletError(
        'wallet_storage_failed',
        `entry name=${name} could not be written and read back`,
      );
    }
  }

  async function listWallets(): Promise<StoredWallet[]> {
    return (await readEntry<StoredWallet[]>(INDEX_ENTRY_NAME)) ?? [];
  }

  async function listOtherWallets(keyId: WalletKeyId): Promise<StoredWallet[]> {
    const wallets = await listWallets();
    return wallets.filter(
      (wallet) => getEntryName(wallet) !== getEntryName(keyId),
    );
  }

  async function readSecret(keyId: WalletKeyId): Promise<WalletSecret> {
    const secret = await readEntry<WalletSecret>(getEntryName(keyId));
    if (!secret) {
      throw new WalletError(
        'wallet_key_unavailable',
        `no key is stored for address=${keyId.address}`,
      );
    }
    return secret;
  }

  async function saveSecret(
    wallet: StoredWallet,
    secret: WalletSecret,
  ): Promise<void> {
    const otherWallets = await listOtherWallets(wallet);
    await writeEntry(getEntryName(wallet), secret);
    await writeEntry(INDEX_ENTRY_NAME, [...otherWallets, wallet]);
  }

  async function deleteSecret(keyId: WalletKeyId): Promise<void> {
    await secureStorage.deleteItem(getEntryName(keyId));
    await writeEntry(INDEX_ENTRY_NAME, await listOtherWallets(keyId));
  }

  return { listWallets, readSecret, saveSecret, deleteSecret };
}
