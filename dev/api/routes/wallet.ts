import type {
  SigningStep,
  StepList,
  WalletDetails,
} from '../../../src/store/api/generated';
import { ErrorResponse, type InMemoryServer } from '../InMemoryServer';
import { createWallet } from '../records/wallet';

interface WalletRecords {
  details: WalletDetails | null;
  /** The content of every signing or replacement plan. */
  signingSteps: SigningStep[];
  stepList: StepList;
}

export function addWalletRoutes(server: InMemoryServer): WalletRecords {
  const records: WalletRecords = {
    details: null,
    signingSteps: [],
    stepList: { items: [], canReplace: false },
  };
  const { baseUrl } = server.transport;

  function storeWallet(wallet: WalletDetails | null) {
    records.details = wallet;
    return { wallet };
  }

  function getSigningPlan() {
    if (!records.details) {
      throw new ErrorResponse(404, 'not_found');
    }
    return { address: records.details.address, steps: records.signingSteps };
  }

  server.setHandler('getWallet', () => ({ wallet: records.details }));
  server.setHandler('createWalletChallenge', () => ({
    domain: new URL(baseUrl).host,
    uri: baseUrl,
    chainId: 8453,
    nonce: 'a1b2c3d4e5f6',
    issuedAt: '2026-03-02T09:00:00Z',
    expiresAt: '2026-03-02T09:10:00Z',
  }));
  server.setHandler('connectWallet', ({ walletProofRequest: { address } }) =>
    storeWallet(createWallet({ address })),
  );
  server.setHandler('watchWallet', ({ walletAddressRequest: { address } }) =>
    storeWallet(
      createWallet({ address, isWatchOnly: true, isProvenOnDevice: false }),
    ),
  );
  server.setHandler('removeWallet', () => storeWallet(null));
  server.setHandler('createSigningPlan', getSigningPlan);
  server.setHandler('createReplacementPlan', getSigningPlan);
  server.setHandler('listTransactionSteps', () => records.stepList);

  return records;
}
