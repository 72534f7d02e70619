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
import { collectUtf8Chunks } from "../utils/collectUtf8Chunks";
import { BYTES_PER_MEGABYTE } from "../utils/readTextFile";
import { runTaskAsync, scaleTaskOptions } from "../utils/runTaskAsync";
import { commitInBatches } from "./batchedCommitThunks";
import { selectBackupRecords } from "./fileSelectors";
import { selectAllRecords } from "./recordSelectors";
import { selectSettings, settingsChanged } from "./settingsSlice";

const MAX_BACKUP_BYTES = MAX_BACKUP_MEGABYTES * BYTES_PER_MEGABYTE;

/** Resolves to `{ chunks }`, or to `{ error }` if the backup would be too large to restore. */
async function serializeState(state, now, taskOptions) {
  const backup = {
    records: selectBackupRecords(state),
    settings: selectSettings(state),
    now,
  };
  const chunks = await runTaskAsync(
    collectUtf8Chunks((appendText) => serializeBackup(backup, appendText)),
    taskOptions,
  );
  const byteCount = chunks.reduce((sum, chunk) => sum + chunk.length, 0);
  return byteCount > MAX_BACKUP_BYTES
    ? { error: { code: "tooMuchData", maxMegabytes: MAX_BACKUP_MEGABYTES } }
    : { chunks };
}

/** Opens the share sheet with a backup. Resolves to `{}` or `{ error }`. */
export function shareBackup(taskOptions) {
  return async (dispatch, getState, { clock, files }) => {
    const now = clock.getNow();
    const { chunks, error } = await serializeState(
      getState(),
      now,
      taskOptions,
    );
    if (error) return { error };

    const name = buildFileName(
      ["Meterblick", "Backup", toLocalDate(now)],
      "json",
    );
    await files.shareTextFile({ name, mimeType: "application/json", chunks });
    dispatch(settingsChanged({ lastBackupAt: now.toISOString() }));
    return {};
  };
}

/** Resolves to `{ name }`, to `{}` if `state` has nothing to keep, or to `{ error }`. */
async function writeRestorePoint(state, { clock, files }, taskOptions) {
  if (selectAllRecords(state).properties.length === 0) return {};

  const now = clock.getNow();
  const { chunks, error } = await serializeState(state, now, taskOptions);
  if (error) return { error };

  const name = buildRestorePointName(files.listPrivateFiles(), now);
  await files.writePrivateFile({ name, chunks });
  return { name };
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
