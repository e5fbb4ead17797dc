const NO_ITEMS = [];

/** Returns the options of an infinite query over a list that replies `{ items, nextCursor }`. */
export const createPagedQuery = (createRequest) => ({
  infiniteQueryOptions: {
    initialPageParam: '',
    getNextPageParam: (lastPage) => lastPage.nextCursor,
  },
  query: ({ queryArg, pageParam }) => {
    const request = createRequest(queryArg);
    return { ...request, params: { ...request.params, cursor: pageParam || undefined } };
  },
});

export const getPageItems = (data) => data?.pages.flatMap((page) => page.items) ?? NO_ITEMS;
