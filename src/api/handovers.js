import { baseApi } from './baseApi';
import { createPagedQuery } from './paging';

/** @typedef {import('./schema').components['schemas']} Schemas */

export const handoversApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    /** @returns {Schemas['Page_HandoverReply_']} */
    listHandovers: build.infiniteQuery({
      ...createPagedQuery((filters) => ({ url: '/handovers', params: filters })),
      providesTags: ['Handover'],
    }),
    /** @returns {Schemas['HandoverReply']} */
    getHandover: build.query({
      query: (handoverId) => ({ url: `/handovers/${handoverId}` }),
      providesTags: ['Handover'],
    }),
  }),
});

export const { useListHandoversInfiniteQuery, useGetHandoverQuery } = handoversApi;
