/** The infinite query options of every list that the API returns as `{items, nextCursor}`. */
export const CURSOR_PAGINATION = {
  initialPageParam: null,
  getNextPageParam: (lastPage: { nextCursor: string | null }) =>
    lastPage.nextCursor,
};
