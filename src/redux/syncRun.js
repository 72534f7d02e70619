import { nanoid } from "@reduxjs/toolkit";

import { deriveKeys } from "../domain/sync/keys";
import { SyncError } from "../domain/sync/SyncError";
import {
  selectAccountId,
  selectIsSyncing,
  selectSyncStatus,
} from "./syncSelectors";
import { setupStepChanged } from "./syncSlice";
import { syncFailed, syncProgressed, syncStarted } from "./syncStatusSlice";

/** Returns the code to show for `error`, and reports an unexpected error. */
export function reportSyncError(error) {
  return (dispatch, getState, { crashReporter }) => {
    if (error instanceof SyncError) return error.code;
    crashReporter.captureException(error);
    return "unexpected";
  };
}

function loadKeys() {
  return async (dispatch, getState, { backend, keyStore }) => {
    const uid = selectAccountId(getState());
    if ((await backend.getUid()) !== uid) throw new SyncError("signInRequired");
    const phrase = await keyStore.getPhrase(uid);
    if (!phrase) throw new SyncError("keyMismatch");
    return deriveKeys(phrase, uid);
  };
}

/**
 * Dispatches `createThunk(run)` unless a sync is running, and records a failure
 * in the sync status. The thunk ends the run with `syncCompleted` or
 * `accountLinked`. It must call `run.throwIfCancelled()` after each request,
 * because the user can cancel or sign out meanwhile.
 */
export function runExclusively(createThunk) {
  return async (dispatch, getState) => {
    if (selectIsSyncing(getState())) return;
    const runId = nanoid();
    const isCurrent = () => selectSyncStatus(getState()).runId === runId;

    function throwIfCancelled() {
      if (!isCurrent()) throw new SyncError("cancelled");
    }

    function reportProgress(progress) {
      dispatch(syncProgressed(progress));
    }

    dispatch(syncStarted(runId));
    try {
      const keys = await dispatch(loadKeys());
      throwIfCancelled();
      await dispatch(createThunk({ keys, throwIfCancelled, reportProgress }));
    } catch (error) {
      if (!isCurrent()) return;
      const errorCode = dispatch(reportSyncError(error));
      dispatch(syncFailed(errorCode));
      if (errorCode === "keyMismatch")
        dispatch(setupStepChanged("enterPhrase"));
    }
  };
}
