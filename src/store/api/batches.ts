import { CURSOR_PAGINATION } from './cursorPagination';
import { api, type BatchPage, type BatchPreview } from './generated';

/** Long enough for the review screen to take over the preview that created its batch. */
const PREVIEW_LIFETIME_SECONDS = 1;

const batchesApi = api
  .enhanceEndpoints({
    addTagTypes: ['BatchPreview'],
    // Only the user's own edits reprice a preview. A server event must not change what is about to be confirmed.
    endpoints: {
      getBatchPreview: {
        providesTags: ['BatchPreview'],
        keepUnusedDataFor: PREVIEW_LIFETIME_SECONDS,
      },
      updateBatchRow: { invalidatesTags: ['Batches', 'BatchPreview'] },
      deleteBatchRow: { invalidatesTags: ['Batches', 'BatchPreview'] },
    },
  })
  .injectEndpoints({
    endpoints: (build) => ({
      listBatchPages: build.infiniteQuery<BatchPage, void, string | null>({
        infiniteQueryOptions: CURSOR_PAGINATION,
        query: ({ pageParam }) => ({
          url: '/batches',
          params: { cursor: pageParam ?? undefined },
        }),
        providesTags: ['Batches'],
      }),
    }),
  });

export const {
  useDeleteBatchRowMutation,
  useGetBatchPreviewQuery,
  useListBatchPagesInfiniteQuery,
  useUpdateBatchRowMutation,
} = batchesApi;

export function cacheBatchPreview(preview: BatchPreview) {
  return api.util.upsertQueryEntries([
    {
      endpointName: 'getBatchPreview',
      arg: { batchId: preview.id },
      value: preview,
    },
  ]);
}
