import { baseApi } from './baseApi';
import { createPagedQuery } from './paging';

/** @typedef {import('./schema').components['schemas']} Schemas */

const membersApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    /** @returns {Schemas['Page_MemberReply_']} */
    listMembers: build.infiniteQuery({
      ...createPagedQuery(() => ({ url: '/members' })),
      providesTags: ['Member'],
    }),
    removeMember: build.mutation({
      query: (userId) => ({ method: 'DELETE', url: `/members/${userId}` }),
      invalidatesTags: ['Me', 'Member'],
    }),
  }),
});

export const { useListMembersInfiniteQuery, useRemoveMemberMutation } = membersApi;
