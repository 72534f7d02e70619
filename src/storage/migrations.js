import { StorageLoadError } from "./StorageLoadError";

/**
 * `MIGRATIONS[n]` takes the persisted slices of schema version `n + 1` and
 * returns those of version `n + 2`. Appending a function raises the schema
 * version. A new optional record field needs no migration.
 */
export const MIGRATIONS = [];

export function getSchemaVersion(migrations) {
  return migrations.length + 1;
}

export function migrateState(state, storedVersion, migrations) {
  try {
    return migrations
      .slice(storedVersion - 1)
      .reduce((result, migrate) => migrate(result), state);
  } catch (cause) {
    throw new StorageLoadError(
      "migrationFailed",
      `Migration from schemaVersion ${storedVersion} threw`,
      { cause },
    );
  }
}
