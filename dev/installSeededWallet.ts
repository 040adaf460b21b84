import type { WalletSigner } from '../src/services/wallet/types';
import logins from './logins.json';

/** The seeded user's ID is unknown before sign-in, so the key is installed on its first lookup. */
export function installSeededWallet(signer: WalletSigner): WalletSigner {
  return {
    ...signer,
    async hasKey(keyId) {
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
      return signer.hasKey(keyId);
    },
  };
}
