import { createApiError } from '../api/errors';
import { openUserDatabase } from '../db/userDatabase';
import { selectUserId } from '../redux/session';
import {
  databaseLoaded,
  itemsDeleted,
  itemsSaved,
  selectIsDatabaseLoaded,
} from '../redux/userData';

export const throwStorageError = (error) => {
  throw createApiError('storage_failed', { message: error.message });
};

export const readCollections = async (database) => {
  const [drafts, operations, snapshots] = await Promise.all([
    database.drafts.readItems(),
    database.operations.readItems(),
    database.snapshots.readItems(),
  ]);
  return { drafts, operations, snapshots };
};

/**
 * Returns a thunk that runs `update` on the current user's database. Updates run one at a time, and
 * each change reaches storage before the store, so that a failed write is never shown as saved.
 * The thunk rejects with the ApiError `storage_failed`.
 */
export const updateDatabase =
  (update) =>
  (dispatch, getState, { device, runExclusive }) => {
    const userId = selectUserId(getState());
    const database = openUserDatabase(device.storage, userId);

    const saveItems = async (collection, items) => {
      await database[collection].writeItems(items);
      dispatch(itemsSaved({ collection, items }));
    };
    const deleteItems = async (collection, items) => {
      if (items.length === 0) return;
      const ids = items.map((item) => item.id);
      await database[collection].deleteItems(ids);
      dispatch(itemsDeleted({ collection, ids }));
    };

    return runExclusive(async () => {
      if (!userId || userId !== selectUserId(getState())) {
        throw new Error(`The session of user ${userId} ended before the update`);
      }
      if (!selectIsDatabaseLoaded(getState())) {
        dispatch(databaseLoaded(await readCollections(database)));
      }
      return update({ getState, saveItems, deleteItems, photoFiles: device.photoFiles });
    }).catch(throwStorageError);
  };

/** Reads the database again if the read at sign-in failed. */
export const ensureDatabaseLoaded = () => updateDatabase(() => {});

/** Never rejects: the sync indicator reports a database that is still unread. */
export const retryDatabaseLoad = () => (dispatch) =>
  Promise.allSettled([dispatch(ensureDatabaseLoaded())]);
