import { baseApi } from './baseApi';
import { createPagedQuery } from './paging';
import { defineSealingMutation } from './sealing';

/** @typedef {import('./schema').components['schemas']['InspectionReply']} Inspection */

const inspectionsApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listInspections: build.infiniteQuery({
      ...createPagedQuery((subjectId) => ({ url: '/inspections', params: { subjectId } })),
      providesTags: ['Inspection'],
    }),
    createInspection: build.mutation(
      defineSealingMutation((data) => ({ url: '/inspections', data })),
    ),
    createCertificate: build.mutation(
      defineSealingMutation(({ facilityId, ...data }) => ({
        url: `/facilities/${facilityId}/certificates`,
        data,
      })),
    ),
  }),
});

export const {
  useCreateCertificateMutation,
  useCreateInspectionMutation,
  useListInspectionsInfiniteQuery,
} = inspectionsApi;
