import { StorageLoadError } from "./StorageLoadError";

// A shard is one JSON value under the key `<revision>/<group>/<name>`. The
// "slices" group has a shard per slice, the "readings" group a shard per meter.
// A shard that is staged ahead of its commit has `<revision>.<serial number>`.

/** The highest revision among all shard keys, or 0 if there is no shard. */
export function findHighestRevision(storage) {
  return storage
    .getAllKeys()
    .reduce(
      (highest, key) => Math.max(highest, Number.parseInt(key, 10) || 0),
      0,
    );
}

/** Reads the JSON object or array under `key`; throws a "corrupt" `StorageLoadError` otherwise. */
export function readJsonObject(storage, key) {
  const text = storage.getString(key);
  let value;
  try {
    value = JSON.parse(text);
  } catch {
    // The SyntaxError is dropped, because its message can quote stored data.
    value = null;
  }
  if (value === null || typeof value !== "object") {
    throw new StorageLoadError(
      "corrupt",
      `Key "${key}" is missing or not a JSON object`,
    );
  }
  return value;
}

/** Returns the group's `values` by name, and its `shards`: a `Map` from name to `{ key, value }`. */
export function readShards(storage, keys) {
  const values = {};
  const shards = new Map();
  for (const key of keys) {
    const name = key.replace(/^[\d.]+\/\w+\//, "");
    values[name] = readJsonObject(storage, key);
    shards.set(name, { key, value: values[name] });
  }
  return { values, shards };
}

/**
 * Calls `writeShard(name, value)`, which returns the key, for each of `values` that
 * is not identical to its entry in `shards`. Returns the group's `keys` for the
 * manifest, and `changes`: a `Map` from name to the new shard, or to null for a deleted one.
 */
export function writeChangedShards(shards, values, writeShard) {
  const keys = [];
  const changes = new Map();
  let retainedCount = 0;
  for (const name of Object.keys(values)) {
    let shard = shards.get(name);
    if (shard) retainedCount += 1;
    if (shard?.value !== values[name]) {
      shard = { key: writeShard(name, values[name]), value: values[name] };
      changes.set(name, shard);
    }
    keys.push(shard.key);
  }

  if (retainedCount < shards.size) {
    for (const name of shards.keys())
      if (!Object.hasOwn(values, name)) changes.set(name, null);
  }
  return { keys, changes };
}

/** Applies committed `changes` to `shards`, and removes the keys that they replace. */
export function applyShardChanges(storage, shards, changes) {
  for (const [name, shard] of changes) {
    if (shards.has(name)) storage.remove(shards.get(name).key);
    if (shard) shards.set(name, shard);
    else shards.delete(name);
  }
}
