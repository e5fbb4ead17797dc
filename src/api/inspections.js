import { baseApi } from './baseApi';
import { createPagedQuery } from './paging';
import { defineSealingMutation } from './sealing';

/** @typedef {import('./schema').components['schemas']} Schemas */

const inspectionsApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    /** @returns {Schemas['Page_InspectionReply_']} */
    listInspections: build.infiniteQuery({
      ...createPagedQuery((subjectId) => ({ url: '/inspections', params: { subjectId } })),
      providesTags: ['Inspection'],
    }),
    /** @param {Schemas['InspectionRequest']} body */
    createInspection: build.mutation(
      defineSealingMutation((data) => ({ url: '/inspections', data })),
    ),
    /** @param {Schemas['CertificateRequest'] & { facilityId: string }} body */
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
