import { createSelector } from "@reduxjs/toolkit";

import { getLatestTimestamp } from "../domain/sync/versions";

export const selectAccount = (state) => state.sync.account;
export const selectSetupStep = (state) => state.sync.setupStep;
export const selectAccountLink = (state) => state.sync.link;
export const selectRevision = (state) => state.sync.revision;
export const selectPendingChanges = (state) => state.sync.pending;
export const selectPendingCount = (state) => state.sync.pending.length;
export const selectQuarantine = (state) => state.sync.quarantine;
export const selectLastSyncAt = (state) => state.sync.lastSyncAt;
export const selectSyncStatus = (state) => state.syncStatus;
export const selectIsSyncing = (state) => state.syncStatus.runId !== null;
export const selectIsSigningIn = (state) => state.syncStatus.signInId !== null;

export function selectIsSignedIn(state) {
  return selectAccount(state) !== null;
}

/** Null while signed out. */
export function selectAccountId(state) {
  return selectAccount(state)?.uid ?? null;
}

export function selectIsSyncEnabled(state) {
  return selectIsSignedIn(state) && selectSetupStep(state) === null;
}

/**
 * The `deletedAt` of a move to the bin at `now`. Sync purges by server time, so
 * a device clock that is behind must not shorten the time in the bin.
 */
export function selectDeletionTimestamp(state, now) {
  return getLatestTimestamp([now.toISOString(), selectLastSyncAt(state) ?? ""]);
}

/** The one word that summarises sync for the status pill and the settings row. */
export function selectSyncPhase(state) {
  const { errorCode, isOnline } = selectSyncStatus(state);
  if (!selectIsSignedIn(state)) return "signedOut";
  if (errorCode === "signInRequired") return "signInRequired";
  if (!selectIsSyncEnabled(state)) return "setupRequired";
  if (selectIsSyncing(state)) return "syncing";
  if (!isOnline) return "offline";
  if (errorCode) return "failed";
  return selectPendingCount(state) > 0 || !selectLastSyncAt(state)
    ? "pending"
    : "synced";
}

/** Whether the latest sync failed in a way that a later attempt can overcome. */
export function selectIsSyncRetryable(state) {
  return ["unreachable", "pullRequired"].includes(
    selectSyncStatus(state).errorCode,
  );
}

/**
 * "paused" until the user signs in again or finishes the setup, "stalled" if a
 * failure that is not retried has left changes unsent, and otherwise null.
 */
export function selectSyncWarning(state) {
  const phase = selectSyncPhase(state);
  if (phase === "signInRequired" || phase === "setupRequired") return "paused";
  const isStalled =
    phase === "failed" &&
    !selectIsSyncRetryable(state) &&
    selectPendingCount(state) > 0;
  return isStalled ? "stalled" : null;
}

/** The meters that one device deleted while another changed them. */
export const selectKeptMeters = createSelector(
  [(state) => state.sync.keptMeterIds, (state) => state.meters],
  (meterIds, meters) => meterIds.map((id) => meters[id]).filter(Boolean),
);
