import { baseApi } from './baseApi';
import { MAX_PAGE_SIZE } from './paging';

/** @typedef {import('./schema').components['schemas']['InviteReply']} Invite */

const invitesApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listInvites: build.query({
      query: () => ({ url: '/invites', params: { limit: MAX_PAGE_SIZE } }),
      transformResponse: ({ items }) => items,
      // A new member has used one of the open invites.
      providesTags: ['Invite', 'Member'],
    }),
    createInvite: build.mutation({
      query: () => ({ method: 'POST', url: '/invites' }),
      invalidatesTags: ['Invite'],
    }),
    revokeInvite: build.mutation({
      query: (code) => ({ method: 'DELETE', url: `/invites/${code}` }),
      invalidatesTags: ['Invite'],
    }),
    redeemInvite: build.mutation({
      query: (code) => ({ method: 'POST', url: `/invites/${code}/use` }),
      invalidatesTags: ['Me'],
    }),
  }),
});

export const {
  useCreateInviteMutation,
  useListInvitesQuery,
  useRedeemInviteMutation,
  useRevokeInviteMutation,
} = invitesApi;
