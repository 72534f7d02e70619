import { readJsonObject } from "./readJsonObject";
import { StorageLoadError } from "./StorageLoadError";

export const MANIFEST_KEY = "manifest";

/** Returns `{ schemaVersion, revision, keys }`, or throws a `StorageLoadError`. */
export function readManifest(storage, supportedVersion) {
  const manifest = readJsonObject(storage, MANIFEST_KEY);
  const { schemaVersion, revision, keys } = manifest;
  if (schemaVersion > supportedVersion) {
    throw new StorageLoadError(
      "newerVersion",
      `Stored schemaVersion ${schemaVersion} exceeds the supported ${supportedVersion}`,
    );
  }
  if (!(schemaVersion >= 1 && revision >= 1 && Array.isArray(keys))) {
    throw new StorageLoadError(
      "corrupt",
      "The manifest lacks a required field",
    );
  }
  return manifest;
}
