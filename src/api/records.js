import { baseApi, LEDGER_TAGS } from './baseApi';
import { createPagedQuery } from './paging';

const createSealingMutation = (action) => ({
  query: ({ recordId, idempotencyKey, ...data }) => ({
    method: 'POST',
    url: `/records/${recordId}/${action}`,
    data,
    idempotencyKey,
  }),
  invalidatesTags: LEDGER_TAGS,
});

export const recordsApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listRecords: build.infiniteQuery({
      ...createPagedQuery((filters) => ({ url: '/records', params: filters })),
      providesTags: ['Record'],
    }),
    getRecord: build.query({
      query: (recordId) => ({ url: `/records/${recordId}` }),
      providesTags: ['Record'],
      // The reply holds a verification result, which is never reused.
      keepUnusedDataFor: 0,
    }),
    correctRecord: build.mutation(createSealingMutation('corrections')),
    closeRecord: build.mutation(createSealingMutation('close')),
    releaseRecord: build.mutation(createSealingMutation('release')),
  }),
});

export const {
  useListRecordsInfiniteQuery,
  useGetRecordQuery,
  useCorrectRecordMutation,
  useCloseRecordMutation,
  useReleaseRecordMutation,
} = recordsApi;
