import { baseApi } from './baseApi';
import { getReplyItems, MAX_PAGE_SIZE } from './paging';

/** @typedef {import('./schema').components['schemas']} Schemas */

export const pondsApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    /** @returns {Schemas['PondReply'][]} */
    listPonds: build.query({
      query: () => ({ url: '/ponds', params: { limit: MAX_PAGE_SIZE } }),
      transformResponse: getReplyItems,
      providesTags: ['Pond'],
    }),
  }),
});
