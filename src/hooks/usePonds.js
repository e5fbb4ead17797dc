import { useSelector } from 'react-redux';

import { selectPonds } from '../sync/projections/selectors';
import useOfflineResult from './useOfflineResult';
import useSnapshot from './useSnapshot';

/** A farm's ponds, queued ones included. */
const usePonds = () =>
  useOfflineResult({ ...useSnapshot('ponds'), data: useSelector(selectPonds) });

export default usePonds;
