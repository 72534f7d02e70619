import { createSlice, isAnyOf } from "@reduxjs/toolkit";

import {
  accountLinked,
  setupStepChanged,
  signedIn,
  signedOut,
  syncCompleted,
} from "./syncSlice";

const IDLE = {
  runId: null,
  progress: { direction: "download", ratio: 0 },
  errorCode: null,
};

/** What sync and sign-in are doing now. Not persisted. */
const syncStatusSlice = createSlice({
  name: "syncStatus",
  initialState: {
    /** A running sync stops at its next step once `runId` is no longer its own. */
    ...IDLE,
    failureCount: 0,
    hasSyncedSinceLaunch: false,
    isOnline: true,
    signInId: null,
  },
  reducers: {
    syncStarted: (state, action) => ({
      ...state,
      ...IDLE,
      runId: action.payload,
    }),
    /** The payload is `{ direction: "download" | "upload", ratio }`. */
    syncProgressed: (state, action) => ({ ...state, progress: action.payload }),
    syncCancelled: (state) => ({ ...state, ...IDLE }),
    syncFailed: (state, action) => ({
      ...state,
      ...IDLE,
      errorCode: action.payload,
      failureCount: state.failureCount + 1,
    }),
    connectivityChanged(state, action) {
      state.isOnline = action.payload;
    },
    signInStarted: (state, action) => ({ ...state, signInId: action.payload }),
    signInEnded: (state) => ({ ...state, signInId: null }),
  },
  extraReducers(builder) {
    builder
      .addCase(syncCompleted, (state) => ({
        ...state,
        ...IDLE,
        failureCount: 0,
        hasSyncedSinceLaunch: true,
      }))
      .addMatcher(
        isAnyOf(signedIn, signedOut, setupStepChanged, accountLinked),
        (state) => ({
          ...state,
          ...IDLE,
          failureCount: 0,
        }),
      );
  },
});

export const {
  syncStarted,
  syncProgressed,
  syncCancelled,
  syncFailed,
  connectivityChanged,
  signInStarted,
  signInEnded,
} = syncStatusSlice.actions;

export default syncStatusSlice.reducer;
