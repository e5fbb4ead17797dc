import { baseApi, LEDGER_TAGS } from './baseApi';

/** @typedef {import('./schema').components['schemas']} Schemas */

const profileApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    updateAccount: build.mutation({
      /** @param {Schemas['AccountUpdate']} data */
      query: (data) => ({ method: 'PATCH', url: '/me', data }),
      invalidatesTags: ['Me', 'Member'],
    }),
    deleteAccount: build.mutation({
      query: () => ({ method: 'DELETE', url: '/me' }),
    }),
    registerFacility: build.mutation({
      /** @param {Schemas['BusinessRegistration'] | Schemas['AgencyRegistration']} data */
      query: (data) => ({ method: 'POST', url: '/facilities', data }),
      invalidatesTags: ['Me'],
    }),
    updateFacility: build.mutation({
      /** @param {{ facilityId: string, changes: Schemas['FacilityUpdate'] }} update */
      query: ({ facilityId, changes }) => ({
        method: 'PATCH',
        url: `/facilities/${facilityId}`,
        data: changes,
      }),
      invalidatesTags: ['Me', ...LEDGER_TAGS],
    }),
  }),
});

export const {
  useDeleteAccountMutation,
  useRegisterFacilityMutation,
  useUpdateAccountMutation,
  useUpdateFacilityMutation,
} = profileApi;
