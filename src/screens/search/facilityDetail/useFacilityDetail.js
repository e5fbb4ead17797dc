import {
  useGetFacilityQuery,
  useListFacilityCertificatesQuery,
  useListFacilityProductsQuery,
} from '../../../api/facilities';

/** Combines three queries into one whose `data` is `{ facility, certificates, products }`. */
const useFacilityDetail = (facilityId) => {
  const queries = [
    useGetFacilityQuery(facilityId),
    useListFacilityCertificatesQuery(facilityId),
    useListFacilityProductsQuery(facilityId),
  ];
  const [facility, certificates, products] = queries.map(({ currentData }) => currentData);
  return {
    data: facility && certificates && products && { facility, certificates, products },
    error: queries.find(({ isError }) => isError)?.error,
    refetch: () => Promise.all(queries.map(({ refetch }) => refetch())),
  };
};

export default useFacilityDetail;
