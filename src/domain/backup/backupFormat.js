export const BACKUP_FORMAT = "meterblick-backup";
export const BACKUP_SCHEMA_VERSION = 1;
export const MAX_BACKUP_MEGABYTES = 150;

/** Returns the settings that a backup carries to another device. */
export function pickPortableSettings({ currency, language, theme }) {
  return { currency, language, theme };
}
