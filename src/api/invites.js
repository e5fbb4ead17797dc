import { baseApi } from './baseApi';
import { getReplyItems, MAX_PAGE_SIZE } from './paging';

/** @typedef {import('./schema').components['schemas']} Schemas */

const invitesApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    /** @returns {Schemas['InviteReply'][]} */
    listInvites: build.query({
      query: () => ({ url: '/invites', params: { limit: MAX_PAGE_SIZE } }),
      transformResponse: getReplyItems,
      // A new member has used one of the open invites.
      providesTags: ['Invite', 'Member'],
    }),
    /** @returns {Schemas['InviteReply']} */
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
