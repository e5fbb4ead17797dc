import { baseApi } from '../api/baseApi';
import { sendRequest } from '../api/client';
import { openUserDatabase } from '../db/userDatabase';
import { selectToken, selectUserId, sessionEnded, sessionStarted } from '../redux/session';
import { databaseLoaded, selectDrafts } from '../redux/userData';
import { deletePhotoFiles, listFileNames } from './drafts';
import { readCollections, throwStorageError } from './localDatabase';

const clearUserState = (dispatch) => {
  dispatch(sessionEnded());
  dispatch(baseApi.util.resetApiState());
};

const startSession =
  (session) =>
  (dispatch, getState, { device, runExclusive }) =>
    runExclusive(async () => {
      if (session.userId !== selectUserId(getState())) {
        const database = openUserDatabase(device.storage, session.userId);
        // After a failed read the session still starts, and the queue reads again.
        const collections = await readCollections(database).catch(() => null);
        clearUserState(dispatch);
        if (collections) dispatch(databaseLoaded(collections));
      }
      dispatch(sessionStarted(session));
    });

const readStoredSession = async (tokenStore) => {
  try {
    return JSON.parse(await tokenStore.getToken());
  } catch {
    return null;
  }
};

export const restoreSession =
  () =>
  async (dispatch, getState, { device }) => {
    const session = await readStoredSession(device.tokenStore);
    if (session) await dispatch(startSession(session));
  };

export const requestCode = ({ email, locale }) =>
  sendRequest({ method: 'POST', url: '/auth/request', data: { email, locale } });

export const signIn =
  ({ email, code }) =>
  async (dispatch, getState, { device }) => {
    const { token, userId } = await dispatch(
      sendRequest({ method: 'POST', url: '/auth/verify', data: { email, code } }),
    );
    // If the keychain fails, the session lasts until the app is closed.
    await Promise.allSettled([device.tokenStore.setToken(JSON.stringify({ token, userId }))]);
    await dispatch(startSession({ token, userId }));
  };

/** Works offline too. Drafts and queued work stay on the phone for this user's next sign-in. */
export const signOut =
  () =>
  async (dispatch, getState, { device, runExclusive }) => {
    const token = selectToken(getState());
    await device.tokenStore.deleteToken().catch(throwStorageError);
    await runExclusive(() => clearUserState(dispatch));
    if (token) {
      Promise.allSettled([dispatch(sendRequest({ method: 'POST', url: '/auth/sign-out' }, token))]);
    }
  };

/** Signs out, and deletes the user's drafts, photo copies, queue and snapshots from the phone. */
export const eraseAccountData =
  () =>
  async (dispatch, getState, { device, runExclusive }) => {
    const database = openUserDatabase(device.storage, selectUserId(getState()));
    const fileNames = listFileNames(selectDrafts(getState()));
    await dispatch(signOut());
    await runExclusive(database.deleteDatabase).catch(throwStorageError);
    await deletePhotoFiles(device.photoFiles, fileNames);
  };
