import { createSlice } from "@reduxjs/toolkit";

/** The result of loading the stored state. Not persisted. */
const loadSlice = createSlice({
  name: "load",
  initialState: { status: "loading", reason: null },
  reducers: {
    loadSucceeded: () => ({ status: "ready", reason: null }),
    loadFailed: (state, action) => ({
      status: "failed",
      reason: action.payload,
    }),
  },
});

export const { loadSucceeded, loadFailed } = loadSlice.actions;

/** "loading", "ready" or "failed". */
export function selectLoadStatus(state) {
  return state.load.status;
}

/** The `reason` of the `StorageLoadError`, or null unless the load failed. */
export function selectLoadFailureReason(state) {
  return state.load.reason;
}

export default loadSlice.reducer;
