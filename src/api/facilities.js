import { baseApi } from './baseApi';
import { createPagedQuery, getReplyItems } from './paging';

/** @typedef {import('./schema').components['schemas']} Schemas */

const facilitiesApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    /** @returns {Schemas['Page_FacilityReply_']} */
    searchFacilities: build.infiniteQuery({
      ...createPagedQuery((filters) => ({ url: '/facilities', params: filters })),
      providesTags: ['Facility'],
    }),
    /** @returns {Schemas['FacilityPins']['items']} */
    listFacilityPins: build.query({
      query: (filters) => ({ url: '/facilities/pins', params: filters }),
      transformResponse: getReplyItems,
      providesTags: ['Facility'],
    }),
    /** @returns {Schemas['FacilityReply']} */
    getFacility: build.query({
      query: (facilityId) => ({ url: `/facilities/${facilityId}` }),
      providesTags: ['Facility'],
    }),
    /** @returns {Schemas['FacilityProduct'][]} */
    listFacilityProducts: build.query({
      query: (facilityId) => ({ url: `/facilities/${facilityId}/products` }),
      transformResponse: getReplyItems,
      providesTags: ['Trace'],
    }),
    /** @returns {Schemas['Certificate'][]} */
    listFacilityCertificates: build.query({
      query: (facilityId) => ({ url: `/facilities/${facilityId}/certificates` }),
      transformResponse: getReplyItems,
      providesTags: ['Certificate'],
    }),
  }),
});

export const {
  useGetFacilityQuery,
  useListFacilityCertificatesQuery,
  useListFacilityPinsQuery,
  useListFacilityProductsQuery,
  useSearchFacilitiesInfiniteQuery,
} = facilitiesApi;
