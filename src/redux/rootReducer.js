import { combineReducers, createAction } from "@reduxjs/toolkit";

import { RECORD_TYPES } from "../domain/recordTypes";
import appReducer from "./appSlice";
import { createMeterRecordReducer } from "./createMeterRecordReducer";
import { createRecordReducer } from "./createRecordReducer";
import entitlementReducer from "./entitlementSlice";
import loadReducer from "./loadSlice";
import settingsReducer from "./settingsSlice";
import syncReducer from "./syncSlice";
import syncStatusReducer from "./syncStatusSlice";

export const PERSISTED_SLICES = [
  ...RECORD_TYPES,
  "settings",
  "entitlement",
  "sync",
];

/** Replaces the whole state with the payload, after a write that failed. */
export const stateRolledBack = createAction("storage/stateRolledBack");

/** Skips `reducer` if `commitInBatches` has calculated its result for this slice already. */
function withPreparedResult(reducer) {
  return (slice, action) =>
    action.meta?.preparedSlices?.get(slice) ?? reducer(slice, action);
}

const reduceSlices = combineReducers({
  properties: createRecordReducer("properties"),
  meters: createRecordReducer("meters"),
  readings: withPreparedResult(createMeterRecordReducer("readings")),
  tariffs: createMeterRecordReducer("tariffs"),
  advancePayments: createMeterRecordReducer("advancePayments"),
  reminders: createRecordReducer("reminders"),
  settings: settingsReducer,
  entitlement: entitlementReducer,
  sync: withPreparedResult(syncReducer),
  syncStatus: syncStatusReducer,
  app: appReducer,
  load: loadReducer,
});

export function rootReducer(state, action) {
  if (stateRolledBack.match(action)) return action.payload;
  return reduceSlices(state, action);
}
