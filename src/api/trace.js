import { baseApi } from './baseApi';
import { createPagedQuery } from './paging';

/** @typedef {import('./schema').components['schemas']} Schemas */

// Each reply holds a verification, so it is dropped as soon as its screen closes.
const UNCACHED = { keepUnusedDataFor: 0, providesTags: ['Trace'] };

const traceApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    /** @returns {Schemas['Trace']} */
    getTrace: build.query({ ...UNCACHED, query: (code) => ({ url: `/trace/${code}` }) }),
    /** @returns {Schemas['Page_TraceEvent_']} */
    listTraceEvents: build.infiniteQuery({
      ...UNCACHED,
      ...createPagedQuery(({ code, ...params }) => ({ url: `/trace/${code}/events`, params })),
    }),
  }),
});

export const { useGetTraceQuery, useListTraceEventsInfiniteQuery } = traceApi;
