import { baseApi } from './baseApi';
import { createPagedQuery } from './paging';

export const handoversApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listHandovers: build.infiniteQuery({
      ...createPagedQuery((filters) => ({ url: '/handovers', params: filters })),
      providesTags: ['Handover'],
    }),
    getHandover: build.query({
      query: (handoverId) => ({ url: `/handovers/${handoverId}` }),
      providesTags: ['Handover'],
    }),
  }),
});

export const { useListHandoversInfiniteQuery, useGetHandoverQuery } = handoversApi;
