import { baseApi } from './baseApi';
import { createPagedQuery } from './paging';

/** @typedef {import('./schema').components['schemas']['FacilityReply']} Facility */

const selectItems = ({ items }) => items;

const facilitiesApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    searchFacilities: build.infiniteQuery({
      ...createPagedQuery((filters) => ({ url: '/facilities', params: filters })),
      providesTags: ['Facility'],
    }),
    listFacilityPins: build.query({
      query: (filters) => ({ url: '/facilities/pins', params: filters }),
      transformResponse: selectItems,
      providesTags: ['Facility'],
    }),
    getFacility: build.query({
      query: (facilityId) => ({ url: `/facilities/${facilityId}` }),
      providesTags: ['Facility'],
    }),
    listFacilityProducts: build.query({
      query: (facilityId) => ({ url: `/facilities/${facilityId}/products` }),
      transformResponse: selectItems,
      providesTags: ['Trace'],
    }),
    listFacilityCertificates: build.query({
      query: (facilityId) => ({ url: `/facilities/${facilityId}/certificates` }),
      transformResponse: selectItems,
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
