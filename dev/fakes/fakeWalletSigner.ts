import { createWalletSigner } from '../../src/services/wallet/createWalletSigner';
import type { WalletSigner } from '../../src/services/wallet/types';
import type { SecureStorage } from '../../src/types/services';

type Decision = 'approve' | 'refuse';

interface FakeWalletSigner extends WalletSigner {
  /** Applies to every later request. The default is `approve`. */
  setDecision(decision: Decision): void;
}

/** Approves or refuses without a prompt. Its signatures are real, so that a chain accepts them. */
export function createFakeWalletSigner(
  secureStorage: SecureStorage,
): FakeWalletSigner {
  let currentDecision: Decision = 'approve';

  return {
    ...createWalletSigner({
      secureStorage,
      localAuthentication: {
        hasBiometrics: async () => false,
        authenticate: async () =>
          currentDecision === 'approve' ? 'success' : 'cancelled',
      },
    }),
    setDecision(decision) {
      currentDecision = decision;
    },
  };
}
