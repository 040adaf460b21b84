import { useEffect, useMemo, useState } from 'react';

import {
  useListTransactionPagesInfiniteQuery,
  type TransactionFilters,
} from '../../store/api/transactionPages';
import { insertDateHeadings } from '../../utils/transactions';

/** Returns the loaded pages as one list of date headings and transactions. */
export function useTransactionEntries(filters: TransactionFilters) {
  const query = useListTransactionPagesInfiniteQuery(filters);
  const [requestedPageCount, setRequestedPageCount] = useState(1);
  const { fetchNextPage } = query;
  const pages = query.currentData?.pages;
  const pageCount = pages?.length ?? 0;
  const hasNextPage = pageCount > 0 && query.hasNextPage;

  // fetchNextPage is ignored during a refetch, so a request stays pending until the query is idle.
  const shouldFetchNextPage =
    hasNextPage &&
    requestedPageCount === pageCount + 1 &&
    !query.isFetching &&
    !query.isError;
  useEffect(() => {
    if (shouldFetchNextPage) {
      void fetchNextPage();
    }
  }, [shouldFetchNextPage, pageCount, fetchNextPage]);

  const entries = useMemo(
    () => insertDateHeadings(pages?.flatMap((page) => page.items) ?? []),
    [pages],
  );

  return {
    query,
    entries,
    hasNextPage,
    requestNextPage: () => setRequestedPageCount(pageCount + 1),
  };
}
