import { forEachBatch } from "../tasks";
import {
  BACKUP_FORMAT,
  BACKUP_SCHEMA_VERSION,
  BATCH_SEPARATOR,
  pickPortableSettings,
  READINGS_PREFIX,
  READINGS_SUFFIX,
} from "./backupFormat";

/** A task that passes the JSON text of a backup of `records` and `settings` to `appendText` in batches. */
export function* serializeBackup({ records, settings, now }, appendText) {
  const { readings, ...otherRecords } = records;
  const jsonWithoutReadings = JSON.stringify({
    format: BACKUP_FORMAT,
    schemaVersion: BACKUP_SCHEMA_VERSION,
    createdAt: now.toISOString(),
    settings: pickPortableSettings(settings),
    ...otherRecords,
  });

  // Readings are nearly all of the file, so they are appended in batches.
  appendText(jsonWithoutReadings.slice(0, -1) + READINGS_PREFIX);
  yield* forEachBatch(readings, (batch, start) => {
    if (start > 0) appendText(BATCH_SEPARATOR);
    appendText(JSON.stringify(batch).slice(1, -1));
  });
  appendText(READINGS_SUFFIX);
}
