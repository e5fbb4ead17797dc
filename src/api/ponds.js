import { baseApi } from './baseApi';
import { MAX_PAGE_SIZE } from './paging';

export const pondsApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listPonds: build.query({
      query: () => ({ url: '/ponds', params: { limit: MAX_PAGE_SIZE } }),
      transformResponse: (page) => page.items,
      providesTags: ['Pond'],
    }),
  }),
});
