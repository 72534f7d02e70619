/**
 * The stored state cannot be used. `reason` is one of:
 * - "corrupt": the manifest or a shard is missing or malformed
 * - "newerVersion": a later release of the app wrote the data
 * - "migrationFailed": a migration threw
 */
export class StorageLoadError extends Error {
  constructor(reason, message, options) {
    super(message, options);
    this.name = "StorageLoadError";
    this.reason = reason;
  }
}
