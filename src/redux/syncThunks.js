import { SyncError } from "../domain/sync/SyncError";
import { throwIfAborted } from "../utils/runTaskAsync";
import { pullChanges } from "./pullThunks";
import { pushPendingChanges, pushPurgeTombstones } from "./pushThunks";
import { runExclusively } from "./syncRun";
import {
  selectAccountLink,
  selectIsSyncEnabled,
  selectPendingCount,
} from "./syncSelectors";
import { syncCompleted } from "./syncSlice";
import { syncFailed } from "./syncStatusSlice";

const MAX_ROUND_COUNT = 8;

/** Pulls, pushes and purges once. Resolves to whether that completed the sync. */
function runRound(run) {
  return async (dispatch, getState) => {
    const pull = await dispatch(pullChanges(run));
    const push = await dispatch(pushPendingChanges(run, pull.revision));
    if (selectPendingCount(getState()) > push.oversizedCount) return false;

    const purgeCount = await dispatch(
      pushPurgeTombstones(run, push.revision, pull.serverTime),
    );
    if (purgeCount > 0) return false;

    dispatch(syncCompleted(pull.serverTime));
    if (push.oversizedCount > 0) dispatch(syncFailed("recordTooLarge"));
    return true;
  };
}

function runRounds(run) {
  return async (dispatch, getState) => {
    if (run.keys.keyId !== selectAccountLink(getState()).keyId)
      throw new SyncError("keyMismatch");

    for (let round = 0; round < MAX_ROUND_COUNT; round += 1) {
      try {
        if (await dispatch(runRound(run))) return;
      } catch (error) {
        if (error.code !== "pullRequired") throw error;
      }
      throwIfAborted(run.signal);
    }
    throw new SyncError("pullRequired");
  };
}

/** Runs a sync unless one is running or sync is not set up. It never rejects: see `selectSyncStatus`. */
export function runSync() {
  return async (dispatch, getState) => {
    if (selectIsSyncEnabled(getState()))
      await dispatch(runExclusively(runRounds));
  };
}
