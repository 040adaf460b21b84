import { CURSOR_PAGINATION } from './cursorPagination';
import { api, type DevicePage } from './generated';

export const { useListDevicePagesInfiniteQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    listDevicePages: build.infiniteQuery<DevicePage, void, string | null>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ pageParam }) => ({
        url: '/devices',
        params: { cursor: pageParam ?? undefined },
      }),
      providesTags: ['Devices'],
    }),
  }),
});
