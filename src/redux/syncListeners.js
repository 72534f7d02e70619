import { addListener, isAnyOf } from "@reduxjs/toolkit";

import { appForegrounded, appStarted } from "./appSlice";
import { recordsChanged } from "./recordActions";
import {
  selectIsSyncEnabled,
  selectIsSyncRetryable,
  selectSyncStatus,
} from "./syncSelectors";
import { connectivityChanged, syncFailed } from "./syncStatusSlice";
import { runSync } from "./syncThunks";

const EDIT_DEBOUNCE_MS = 1500;
const INITIAL_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 5 * 60_000;

const isAppActivation = isAnyOf(appStarted, appForegrounded);

function canSyncAutomatically(state) {
  const { errorCode, isOnline } = selectSyncStatus(state);
  return (
    selectIsSyncEnabled(state) && isOnline && errorCode !== "signInRequired"
  );
}

/** Returns the delay of the sync that `action` calls for, or null if it calls for none. */
function getSyncDelayMs(action, state, previousState) {
  if (!canSyncAutomatically(state)) return null;
  if (!canSyncAutomatically(previousState) || isAppActivation(action)) return 0;
  if (recordsChanged.match(action) && action.payload.origin === "local")
    return EDIT_DEBOUNCE_MS;
  if (syncFailed.match(action) && selectIsSyncRetryable(state)) {
    const { failureCount } = selectSyncStatus(state);
    return Math.min(
      INITIAL_RETRY_DELAY_MS * 2 ** (failureCount - 1),
      MAX_RETRY_DELAY_MS,
    );
  }
  return null;
}

/** Syncs at start, on foreground, after edits, on reconnect and, with backoff, after a failure. */
export function startSyncListeners({ store, services }) {
  let timer;

  function scheduleSync(delayMs) {
    clearTimeout(timer);
    timer = setTimeout(() => {
      if (canSyncAutomatically(store.getState())) store.dispatch(runSync());
    }, delayMs);
  }

  const removeListener = store.dispatch(
    addListener({
      predicate: (action, state) => selectIsSyncEnabled(state),
      effect(action, { getState, getOriginalState }) {
        const delayMs = getSyncDelayMs(action, getState(), getOriginalState());
        if (delayMs !== null) scheduleSync(delayMs);
      },
    }),
  );
  const unsubscribeFromNetwork = services.network.subscribe((isOnline) => {
    store.dispatch(connectivityChanged(isOnline));
  });

  return function stopSyncListeners() {
    clearTimeout(timer);
    removeListener();
    unsubscribeFromNetwork();
  };
}
