import { CURSOR_PAGINATION } from './cursorPagination';
import { api, type StatementPage } from './generated';

const PAGE_SIZE = 20;

export const { useListStatementPagesInfiniteQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    listStatementPages: build.infiniteQuery<StatementPage, void, string | null>(
      {
        infiniteQueryOptions: CURSOR_PAGINATION,
        query: ({ pageParam }) => ({
          url: '/statements',
          params: { cursor: pageParam ?? undefined, limit: PAGE_SIZE },
        }),
        providesTags: ['Statements'],
      },
    ),
  }),
});
