import { MAX_BACKUP_MEGABYTES } from "../domain/backup/backupFormat";
import {
  buildRestorePointName,
  findRestorePoints,
  MAX_RESTORE_POINTS,
} from "../domain/backup/restorePoints";
import { serializeBackup } from "../domain/backup/serializeBackup";
import { toLocalDate } from "../domain/dates";
import { buildFileName } from "../domain/fileNames";
import { BYTES_PER_MEGABYTE } from "../utils/readTextFile";
import { runTaskAsync } from "../utils/runTaskAsync";
import { commitRecords } from "./commitThunks";
import { selectBackupRecords } from "./fileSelectors";
import { selectAllRecords } from "./recordSelectors";
import { selectSettings, settingsChanged } from "./settingsSlice";

const MAX_BACKUP_BYTES = MAX_BACKUP_MEGABYTES * BYTES_PER_MEGABYTE;
const MAX_BYTES_PER_CODE_UNIT = 3;

/** Resolves to `{ text }`, or to `{ error }` if the backup would be too large to restore. */
async function serializeState(state, now, taskOptions) {
  const task = serializeBackup({
    records: selectBackupRecords(state),
    settings: selectSettings(state),
    now,
  });
  const text = await runTaskAsync(task, taskOptions);
  const isTooLarge =
    text.length * MAX_BYTES_PER_CODE_UNIT > MAX_BACKUP_BYTES &&
    new TextEncoder().encode(text).length > MAX_BACKUP_BYTES;
  return isTooLarge
    ? { error: { code: "tooMuchData", maxMegabytes: MAX_BACKUP_MEGABYTES } }
    : { text };
}

function findAbsentRecords(storedRecords, restoredRecords) {
  return Object.fromEntries(
    Object.entries(storedRecords).map(([recordType, records]) => {
      const restoredById = new Map(
        restoredRecords[recordType].map((record) => [record.id, record]),
      );
      // Readings are stored per meter, so one that changes its meter must be removed there.
      const isAbsent = ({ id, meterId }) =>
        !restoredById.has(id) ||
        (recordType === "readings" && restoredById.get(id).meterId !== meterId);
      return [recordType, records.filter(isAbsent)];
    }),
  );
}

/** Opens the share sheet with a backup. Resolves to `{}` or `{ error }`. */
export function shareBackup(taskOptions) {
  return async (dispatch, getState, { clock, files }) => {
    const now = clock.getNow();
    const { text, error } = await serializeState(getState(), now, taskOptions);
    if (error) return { error };

    const name = buildFileName(
      ["Meterblick", "Backup", toLocalDate(now)],
      "json",
    );
    await files.shareTextFile({ name, mimeType: "application/json", text });
    dispatch(settingsChanged({ lastBackupAt: now.toISOString() }));
    return {};
  };
}

/**
 * Saves the current data as a restore point, then replaces it with `backup` in
 * one commit. Resolves to `{}` or `{ error }`; after a rejection nothing has changed.
 */
export function restoreBackup(backup, taskOptions) {
  return async (dispatch, getState, { clock, files }) => {
    const now = clock.getNow();
    const name = buildRestorePointName(files.listPrivateFiles(), now);
    const needsRestorePoint = selectAllRecords(getState()).meters.length > 0;
    if (needsRestorePoint) {
      const { text, error } = await serializeState(
        getState(),
        now,
        taskOptions,
      );
      if (error) return { error };
      await files.writePrivateFile({ name, text });
    }

    const removals = findAbsentRecords(
      selectAllRecords(getState()),
      backup.records,
    );
    const settingsAction = settingsChanged({
      ...backup.settings,
      isOnboarded: true,
    });
    try {
      await dispatch(
        commitRecords({ upserts: backup.records, removals }, [settingsAction]),
      );
    } catch (error) {
      if (needsRestorePoint) files.deletePrivateFile(name);
      throw error;
    }

    for (const { file } of findRestorePoints(files.listPrivateFiles()).slice(
      MAX_RESTORE_POINTS,
    )) {
      files.deletePrivateFile(file.name);
    }
    return {};
  };
}
