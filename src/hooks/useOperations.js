import { createSelector } from '@reduxjs/toolkit';
import { useSelector } from 'react-redux';

import { findBlockers, isUnsent } from '../sync/operations';
import { selectDescribedOperations } from '../sync/projections/selectors';

const selectUnsentOperations = createSelector([selectDescribedOperations], (operations) => {
  const blockers = findBlockers(operations);
  return operations
    .filter(isUnsent)
    .map((operation) => ({ ...operation, blocker: blockers.get(operation.id) }));
});

/** The waiting and refused operations, each with its `event` and the `blocker` that it waits for. */
const useOperations = () => useSelector(selectUnsentOperations);

export default useOperations;
