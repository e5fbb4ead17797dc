import { createSelector } from '@reduxjs/toolkit';

import { getPageItems } from '../../api/paging';
import { selectFacility, selectOperations, selectSnapshot } from '../../redux/userData';
import { selectEditableDrafts } from '../drafts';
import { listUnappliedOperations, omitIncludedOperations } from '../operations';
import { projectBalances } from './balances';
import { projectEvent } from './events';
import { projectPonds } from './ponds';
import { listLocalRecords } from './records';

export const selectPonds = createSelector(
  [(state) => selectSnapshot(state, 'ponds'), selectOperations],
  (snapshot, operations) =>
    snapshot &&
    projectPonds(snapshot.data, listUnappliedOperations(operations, snapshot.requestedAt)),
);

export const selectBalances = createSelector(
  [(state) => selectSnapshot(state, 'balances'), selectOperations, selectPonds, selectFacility],
  (snapshot, operations, ponds, facility) =>
    snapshot &&
    projectBalances(
      snapshot.data,
      listUnappliedOperations(omitIncludedOperations(operations, snapshot), snapshot.requestedAt),
      { ponds: ponds ?? [], facilityName: facility?.name },
    ),
);

export const selectLocalRecords = createSelector(
  [selectEditableDrafts, selectOperations, selectPonds, selectBalances, selectFacility],
  (drafts, operations, ponds, balances, facility) => {
    const sources = [ponds, balances?.cycles, balances?.lots].flatMap((items) => items ?? []);
    const sourcesById = new Map(sources.map((source) => [source.id, source]));
    return listLocalRecords(drafts, operations, { sourcesById, facility });
  },
);

/** The operations in queue order, each with the `event` that describes it to the user. */
export const selectDescribedOperations = createSelector(
  [selectOperations, selectLocalRecords, (state) => selectSnapshot(state, 'records')],
  (operations, localRecords, snapshot) => {
    const records = [...getPageItems(snapshot?.data), ...localRecords];
    const recordsById = new Map(records.map((record) => [record.id, record]));
    return operations.map((operation) => ({
      ...operation,
      event: projectEvent(operation, recordsById.get(operation.body.id)),
    }));
  },
);
