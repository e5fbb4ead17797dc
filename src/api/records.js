import { baseApi } from './baseApi';
import { createPagedQuery } from './paging';
import { defineSealingMutation } from './sealing';

/** @typedef {import('./schema').components['schemas']} Schemas */

const defineRecordMutation = (action) =>
  defineSealingMutation(({ recordId, ...data }) => ({
    url: `/records/${recordId}/${action}`,
    data,
  }));

export const recordsApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    /** @returns {Schemas['Page_RecordRow_']} */
    listRecords: build.infiniteQuery({
      ...createPagedQuery((filters) => ({ url: '/records', params: filters })),
      providesTags: ['Record'],
    }),
    /** @returns {Schemas['RecordDetail']} */
    getRecord: build.query({
      query: (recordId) => ({ url: `/records/${recordId}` }),
      providesTags: ['Record'],
      // The reply holds a verification result, which is never reused.
      keepUnusedDataFor: 0,
    }),
    /** @param {Schemas['CorrectionRequest'] & { recordId: string }} body */
    correctRecord: build.mutation(defineRecordMutation('corrections')),
    closeRecord: build.mutation(defineRecordMutation('close')),
    releaseRecord: build.mutation(defineRecordMutation('release')),
  }),
});

export const {
  useListRecordsInfiniteQuery,
  useGetRecordQuery,
  useCorrectRecordMutation,
  useCloseRecordMutation,
  useReleaseRecordMutation,
} = recordsApi;
