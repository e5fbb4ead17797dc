import { createSelector } from '@reduxjs/toolkit';

import { selectFacility, selectOperations, selectSnapshot } from '../../redux/userData';
import { selectEditableDrafts } from '../drafts';
import { listUnappliedOperations } from '../operations';
import { projectBalances } from './balances';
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
    projectBalances(snapshot.data, listUnappliedOperations(operations, snapshot.requestedAt), {
      ponds: ponds ?? [],
      facilityName: facility?.name,
    }),
);

export const selectLocalRecords = createSelector(
  [selectEditableDrafts, selectOperations, selectPonds, selectBalances, selectFacility],
  (drafts, operations, ponds, balances, facility) => {
    const sources = [ponds, balances?.cycles, balances?.lots].flatMap((items) => items ?? []);
    const sourcesById = new Map(sources.map((source) => [source.id, source]));
    return listLocalRecords(drafts, operations, { sourcesById, facility });
  },
);
