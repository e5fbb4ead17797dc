import { createSlice } from '@reduxjs/toolkit';

import { clockOffsetChanged } from '../api/client';

/** Small settings of this phone, such as the language. They outlive a session. */
export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: {},
  reducers: {
    preferenceChanged: (state, { payload: { name, value } }) => {
      state[name] = value;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(clockOffsetChanged, (state, { payload: offsetMs }) => {
      state.clockOffsetMs = offsetMs;
    }),
  selectors: {
    selectPreference: (state, name) => state[name],
  },
});

export const { preferenceChanged } = preferencesSlice.actions;
export const { selectPreference } = preferencesSlice.selectors;
