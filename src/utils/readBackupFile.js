import { MAX_BACKUP_MEGABYTES } from "../domain/backup/backupFormat";
import { parseBackup } from "../domain/backup/parseBackup";
import { readTextFile } from "./readTextFile";
import { runTaskAsync, scaleTaskOptions } from "./runTaskAsync";

/**
 * Reads and validates a file of the `files` service. Resolves to `{ backup }`,
 * or to the `{ error }` of `readTextFile` or `parseBackup`.
 */
export async function readBackupFile(file, taskOptions) {
  const { text, error } = await readTextFile(
    file,
    MAX_BACKUP_MEGABYTES,
    scaleTaskOptions(taskOptions, 0, 0.4),
  );
  if (error) return { error };
  return runTaskAsync(parseBackup(text), scaleTaskOptions(taskOptions, 0.4, 1));
}
