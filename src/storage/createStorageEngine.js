import { getSchemaVersion, migrateState, MIGRATIONS } from "./migrations";
import {
  findHighestRevision,
  getShardKeys,
  readJsonObject,
  readShards,
  writeChangedShards,
} from "./shards";
import { StorageLoadError } from "./StorageLoadError";

const MANIFEST_KEY = "manifest";
const EMPTY_GROUP = { values: {}, revisions: {} };

function readManifest(storage, supportedVersion) {
  const manifest = readJsonObject(storage, MANIFEST_KEY);
  const { schemaVersion, revision, slices, readings } = manifest;
  if (schemaVersion > supportedVersion) {
    throw new StorageLoadError(
      "newerVersion",
      `Stored schemaVersion ${schemaVersion} exceeds the supported ${supportedVersion}`,
    );
  }
  if (!(schemaVersion >= 1 && revision >= 1 && slices && readings)) {
    throw new StorageLoadError(
      "corrupt",
      "The manifest lacks a required field",
    );
  }
  return manifest;
}

function removeUnreferencedKeys(storage, manifest) {
  const referencedKeys = new Set([
    MANIFEST_KEY,
    ...getShardKeys("slices", manifest.slices),
    ...getShardKeys("readings", manifest.readings),
  ]);
  for (const key of storage.getAllKeys()) {
    if (!referencedKeys.has(key)) storage.remove(key);
  }
}

/**
 * Stores the persisted slices as shards and a manifest that lists them. A
 * commit writes the changed shards under new keys, then the manifest, and only
 * then removes the old keys, so an interruption leaves one complete state.
 */
export function createStorageEngine(storage, migrations = MIGRATIONS) {
  const schemaVersion = getSchemaVersion(migrations);
  // What storage holds. While it is null, a commit rewrites every shard.
  let committed = null;
  let mayHaveUnreferencedKeys = true;

  /** Returns the migrated state, or undefined on a fresh install. Never writes. */
  function readState() {
    // Only the first commit can leave shards without a manifest.
    if (!storage.contains(MANIFEST_KEY) && findHighestRevision(storage) <= 1)
      return undefined;

    const manifest = readManifest(storage, schemaVersion);
    const slices = readShards(storage, "slices", manifest.slices);
    const readings = readShards(storage, "readings", manifest.readings);
    const state = { ...slices, readings };
    if (manifest.schemaVersion < schemaVersion) {
      return migrateState(state, manifest.schemaVersion, migrations);
    }

    committed = {
      revision: manifest.revision,
      slices: { values: slices, revisions: manifest.slices },
      readings: { values: readings, revisions: manifest.readings },
    };
    return state;
  }

  /** Commits `state` synchronously. If it throws, storage still holds the previous state. */
  function writeState({ readings: readingValues, ...sliceValues }) {
    committed ??= {
      revision: findHighestRevision(storage),
      slices: EMPTY_GROUP,
      readings: EMPTY_GROUP,
    };
    const revision = committed.revision + 1;
    const writeGroup = (group, values) =>
      writeChangedShards(storage, {
        group,
        values,
        committed: committed[group],
        revision,
      });

    const slices = writeGroup("slices", sliceValues);
    const readings = writeGroup("readings", readingValues);
    const manifest = {
      schemaVersion,
      revision,
      slices: slices.revisions,
      readings: readings.revisions,
    };
    storage.set(MANIFEST_KEY, JSON.stringify(manifest));
    committed = { revision, slices, readings };

    for (const key of [...slices.obsoleteKeys, ...readings.obsoleteKeys])
      storage.remove(key);
    if (mayHaveUnreferencedKeys) removeUnreferencedKeys(storage, manifest);
    mayHaveUnreferencedKeys = false;
  }

  return { readState, writeState };
}
