import { mapItems } from "../domain/tasks";
import { MANIFEST_KEY, readManifest } from "./manifest";
import { getSchemaVersion, migrateState, MIGRATIONS } from "./migrations";
import { readJsonObject } from "./readJsonObject";
import { isSameShardValue, joinShards, splitState } from "./shards";

// The key of a shard is `<revision>/<name>`, or `<revision>.<serial number>/<name>` if it was staged.

function getShardName(key) {
  return key.slice(key.indexOf("/") + 1);
}

/** The highest revision among all shard keys, or 0 if there is no shard. */
function findHighestRevision(storage) {
  return storage
    .getAllKeys()
    .reduce(
      (highest, key) => Math.max(highest, Number.parseInt(key, 10) || 0),
      0,
    );
}

function removeUnreferencedKeys(storage, shardKeys) {
  const referencedKeys = new Set([MANIFEST_KEY, ...shardKeys]);
  for (const key of storage.getAllKeys()) {
    if (!referencedKeys.has(key)) storage.remove(key);
  }
}

function indexByName(shards) {
  const shardsByName = new Map();
  shards.forEach((shard) => shardsByName.set(shard.name, shard));
  return shardsByName;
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
  let committedShardsByName = new Map();
  let isFirstCommit = true;
  // The shards that are written, but that no manifest refers to yet.
  const stagedKeysByValue = new Map();
  let stagedShardCount = 0;

  /** A task that returns the migrated state, or undefined on a fresh install. Never writes. */
  function* readState() {
    // Only an interrupted revision 1 can leave shards without a manifest.
    if (!storage.contains(MANIFEST_KEY) && findHighestRevision(storage) <= 1) {
      committedRevision = 0;
      return undefined;
    }

    const manifest = readManifest(storage, schemaVersion);
    const shards = yield* mapItems(manifest.keys, (key) => ({
      key,
      name: getShardName(key),
      value: readJsonObject(storage, key),
    }));
    const state = joinShards(shards);
    if (manifest.schemaVersion < schemaVersion) {
      return migrateState(state, manifest.schemaVersion, migrations);
    }

    committedRevision = manifest.revision;
    committedShardsByName = indexByName(shards);
    return state;
  }

  function getNextRevision() {
    committedRevision ??= findHighestRevision(storage);
    return committedRevision + 1;
  }

  /** Returns the key that holds this shard already, if there is one. */
  function findWrittenKey({ name, value }) {
    const committed = committedShardsByName.get(name);
    return committed && isSameShardValue(committed.value, value)
      ? committed.key
      : stagedKeysByValue.get(value);
  }

  function writeShard(keyPrefix, { name, value }) {
    const key = `${keyPrefix}/${name}`;
    storage.set(key, JSON.stringify(value));
    return key;
  }

  /** A task that writes the changed shards of `state`, so that a later commit only has to list them. */
  function stageState(state) {
    return mapItems(splitState(state), (shard) => {
      if (findWrittenKey(shard)) return;
      stagedShardCount += 1;
      const keyPrefix = `${getNextRevision()}.${stagedShardCount}`;
      stagedKeysByValue.set(shard.value, writeShard(keyPrefix, shard));
    });
  }

  function discardStagedShards() {
    for (const key of stagedKeysByValue.values()) storage.remove(key);
    stagedKeysByValue.clear();
  }

  function replaceCommittedShards(shards) {
    const shardsByName = indexByName(shards);
    committedShardsByName.forEach(({ key, name }) => {
      if (shardsByName.get(name)?.key !== key) storage.remove(key);
    });
    stagedKeysByValue.forEach((key, value) => {
      if (shardsByName.get(getShardName(key))?.key === key)
        stagedKeysByValue.delete(value);
    });
    committedShardsByName = shardsByName;
  }

  /** Commits `state` synchronously. If it throws, storage still holds the previous state. */
  function writeState(state) {
    const revision = getNextRevision();
    const shards = splitState(state);
    for (const shard of shards)
      shard.key = findWrittenKey(shard) ?? writeShard(revision, shard);
    const keys = shards.map(({ key }) => key);
    storage.set(
      MANIFEST_KEY,
      JSON.stringify({ schemaVersion, revision, keys }),
    );

    committedRevision = revision;
    replaceCommittedShards(shards);
    if (isFirstCommit)
      removeUnreferencedKeys(storage, [...keys, ...stagedKeysByValue.values()]);
    isFirstCommit = false;
  }

  return { readState, writeState, stageState, discardStagedShards };
}
