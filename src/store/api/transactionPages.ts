import type { AppThunk } from '../createAppStore';
import { CURSOR_PAGINATION } from './cursorPagination';
import {
  api,
  type ListTransactionsApiArg,
  type TransactionListItem,
  type TransactionPage,
} from './generated';
import { scheduleInvalidation } from './scheduledInvalidation';

export type TransactionFilters = Omit<
  ListTransactionsApiArg,
  'cursor' | 'limit'
>;

/** Empty filters are omitted, so that every unfiltered list shares one cache entry. */
function serializeFilters(filters: TransactionFilters): string {
  return JSON.stringify(
    Object.entries(filters)
      .filter(([, value]) => value)
      .sort(),
  );
}

function getListTag(filters: TransactionFilters) {
  return { type: 'TransactionPages', id: serializeFilters(filters) } as const;
}

export const transactionPagesApi = api.injectEndpoints({
  endpoints: (build) => ({
    listTransactionPages: build.infiniteQuery<
      TransactionPage,
      TransactionFilters,
      string | null
    >({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ queryArg, pageParam }) => ({
        url: '/transactions',
        params: { ...queryArg, cursor: pageParam ?? undefined },
      }),
      serializeQueryArgs: ({ endpointName, queryArgs }) =>
        `${endpointName}(${serializeFilters(queryArgs)})`,
      providesTags: (_result, _error, filters) => [getListTag(filters)],
    }),
  }),
});

export const { useListTransactionPagesInfiniteQuery } = transactionPagesApi;

/** Overwrites the row of transaction in pages. Returns false if only the server can tell how the list changes. */
function patchPages(
  pages: TransactionPage[],
  filters: TransactionFilters,
  transaction: TransactionListItem,
): boolean {
  const rows = pages.flatMap((page) => page.items);
  const row = rows.find(({ id }) => id === transaction.id);
  if (!row) {
    const lastRow = rows.at(-1);
    const isOnUnloadedPage =
      Boolean(pages.at(-1)?.nextCursor) &&
      lastRow !== undefined &&
      Date.parse(transaction.createdAt) < Date.parse(lastRow.createdAt);
    return isOnUnloadedPage;
  }
  // Events from different server processes can arrive out of order.
  if (Date.parse(transaction.updatedAt) >= Date.parse(row.updatedAt)) {
    Object.assign(row, transaction);
  }
  return !filters.status;
}

/** Updates every cached list. A status change costs no request, however many pages are loaded. */
export function applyTransactionUpdate(
  transaction: TransactionListItem,
): AppThunk {
  return (dispatch, getState) => {
    const { selectCachedArgsForQuery, updateQueryData } =
      transactionPagesApi.util;
    for (const filters of selectCachedArgsForQuery(
      getState(),
      'listTransactionPages',
    )) {
      let isPatched = false;
      dispatch(
        updateQueryData('listTransactionPages', filters, ({ pages }) => {
          isPatched = patchPages(pages, filters, transaction);
        }),
      );
      // A pending response may predate the event, and would then overwrite the patch.
      const { isLoading } =
        transactionPagesApi.endpoints.listTransactionPages.select(filters)(
          getState(),
        );
      if (!isPatched || isLoading) {
        dispatch(scheduleInvalidation([getListTag(filters)]));
      }
    }
  };
}
