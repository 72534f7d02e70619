import { createSelector, createSlice } from "@reduxjs/toolkit";

import { isSouthernRegion } from "../domain/hemisphere";

function mergePayload(state, action) {
  return { ...state, ...action.payload };
}

/** Facts about the running device. Each action carries `{ nowMs, regionCode }`. Not persisted. */
const appSlice = createSlice({
  name: "app",
  initialState: { nowMs: 0, regionCode: null },
  reducers: {
    appStarted: mergePayload,
    appForegrounded: mergePayload,
    dayChanged: mergePayload,
  },
});

export const { appStarted, appForegrounded, dayChanged } = appSlice.actions;

/**
 * The time of the latest start, foreground or midnight. It does not advance on
 * a save, so the calculations of other meters stay memoised.
 */
export const selectNow = createSelector(
  [(state) => state.app.nowMs],
  (nowMs) => new Date(nowMs),
);

export function selectIsStarted(state) {
  return state.app.nowMs > 0;
}

export function selectRegionCode(state) {
  return state.app.regionCode;
}

export function selectIsSouthernHemisphere(state) {
  return isSouthernRegion(state.app.regionCode);
}

export default appSlice.reducer;
