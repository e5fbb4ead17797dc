import { baseApi } from './baseApi';

/** @typedef {import('./schema').components['schemas']} Schemas */

const auditApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    /** @returns {Schemas['LatestAudit']} */
    getLatestAudit: build.query({
      query: () => ({ url: '/audit/latest' }),
      providesTags: ['Audit'],
    }),
  }),
});

export const { useGetLatestAuditQuery } = auditApi;

export const buildLedgerDownload = (date) => ({
  path: '/ledger/export',
  fileName: `ledger-${date}.jsonl`,
  mimeType: 'application/x-ndjson',
});
