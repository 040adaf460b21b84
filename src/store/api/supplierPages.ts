import { api, type SupplierPage } from './generated';

const supplierPagesApi = api.injectEndpoints({
  endpoints: (build) => ({
    listSupplierPages: build.infiniteQuery<SupplierPage, string, string | null>(
      {
        infiniteQueryOptions: {
          initialPageParam: null,
          getNextPageParam: (lastPage) => lastPage.nextCursor,
        },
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
