import { useMemo } from 'react';

import { RECORD_KINDS } from '../../../domain/recordKinds';
import { needsSources } from '../../../domain/sources';
import usePonds from '../../../hooks/usePonds';
import useStock from '../../../hooks/useStock';

const EMPTY_BALANCES = { seedBatches: [], seedBalances: [], cycles: [], lots: [] };

/** The balances and `ponds` as one query. It waits only for what a record of `kind` needs. */
const useFormStock = (kind) => {
  const balancesQuery = useStock();
  const pondsQuery = usePonds();
  const isUnstockedFarm =
    RECORD_KINDS[kind].role === 'farm' && balancesQuery.data?.cycles.length === 0;
  const requiredQueries = [
    needsSources(kind) && balancesQuery,
    (kind === 'farm_cycle' || isUnstockedFarm) && pondsQuery,
  ].filter(Boolean);
  const pendingQuery = requiredQueries.find((query) => !query.data);

  const stock = useMemo(
    () => ({ ...(balancesQuery.data ?? EMPTY_BALANCES), ponds: pondsQuery.data ?? [] }),
    [balancesQuery.data, pondsQuery.data],
  );
  return {
    data: pendingQuery ? undefined : stock,
    error: pendingQuery?.error,
    refetch: () => Promise.all(requiredQueries.map((query) => query.refetch())),
  };
};

export default useFormStock;
