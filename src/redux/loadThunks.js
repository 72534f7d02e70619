import { toLocalDate } from "../domain/dates";
import { buildFileName } from "../domain/fileNames";
import { serializeRawData } from "../storage/serializeRawData";
import { createTextWriter } from "../utils/createTextWriter";
import {
  runTaskAsync,
  scaleTaskOptions,
  TaskCancelledError,
} from "../utils/runTaskAsync";
import { prepareActions } from "./batchedCommitThunks";
import { firstReadingUsed } from "./entitlementSlice";
import { loadFailed, loadSucceeded } from "./loadSlice";
import { rootReducer } from "./rootReducer";
import { settingsChanged } from "./settingsSlice";

/**
 * Loads the stored state and enables writes. Resolves to whether it succeeded,
 * and can be dispatched again after a failure or a cancellation.
 */
export function loadStoredState(taskOptions) {
  return async (dispatch, getState, { crashReporter, persistence }) => {
    try {
      await persistence.loadState(taskOptions);
    } catch (error) {
      if (error instanceof TaskCancelledError) throw error;
      crashReporter.captureException(error);
      dispatch(loadFailed(error.reason ?? "unreadable"));
      return false;
    }
    dispatch(loadSucceeded());
    return true;
  };
}

export function exportRawData(taskOptions) {
  return async (dispatch, getState, { clock, files, storage }) => {
    const writeContent = createTextWriter(
      (appendText) => serializeRawData(storage, appendText),
      taskOptions,
    );
    await files.shareTextFile({
      name: buildFileName(
        ["Meterblick", "raw data", toLocalDate(clock.getNow())],
        "json",
      ),
      mimeType: "application/json",
      writeContent,
    });
  };
}

/** Replaces a stored state that failed to load with the initial state plus `upserts` and `extraActions`. */
function replaceStoredState({ upserts, extraActions }, taskOptions) {
  return async (dispatch, getState, services) => {
    const baseState = getState();
    try {
      const actions = await runTaskAsync(
        prepareActions(
          { baseState, upserts, extraActions, needsStamps: false },
          services,
        ),
        scaleTaskOptions(taskOptions, 0, 0.5),
      );
      services.persistence.overwriteState(
        actions.reduce(rootReducer, baseState),
      );
    } finally {
      services.persistence.discardStagedShards();
    }

    // The stored state is replaced, so the load must not be cancelled.
    const { onProgress } = scaleTaskOptions(taskOptions, 0.5, 1);
    await dispatch(loadStoredState({ onProgress }));
  };
}

export function resetStoredState() {
  return replaceStoredState({});
}

/** Takes the `backup` of `parseBackup`. */
export function recoverFromBackup({ records, settings }, taskOptions) {
  const extraActions = [settingsChanged({ ...settings, isOnboarded: true })];
  if (records.readings.length > 0) extraActions.push(firstReadingUsed());
  return replaceStoredState({ upserts: records, extraActions }, taskOptions);
}
