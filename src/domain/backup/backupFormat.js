export const BACKUP_FORMAT = "meterblick-backup";
export const BACKUP_SCHEMA_VERSION = 1;
export const MAX_BACKUP_MEGABYTES = 150;

/** The record arrays of a backup. A type comes after the type that it refers to. */
export const BACKUP_RECORD_TYPES = [
  "properties",
  "meters",
  "readings",
  "tariffs",
  "advancePayments",
  "reminders",
];

/** Returns the settings that a backup carries to another device. */
export function pickPortableSettings({ currency, language, theme }) {
  return { currency, language, theme };
}
