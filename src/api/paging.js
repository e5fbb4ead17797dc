export const MAX_PAGE_SIZE = 200;

const NO_ITEMS = [];

/** Returns the options of an infinite query over a list that replies `{ items, nextCursor }`. */
export const createPagedQuery = (createRequest) => ({
  infiniteQueryOptions: {
    initialPageParam: '',
    getNextPageParam: (lastPage) => lastPage.nextCursor,
    // A refresh costs one request, however far the list was scrolled.
    refetchCachedPages: false,
  },
  query: ({ queryArg, pageParam }) => {
    const request = createRequest(queryArg);
    return { ...request, params: { ...request.params, cursor: pageParam || undefined } };
  },
});

/** The `transformResponse` of a list that is read as a single page. */
export const getReplyItems = ({ items }) => items;

export const getPageItems = (data) => data?.pages.flatMap(getReplyItems) ?? NO_ITEMS;

/** Returns what a paged list needs from the result of an infinite query hook. */
export const getPagingControls = (query) => ({
  isLoadingMore: query.isFetchingNextPage,
  loadMore: () => {
    if (query.hasNextPage && !query.isFetching) query.fetchNextPage();
  },
});
