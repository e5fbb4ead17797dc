import { baseApi } from './baseApi';
import { createPagedQuery } from './paging';

/** @typedef {import('./schema').components['schemas']} Schemas */

const XLSX = {
  extension: 'xlsx',
  mimeType: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
};

const FILE_TYPES = { xlsx: XLSX, epcis: { extension: 'jsonld', mimeType: 'application/ld+json' } };

const reportsApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    /** @returns {Schemas['Page_Flag_']} */
    listFlags: build.infiniteQuery({
      ...createPagedQuery((filters) => ({ url: '/flags', params: filters })),
      providesTags: ['Flag'],
    }),
    /** @returns {Schemas['MassBalance']} */
    getMassBalance: build.query({
      query: ({ facilityId, ...period }) => ({
        url: `/facilities/${facilityId}/mass-balance`,
        params: period,
      }),
      providesTags: ['Report'],
    }),
  }),
});

export const { useGetMassBalanceQuery, useListFlagsInfiniteQuery } = reportsApi;

export const buildProductDownload = ({ id, traceCode }, format, locale) => ({
  path: `/records/${id}/export?format=${format}&locale=${locale}`,
  fileName: `${traceCode}.${FILE_TYPES[format].extension}`,
  mimeType: FILE_TYPES[format].mimeType,
});

export const buildMassBalanceDownload = ({ facility, startDate, endDate }, locale) => ({
  path: `/facilities/${facility.id}/mass-balance/export?startDate=${startDate}&endDate=${endDate}&locale=${locale}`,
  fileName: `${facility.code}_${startDate}_${endDate}.${XLSX.extension}`,
  mimeType: XLSX.mimeType,
});
