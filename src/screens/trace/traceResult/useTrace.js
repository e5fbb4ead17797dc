import { skipToken } from '@reduxjs/toolkit/query/react';
import { useEffect } from 'react';
import { useGetTraceQuery } from '../../../api/trace';
import useRecentScans from '../../../hooks/useRecentScans';

/** Loads the trace of `code` (null for a malformed link) and adds it to the recent scans. */
const useTrace = (code) => {
  const { currentData, error, isFetching, refetch } = useGetTraceQuery(code ?? skipToken);
  const { addScan } = useRecentScans();
  // A failed refresh must not leave the previous verification on the screen.
  const trace = error ? undefined : currentData;

  useEffect(() => {
    if (trace) addScan(trace.product);
  }, [trace, addScan]);

  return {
    data: trace,
    error,
    isFetching,
    isNotFound: code === null || error?.status === 404,
    refetch,
  };
};

export default useTrace;
