import { forEachBatch } from "../tasks";
import {
  BACKUP_FORMAT,
  BACKUP_SCHEMA_VERSION,
  pickPortableSettings,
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
  const readingChunks = [];
  yield* forEachBatch(readings, (batch) => {
    readingChunks.push(JSON.stringify(batch).slice(1, -1));
  });
  return `${jsonWithoutReadings.slice(0, -1)},"readings":[${readingChunks.join(",")}]}`;
}
