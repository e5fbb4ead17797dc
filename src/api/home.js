import { baseApi } from './baseApi';

export const homeApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getHome: build.query({ query: () => ({ url: '/home' }), providesTags: ['Home'] }),
    getBalances: build.query({ query: () => ({ url: '/balances' }), providesTags: ['Stock'] }),
  }),
});
