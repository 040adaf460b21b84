import { transactionPagesApi } from '../store/api/transactionPages';

const { getActivitySummary, listTransactionPages } =
  transactionPagesApi.endpoints;

/**
 * Keeps unfiltered Activity available offline, even if its tab is never opened.
 *
 * A single fetch would not do, because an invalidation deletes every query that has no subscriber.
 */
export function useActivityPrefetch(): void {
  listTransactionPages.useInfiniteQuerySubscription({});
  getActivitySummary.useQuerySubscription({});
}
