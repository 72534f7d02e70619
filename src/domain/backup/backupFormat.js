export const BACKUP_FORMAT = "meterblick-backup";
export const BACKUP_SCHEMA_VERSION = 1;
export const MAX_BACKUP_MEGABYTES = 150;

/** Returns the settings that a backup carries to another device. */
export function pickPortableSettings({ currency, language, theme }) {
  return { currency, language, theme };
}

// The readings are written as one batch per line, so that they can be parsed in batches.
export const READINGS_PREFIX = ',"readings":[\n';
export const BATCH_SEPARATOR = ",\n";
export const READINGS_SUFFIX = "\n]}";
