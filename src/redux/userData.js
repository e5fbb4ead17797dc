import { createSelector, createSlice } from '@reduxjs/toolkit';

import { sessionEnded } from './session';

const initialState = { isLoaded: false, drafts: {}, operations: {}, snapshots: {} };

const indexById = (items) => Object.fromEntries(items.map((item) => [item.id, item]));

/** The in-memory copy of the signed-in user's database (src/db), by collection and item id. */
export const userDataSlice = createSlice({
  name: 'userData',
  initialState,
  reducers: {
    databaseLoaded: (state, { payload: { drafts, operations, snapshots } }) => {
      state.isLoaded = true;
      state.drafts = indexById(drafts);
      state.operations = indexById(operations);
      state.snapshots = { ...indexById(snapshots), ...state.snapshots };
    },
    itemsSaved: (state, { payload: { collection, items } }) => {
      Object.assign(state[collection], indexById(items));
    },
    itemsDeleted: (state, { payload: { collection, ids } }) => {
      ids.forEach((id) => delete state[collection][id]);
    },
  },
  extraReducers: (builder) => builder.addCase(sessionEnded, () => initialState),
  selectors: {
    selectIsDatabaseLoaded: (state) => state.isLoaded,
    selectSnapshot: (state, name) => state.snapshots[name],
    selectFacility: (state) => state.snapshots.me?.data.facility,
    selectDraft: (state, draftId) => state.drafts[draftId],
    /** Newest first. */
    selectDrafts: createSelector([(state) => state.drafts], (drafts) =>
      Object.values(drafts).sort((a, b) => Date.parse(b.updatedAt) - Date.parse(a.updatedAt)),
    ),
    /** In queue order. */
    selectOperations: createSelector([(state) => state.operations], (operations) =>
      Object.values(operations).sort((a, b) => a.sequence - b.sequence),
    ),
  },
});

export const { databaseLoaded, itemsSaved, itemsDeleted } = userDataSlice.actions;
export const {
  selectIsDatabaseLoaded,
  selectSnapshot,
  selectFacility,
  selectDraft,
  selectDrafts,
  selectOperations,
} = userDataSlice.selectors;
