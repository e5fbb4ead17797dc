import { useSelector } from 'react-redux';

import { selectBalances } from '../sync/projections/selectors';
import useOfflineResult from './useOfflineResult';
import useSnapshot from './useSnapshot';

/** The facility's seed, cycles, lots and recent partners, with the effect of queued work. */
const useStock = () =>
  useOfflineResult({ ...useSnapshot('balances'), data: useSelector(selectBalances) });

export default useStock;
