import { baseApi } from './baseApi';

/** @typedef {import('./schema').components['schemas']} Schemas */

export const meApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    /** @returns {Schemas['AccountReply']} */
    getMe: build.query({ query: () => ({ url: '/me' }), providesTags: ['Me'] }),
  }),
});
