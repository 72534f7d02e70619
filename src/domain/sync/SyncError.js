/** An expected failure of sign-in or sync. Screens translate `code`. */
export class SyncError extends Error {
  constructor(code, options) {
    super(`Sync failed with code "${code}"`, options);
    this.name = "SyncError";
    this.code = code;
  }
}
