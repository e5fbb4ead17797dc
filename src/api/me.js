import { baseApi } from './baseApi';

export const meApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getMe: build.query({ query: () => ({ url: '/me' }), providesTags: ['Me'] }),
  }),
});
