import { nanoid } from "@reduxjs/toolkit";

import { deriveKeys } from "../domain/sync/keys";
import { SyncError } from "../domain/sync/SyncError";
import { throwIfAborted } from "../utils/runTaskAsync";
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
 * `accountLinked`. It must call `throwIfAborted(run.signal)` after each request,
 * because the user can cancel or sign out meanwhile.
 */
export function runExclusively(createThunk) {
  return async (dispatch, getState) => {
    if (selectIsSyncing(getState())) return;
    const runId = nanoid();
    const signal = {
      get aborted() {
        return selectSyncStatus(getState()).runId !== runId;
      },
    };

    function reportProgress(progress) {
      dispatch(syncProgressed(progress));
    }

    dispatch(syncStarted(runId));
    try {
      const keys = await dispatch(loadKeys());
      throwIfAborted(signal);
      await dispatch(createThunk({ keys, signal, reportProgress }));
    } catch (error) {
      if (signal.aborted) return;
      const errorCode = dispatch(reportSyncError(error));
      dispatch(syncFailed(errorCode));
      if (errorCode === "keyMismatch")
        dispatch(setupStepChanged("enterPhrase"));
    }
  };
}
