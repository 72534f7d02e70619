import { toLocalDate } from "../domain/dates";
import { buildFileName } from "../domain/fileNames";
import { firstReadingUsed } from "./entitlementSlice";
import { loadFailed, loadSucceeded } from "./loadSlice";
import { recordsChanged } from "./recordActions";
import { rootReducer } from "./rootReducer";
import { settingsChanged } from "./settingsSlice";

/**
 * Loads the stored state and enables writes. Resolves to whether it succeeded,
 * and can be dispatched again after a failure.
 */
export function loadStoredState() {
  return async (dispatch, getState, { crashReporter, persistence }) => {
    try {
      await persistence.loadState();
    } catch (error) {
      crashReporter.captureException(error);
      dispatch(loadFailed(error.reason ?? "unreadable"));
      return false;
    }
    dispatch(loadSucceeded());
    return true;
  };
}

/** Shares every stored key with its unparsed text, so that it works on corrupt data. */
export function exportRawData() {
  return async (dispatch, getState, { clock, files, storage }) => {
    const entries = storage
      .getAllKeys()
      .map((key) => [key, storage.getString(key)]);
    await files.shareTextFile({
      name: buildFileName(
        ["Meterblick", "raw data", toLocalDate(clock.getNow())],
        "json",
      ),
      mimeType: "application/json",
      text: JSON.stringify(Object.fromEntries(entries)),
    });
  };
}

/** Replaces a stored state that failed to load with the initial state after `actions`. */
export function replaceStoredState(actions) {
  return async (dispatch, getState, { persistence }) => {
    persistence.overwriteState(actions.reduce(rootReducer, getState()));
    await dispatch(loadStoredState());
  };
}

/** Takes the `backup` of `parseBackup`. */
export function recoverFromBackup({ records, settings }) {
  const actions = [
    recordsChanged({ upserts: records }),
    settingsChanged({ ...settings, isOnboarded: true }),
  ];
  if (records.readings.length > 0) actions.push(firstReadingUsed());
  return replaceStoredState(actions);
}
