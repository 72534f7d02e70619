import { forEachBatch } from "../tasks";
import {
  BACKUP_FORMAT,
  BACKUP_SCHEMA_VERSION,
  BATCH_SEPARATOR,
  pickPortableSettings,
  READINGS_PREFIX,
  READINGS_SUFFIX,
} from "./backupFormat";

/** A task that returns the JSON text of a backup of `records` and `settings`. */
export function* serializeBackup({ records, settings, now }) {
  const { readings, ...otherRecords } = records;
  const jsonWithoutReadings = JSON.stringify({
    format: BACKUP_FORMAT,
    schemaVersion: BACKUP_SCHEMA_VERSION,
    createdAt: now.toISOString(),
    settings: pickPortableSettings(settings),
    ...otherRecords,
  });

  // Readings are nearly all of the file, so they are appended in batches.
  const parts = [jsonWithoutReadings.slice(0, -1), READINGS_PREFIX];
  yield* forEachBatch(readings, (batch, start) => {
    if (start > 0) parts.push(BATCH_SEPARATOR);
    parts.push(JSON.stringify(batch).slice(1, -1));
  });
  return [...parts, READINGS_SUFFIX].join("");
}
