import type { WalletKeyId, WalletSigner } from '../src/services/wallet/types';
import logins from './logins.json';

/** The seeded user's ID is unknown before sign-in, so the key is installed on its first lookup. */
export function installSeededWallet(signer: WalletSigner): WalletSigner {
  let installation = Promise.resolve();

  async function installKey(keyId: WalletKeyId) {
    if (
      keyId.address === logins.walletAddress &&
      !(await signer.hasKey(keyId))
    ) {
      await signer.connect({
        userId: keyId.userId,
        email: logins.business.email,
        phrase: logins.walletPhrase,
      });
    }
  }

  return {
    ...signer,
    async hasKey(keyId) {
      installation = installKey(keyId);
      await installation;
      return signer.hasKey(keyId);
    },
    async listWallets() {
      await installation;
      return signer.listWallets();
    },
  };
}
