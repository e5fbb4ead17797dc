import { createSlice } from '@reduxjs/toolkit';

import { connectionChanged } from '../api/client';

/** `isOnline` follows the latest evidence: a request's outcome or the phone's network flag. */
export const connectionSlice = createSlice({
  name: 'connection',
  initialState: { isOnline: true, isSending: false },
  reducers: {
    sendingChanged: (state, { payload: isSending }) => {
      state.isSending = isSending;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(connectionChanged, (state, { payload: isOnline }) => {
      state.isOnline = isOnline;
    }),
  selectors: {
    selectIsOnline: (state) => state.isOnline,
    selectIsSending: (state) => state.isSending,
  },
});

export const { sendingChanged } = connectionSlice.actions;
export const { selectIsOnline, selectIsSending } = connectionSlice.selectors;
