import { createSlice } from '@reduxjs/toolkit';

import { tokenRefused } from '../api/client';

const initialState = { userId: null, token: null };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionStarted: (state, { payload: { userId, token } }) => ({ userId, token }),
    sessionEnded: () => initialState,
  },
  extraReducers: (builder) =>
    // The user id stays, so that drafts and open forms are there after the next sign-in.
    builder.addCase(tokenRefused, (state, { payload: refusedToken }) => {
      if (state.token === refusedToken) state.token = null;
    }),
  selectors: {
    selectUserId: (state) => state.userId,
    selectToken: (state) => state.token,
    selectSessionStatus: ({ userId, token }) => {
      if (!userId) return 'signedOut';
      return token ? 'signedIn' : 'expired';
    },
  },
});

export const { sessionStarted, sessionEnded } = sessionSlice.actions;
export const { selectUserId, selectToken, selectSessionStatus } = sessionSlice.selectors;
