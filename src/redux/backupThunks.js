import { findAbsentRecords } from "../domain/backup/absentRecords";
import { MAX_BACKUP_MEGABYTES } from "../domain/backup/backupFormat";
import {
  buildRestorePointName,
  findRestorePoints,
  MAX_RESTORE_POINTS,
} from "../domain/backup/restorePoints";
import { serializeBackup } from "../domain/backup/serializeBackup";
import { toLocalDate } from "../domain/dates";
import { buildFileName } from "../domain/fileNames";
import { createTextWriter, FileTooLargeError } from "../utils/createTextWriter";
import { BYTES_PER_MEGABYTE } from "../utils/readTextFile";
import { runTaskAsync, scaleTaskOptions } from "../utils/runTaskAsync";
import { commitInBatches } from "./batchedCommitThunks";
import { selectBackupRecords } from "./fileSelectors";
import { selectAllRecords } from "./recordSelectors";
import { selectSettings, settingsChanged } from "./settingsSlice";

const MAX_BACKUP_BYTES = MAX_BACKUP_MEGABYTES * BYTES_PER_MEGABYTE;

/**
 * Calls `writeFile(writeContent)` with a backup of `state`. Resolves to `{}`, or
 * to `{ error }` if the backup would be too large to restore.
 */
async function writeBackup({ state, now, writeFile }, taskOptions) {
  const backup = {
    records: selectBackupRecords(state),
    settings: selectSettings(state),
    now,
  };
  const createTask = (appendText) => serializeBackup(backup, appendText);
  try {
    await writeFile(
      createTextWriter(createTask, taskOptions, MAX_BACKUP_BYTES),
    );
    return {};
  } catch (error) {
    if (!(error instanceof FileTooLargeError)) throw error;
    return {
      error: { code: "tooMuchData", maxMegabytes: MAX_BACKUP_MEGABYTES },
    };
  }
}

/** Opens the share sheet with a backup. Resolves to `{}` or `{ error }`. */
export function shareBackup(taskOptions) {
  return async (dispatch, getState, { clock, files }) => {
    const now = clock.getNow();
    const name = buildFileName(
      ["Meterblick", "Backup", toLocalDate(now)],
      "json",
    );
    const writeFile = (writeContent) =>
      files.shareTextFile({ name, mimeType: "application/json", writeContent });
    const { error } = await writeBackup(
      { state: getState(), now, writeFile },
      taskOptions,
    );
    if (error) return { error };

    dispatch(settingsChanged({ lastBackupAt: now.toISOString() }));
    return {};
  };
}

/** Resolves to `{ name }`, to `{}` if `state` has nothing to keep, or to `{ error }`. */
async function writeRestorePoint(state, { clock, files }, taskOptions) {
  if (selectAllRecords(state).properties.length === 0) return {};

  const now = clock.getNow();
  const name = buildRestorePointName(files.listPrivateFiles(), now);
  const writeFile = (writeContent) =>
    files.writePrivateFile({ name, writeContent });
  const { error } = await writeBackup({ state, now, writeFile }, taskOptions);
  return error ? { error } : { name };
}

function deleteOldRestorePoints(files) {
  const restorePoints = findRestorePoints(files.listPrivateFiles());
  for (const { file } of restorePoints.slice(MAX_RESTORE_POINTS))
    files.deletePrivateFile(file.name);
}

/** Resolves to false, and changes nothing, if the records are no longer those of `baseState`. */
function replaceRecords(baseState, { records, settings }, taskOptions) {
  return async (dispatch) => {
    const removals = await runTaskAsync(
      findAbsentRecords(selectAllRecords(baseState), records),
      scaleTaskOptions(taskOptions, 0, 0.1),
    );
    const extraActions = [settingsChanged({ ...settings, isOnboarded: true })];
    return dispatch(
      commitInBatches(
        { baseState, upserts: records, removals, extraActions },
        scaleTaskOptions(taskOptions, 0.1, 1),
      ),
    );
  };
}

/**
 * Saves the current data as a restore point, then replaces it with `backup` in
 * one commit. It starts over if a sync changes the data in between, so that the
 * restore point holds all that is replaced. Resolves to `{}` or `{ error }`;
 * after a rejection nothing has changed.
 */
export function restoreBackup(backup, taskOptions) {
  return async (dispatch, getState, services) => {
    const baseState = getState();
    const { name, error } = await writeRestorePoint(
      baseState,
      services,
      scaleTaskOptions(taskOptions, 0, 0.3),
    );
    if (error) return { error };

    let isCommitted = false;
    try {
      isCommitted = await dispatch(
        replaceRecords(
          baseState,
          backup,
          scaleTaskOptions(taskOptions, 0.3, 1),
        ),
      );
    } finally {
      if (name && !isCommitted) services.files.deletePrivateFile(name);
    }
    if (!isCommitted) return dispatch(restoreBackup(backup, taskOptions));

    deleteOldRestorePoints(services.files);
    return {};
  };
}
