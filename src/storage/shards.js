import { StorageLoadError } from "./StorageLoadError";

// A shard is one JSON value under the key `<revision>/<group>/<name>`. The
// "slices" group has a shard per slice, the "readings" group a shard per meter.
// `revisions` maps each name of a group to the revision that last wrote it.

function getShardKey(group, name, revision) {
  return `${revision}/${group}/${name}`;
}

export function getShardKeys(group, revisions) {
  return Object.keys(revisions).map((name) =>
    getShardKey(group, name, revisions[name]),
  );
}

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

export function readShards(storage, group, revisions) {
  const values = {};
  for (const name in revisions) {
    values[name] = readJsonObject(
      storage,
      getShardKey(group, name, revisions[name]),
    );
  }
  return values;
}

/**
 * Writes, under `revision`, each of `values` that is not identical to its
 * counterpart in `committed.values`. Returns the group's new `{ values, revisions }`
 * and the `obsoleteKeys` to remove once the manifest is written.
 */
export function writeChangedShards(
  storage,
  { group, values, committed, revision },
) {
  if (values === committed.values) return { ...committed, obsoleteKeys: [] };

  const revisions = {};
  for (const name in values) {
    if (values[name] === committed.values[name]) {
      revisions[name] = committed.revisions[name];
    } else {
      storage.set(
        getShardKey(group, name, revision),
        JSON.stringify(values[name]),
      );
      revisions[name] = revision;
    }
  }

  const obsoleteKeys = [];
  for (const name in committed.revisions) {
    if (revisions[name] !== committed.revisions[name]) {
      obsoleteKeys.push(getShardKey(group, name, committed.revisions[name]));
    }
  }
  return { values, revisions, obsoleteKeys };
}
