import { createSelector } from '@reduxjs/toolkit';

import { selectDraft, selectDrafts, selectOperations } from '../redux/userData';
import { getCurrentInstant } from '../utils/clock';
import { updateDatabase } from './localDatabase';

export const listFileNames = (drafts) =>
  drafts.flatMap((draft) => draft.photos.map((photo) => photo.fileName)).filter(Boolean);

/** Never rejects: a copy that cannot be deleted only wastes space. */
export const deletePhotoFiles = (photoFiles, fileNames) =>
  Promise.allSettled(fileNames.map((fileName) => photoFiles.deleteFile(fileName)));

/** Deletes the photo copies of `previousDraft` that no current draft refers to. */
const deleteUnusedPhotos = ({ getState, photoFiles }, previousDraft) => {
  const usedFileNames = new Set(listFileNames(selectDrafts(getState())));
  const unusedFileNames = listFileNames([previousDraft]).filter((name) => !usedFileNames.has(name));
  return deletePhotoFiles(photoFiles, unusedFileNames);
};

/** A draft is read-only from its commit on, unless the server refuses the commit. */
const selectCommittedIds = createSelector([selectOperations], (operations) => {
  const commits = operations.filter(
    ({ kind, status }) => kind === 'commit' && status !== 'refused',
  );
  return new Set(commits.map((commit) => commit.body.id));
});

export const isDraftEditable = (state, draftId) => !selectCommittedIds(state).has(draftId);

export const selectEditableDrafts = createSelector(
  [selectDrafts, selectCommittedIds],
  (drafts, committedIds) => drafts.filter((draft) => !committedIds.has(draft.id)),
);

export const writeDraft = async (database, draft) => {
  const previousDraft = selectDraft(database.getState(), draft.id);
  const updatedAt = getCurrentInstant();
  await database.saveItems('drafts', [
    { isListed: true, fields: {}, photos: [], ...draft, updatedAt },
  ]);
  if (previousDraft) await deleteUnusedPhotos(database, previousDraft);
};

export const removeDraft = async (database, draftId) => {
  const draft = selectDraft(database.getState(), draftId);
  if (!draft) return;
  await database.deleteItems('drafts', [draft]);
  await deleteUnusedPhotos(database, draft);
};

export const saveDraft = (draft) =>
  updateDatabase(async (database) => {
    if (isDraftEditable(database.getState(), draft.id)) await writeDraft(database, draft);
  });

export const deleteDraft = (draftId) =>
  updateDatabase(async (database) => {
    if (isDraftEditable(database.getState(), draftId)) await removeDraft(database, draftId);
  });
