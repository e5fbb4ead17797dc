import { baseApi } from './baseApi';
import { createPagedQuery } from './paging';
import { defineSealingMutation } from './sealing';

/** @typedef {import('./schema').components['schemas']['RecallReply']} Recall */

const recallsApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listDescendants: build.infiniteQuery({
      ...createPagedQuery((recordId) => ({ url: `/records/${recordId}/descendants` })),
      providesTags: ['Record'],
    }),
    previewRecall: build.query({
      query: (recordId) => ({ url: `/records/${recordId}/recall-preview` }),
      providesTags: ['Record'],
      keepUnusedDataFor: 0,
    }),
    listRecalls: build.infiniteQuery({
      ...createPagedQuery((status) => ({ url: '/recalls', params: { status } })),
      providesTags: ['Recall'],
    }),
    recallRecord: build.mutation(defineSealingMutation((data) => ({ url: '/recalls', data }))),
    liftRecall: build.mutation(
      defineSealingMutation(({ recallId, ...data }) => ({
        url: `/recalls/${recallId}/lift`,
        data,
      })),
    ),
    dispatchProduct: build.mutation(
      defineSealingMutation(({ recordId, ...data }) => ({
        url: `/records/${recordId}/dispatches`,
        data,
      })),
    ),
  }),
});

export const {
  useDispatchProductMutation,
  useLiftRecallMutation,
  useListDescendantsInfiniteQuery,
  useListRecallsInfiniteQuery,
  usePreviewRecallQuery,
  useRecallRecordMutation,
} = recallsApi;
