import { createSelector } from "@reduxjs/toolkit";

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

/** Whether sync cannot continue until the user signs in again or finishes the setup. */
export function selectIsSyncPaused(state) {
  return ["signInRequired", "setupRequired"].includes(selectSyncPhase(state));
}

/** The meters that one device deleted while another changed them. */
export const selectKeptMeters = createSelector(
  [(state) => state.sync.keptMeterIds, (state) => state.meters],
  (meterIds, meters) => meterIds.map((id) => meters[id]).filter(Boolean),
);
