import { CURSOR_PAGINATION } from './cursorPagination';
import { api, type SupplierPage } from './generated';

const supplierPagesApi = api.injectEndpoints({
  endpoints: (build) => ({
    listSupplierPages: build.infiniteQuery<SupplierPage, string, string | null>(
      {
        infiniteQueryOptions: CURSOR_PAGINATION,
        query: ({ queryArg: search, pageParam }) => ({
          url: '/suppliers',
          params: { search, cursor: pageParam ?? undefined },
        }),
        providesTags: ['Suppliers'],
      },
    ),
  }),
});

export const { useListSupplierPagesInfiniteQuery } = supplierPagesApi;
