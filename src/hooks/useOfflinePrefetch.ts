import { transactionPagesApi } from '../store/api/transactionPages';
import { useCurrentUser } from './useCurrentUser';

const {
  getActivitySummary,
  getWallet,
  listAssets,
  listTransactionPages,
  listVaults,
} = transactionPagesApi.endpoints;

/**
 * Keeps unfiltered Activity, the wallet, its receiving address and the vaults available offline,
 * even if their screens are never opened.
 *
 * A single fetch would not do, because an invalidation deletes every query that has no subscriber.
 */
export function useOfflinePrefetch(): void {
  const { features } = useCurrentUser();
  const walletOptions = { skip: !features.canUseWallet };

  listTransactionPages.useInfiniteQuerySubscription({});
  getActivitySummary.useQuerySubscription({});
  getWallet.useQuerySubscription(undefined, walletOptions);
  listAssets.useQuerySubscription(undefined, walletOptions);
  listVaults.useQuerySubscription(undefined, walletOptions);
}
