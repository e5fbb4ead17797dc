import { baseApi } from './baseApi';
import { createPagedQuery } from './paging';
import { defineSealingMutation } from './sealing';

/** @typedef {import('./schema').components['schemas']} Schemas */

const recallsApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    /** @returns {Schemas['DescendantPage']} */
    listDescendants: build.infiniteQuery({
      ...createPagedQuery((recordId) => ({ url: `/records/${recordId}/descendants` })),
      providesTags: ['Record'],
    }),
    /** @returns {Schemas['DescendantTotals']} */
    previewRecall: build.query({
      query: (recordId) => ({ url: `/records/${recordId}/recall-preview` }),
      providesTags: ['Record'],
      keepUnusedDataFor: 0,
    }),
    /** @returns {Schemas['Page_RecallReply_']} */
    listRecalls: build.infiniteQuery({
      ...createPagedQuery((status) => ({ url: '/recalls', params: { status } })),
      providesTags: ['Recall'],
    }),
    /** @param {Schemas['RecallRequest']} body */
    recallRecord: build.mutation(defineSealingMutation((data) => ({ url: '/recalls', data }))),
    /** @param {Schemas['RecallLiftRequest'] & { recallId: string }} body */
    liftRecall: build.mutation(
      defineSealingMutation(({ recallId, ...data }) => ({
        url: `/recalls/${recallId}/lift`,
        data,
      })),
    ),
    /** @param {Schemas['DispatchRequest'] & { recordId: string }} body */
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
