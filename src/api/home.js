import { baseApi } from './baseApi';

/** @typedef {import('./schema').components['schemas']} Schemas */

export const homeApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    /** @returns {Schemas['HomeReply']} */
    getHome: build.query({ query: () => ({ url: '/home' }), providesTags: ['Home'] }),
    /** @returns {Schemas['BalancesReply']} */
    getBalances: build.query({ query: () => ({ url: '/balances' }), providesTags: ['Stock'] }),
  }),
});
