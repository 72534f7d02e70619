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

/**
 * Stores the persisted slices as shards and a manifest that lists their keys. A
 * commit writes the changed shards under new keys, then the manifest, and only
 * then removes the old keys, so an interruption leaves one complete state.
 */
export function createStorageEngine(storage, migrations = MIGRATIONS) {
  const schemaVersion = getSchemaVersion(migrations);
  // What the stored manifest refers to. While these are unset, a commit writes every shard.
  let committedRevision = null;
  let committedShards = [];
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
    committedShards = shards;
    return state;
  }

  function getNextRevision() {
    committedRevision ??= findHighestRevision(storage);
    return committedRevision + 1;
  }

  function findStagedKey(name, value) {
    const key = stagedKeysByValue.get(value);
    return key && getShardName(key) === name ? key : undefined;
  }

  /** Returns the shards of `state`. Those that storage holds already have a `key`. */
  function listShards(state) {
    const shards = splitState(state);
    // Nearly all shards keep their value and index, so only the others are looked up
    // by name. A value never moves to another name, because its records hold their `meterId`.
    const replacedShardsByName = new Map(
      committedShards
        .filter(({ value }, index) => value !== shards[index]?.value)
        .map((shard) => [shard.name, shard]),
    );

    return shards.map(({ name, value }, index) => {
      if (value === committedShards[index]?.value)
        return committedShards[index];
      const replacedShard = replacedShardsByName.get(name);
      const key = isSameShardValue(replacedShard?.value, value)
        ? replacedShard.key
        : findStagedKey(name, value);
      return { name, value, key };
    });
  }

  function writeShard(keyPrefix, { name, value }) {
    const key = `${keyPrefix}/${name}`;
    storage.set(key, JSON.stringify(value));
    return key;
  }

  /** A task that writes the changed shards of `state`, so that a later commit only has to list them. */
  function stageState(state) {
    return mapItems(listShards(state), (shard) => {
      if (shard.key || stagedKeysByValue.has(shard.value)) return;
      stagedShardCount += 1;
      const keyPrefix = `${getNextRevision()}.${stagedShardCount}`;
      stagedKeysByValue.set(shard.value, writeShard(keyPrefix, shard));
    });
  }

  /** This includes the shards of a concurrent `stageState`, whose commit then writes them again. */
  function discardStagedShards() {
    for (const key of stagedKeysByValue.values()) storage.remove(key);
    stagedKeysByValue.clear();
  }

  function unstageKeys(keys) {
    for (const [value, key] of stagedKeysByValue)
      if (keys.has(key)) stagedKeysByValue.delete(value);
  }

  function removeUnreferencedKeys(candidateKeys, committedKeys) {
    const stagedKeys = new Set(stagedKeysByValue.values());
    for (const key of candidateKeys) {
      if (
        !committedKeys.has(key) &&
        !stagedKeys.has(key) &&
        key !== MANIFEST_KEY
      )
        storage.remove(key);
    }
  }

  /** Commits `state` synchronously. If a write throws, storage still holds the previous state. */
  function writeState(state) {
    // The first commit also removes what an interrupted commit of an earlier start left behind.
    const previousKeys = isFirstCommit
      ? storage.getAllKeys()
      : committedShards.map(({ key }) => key);
    const revision = getNextRevision();
    const shards = listShards(state);
    for (const shard of shards) shard.key ??= writeShard(revision, shard);
    const keys = shards.map(({ key }) => key);
    storage.set(
      MANIFEST_KEY,
      JSON.stringify({ schemaVersion, revision, keys }),
    );

    const committedKeys = new Set(keys);
    committedRevision = revision;
    committedShards = shards;
    isFirstCommit = false;
    unstageKeys(committedKeys);
    removeUnreferencedKeys(previousKeys, committedKeys);
  }

  return { readState, writeState, stageState, discardStagedShards };
}
