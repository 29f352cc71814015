/** Options that make useInfiniteQuery follow the API's `next_cursor`. */
export const CURSOR_PAGING = {
  initialPageParam: null,
  getNextPageParam: (page) => page.next_cursor,
};

/** Flattens an infinite query's `data`. Returns undefined while there is none. */
export const listPageItems = (data) => data?.pages.flatMap((page) => page.items);
