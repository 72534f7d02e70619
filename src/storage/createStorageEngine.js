import { getSchemaVersion, migrateState, MIGRATIONS } from "./migrations";
import {
  applyShardChanges,
  findHighestRevision,
  readJsonObject,
  readShards,
  writeChangedShards,
} from "./shards";
import { StorageLoadError } from "./StorageLoadError";

const MANIFEST_KEY = "manifest";

function readManifest(storage, supportedVersion) {
  const manifest = readJsonObject(storage, MANIFEST_KEY);
  const { schemaVersion, revision, slices, readings } = manifest;
  if (schemaVersion > supportedVersion) {
    throw new StorageLoadError(
      "newerVersion",
      `Stored schemaVersion ${schemaVersion} exceeds the supported ${supportedVersion}`,
    );
  }
  if (!(
    schemaVersion >= 1 &&
    revision >= 1 &&
    Array.isArray(slices) &&
    Array.isArray(readings)
  )) {
    throw new StorageLoadError(
      "corrupt",
      "The manifest lacks a required field",
    );
  }
  return manifest;
}

function removeUnreferencedKeys(storage, shardKeys) {
  const referencedKeys = new Set([MANIFEST_KEY, ...shardKeys]);
  for (const key of storage.getAllKeys()) {
    if (!referencedKeys.has(key)) storage.remove(key);
  }
}

/**
 * Stores the persisted slices as shards and a manifest that lists their keys. A
 * commit writes the changed shards under new keys, then the manifest, and only
 * then removes the old keys, so an interruption leaves one complete state.
 */
export function createStorageEngine(storage, migrations = MIGRATIONS) {
  const schemaVersion = getSchemaVersion(migrations);
  // What the stored manifest refers to. While these are unset, a commit writes every shard.
  let committedRevision = null;
  let sliceShards = new Map();
  let readingShards = new Map();
  let isFirstCommit = true;
  // The shards that are written, but that no manifest refers to yet.
  const stagedKeysByValue = new Map();
  let stagedShardCount = 0;

  /** Returns the migrated state, or undefined on a fresh install. Never writes. */
  function readState() {
    // Only an interrupted revision 1 can leave shards without a manifest.
    if (!storage.contains(MANIFEST_KEY) && findHighestRevision(storage) <= 1) {
      committedRevision = 0;
      return undefined;
    }

    const manifest = readManifest(storage, schemaVersion);
    const slices = readShards(storage, manifest.slices);
    const readings = readShards(storage, manifest.readings);
    const state = { ...slices.values, readings: readings.values };
    if (manifest.schemaVersion < schemaVersion) {
      return migrateState(state, manifest.schemaVersion, migrations);
    }

    committedRevision = manifest.revision;
    sliceShards = slices.shards;
    readingShards = readings.shards;
    return state;
  }

  function getNextRevision() {
    committedRevision ??= findHighestRevision(storage);
    return committedRevision + 1;
  }

  /** Writes a shard ahead of time, so that a commit of the identical `value` only has to list it. */
  function stageShard(group, name, value) {
    stagedShardCount += 1;
    const key = `${getNextRevision()}.${stagedShardCount}/${group}/${name}`;
    storage.set(key, JSON.stringify(value));
    stagedKeysByValue.set(value, key);
  }

  function discardStagedShards() {
    for (const key of stagedKeysByValue.values()) storage.remove(key);
    stagedKeysByValue.clear();
  }

  function writeGroup(group, shards, values) {
    return writeChangedShards(shards, values, (name, value) => {
      if (stagedKeysByValue.has(value)) return stagedKeysByValue.get(value);
      const key = `${getNextRevision()}/${group}/${name}`;
      storage.set(key, JSON.stringify(value));
      return key;
    });
  }

  /** Commits `state` synchronously. If it throws, storage still holds the previous state. */
  function writeState({ readings: readingValues, ...sliceValues }) {
    const slices = writeGroup("slices", sliceShards, sliceValues);
    const readings = writeGroup("readings", readingShards, readingValues);
    const manifest = {
      schemaVersion,
      revision: getNextRevision(),
      slices: slices.keys,
      readings: readings.keys,
    };
    storage.set(MANIFEST_KEY, JSON.stringify(manifest));

    committedRevision = manifest.revision;
    for (const [, shard] of [...slices.changes, ...readings.changes])
      stagedKeysByValue.delete(shard?.value);
    applyShardChanges(storage, sliceShards, slices.changes);
    applyShardChanges(storage, readingShards, readings.changes);
    if (isFirstCommit) {
      removeUnreferencedKeys(storage, [
        ...slices.keys,
        ...readings.keys,
        ...stagedKeysByValue.values(),
      ]);
    }
    isFirstCommit = false;
  }

  return { readState, writeState, stageShard, discardStagedShards };
}
