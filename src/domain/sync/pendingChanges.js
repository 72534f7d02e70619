import { forEachItem, mapTasks, scaleProgress } from "../tasks";
import { getMeterId, toVersion } from "./versions";

/*
 * The offline queue is an array with one entry per changed record:
 * `{ id, type, updatedAt, meterId, isTombstone }`. It is not an object keyed by
 * id, because Hermes limits the property count of an object.
 */

export function toPendingChange(version) {
  return {
    id: version.id,
    type: version.type,
    updatedAt: version.updatedAt,
    meterId: getMeterId(version),
    isTombstone: false,
  };
}

/** `version` is the removed record, stamped with the time of its removal. */
export function toPendingTombstone(version) {
  return { ...toPendingChange(version), isTombstone: true };
}

/** A task that calls `processRecord(record, type)` for each record of `{ [type]: records[] }`. */
function forEachRecord(recordsByType, processRecord) {
  return mapTasks(Object.entries(recordsByType), ([type, records = []]) =>
    forEachItem(records, (record) => processRecord(record, type)),
  );
}

/** A task that returns the new queue. A record that is queued already keeps its index. */
export function* enqueueChanges(pending, { upserts = {}, removals = {} }) {
  const changesById = new Map();
  const removalTask = forEachRecord(removals, (record, type) =>
    changesById.set(record.id, toPendingTombstone(toVersion(type, record))),
  );
  yield* scaleProgress(removalTask, 0, 0.5);
  const upsertTask = forEachRecord(upserts, (record, type) =>
    changesById.set(record.id, toPendingChange(toVersion(type, record))),
  );
  yield* scaleProgress(upsertTask, 0.5, 1);

  const updatedQueue = pending.map((previousChange) => {
    const change = changesById.get(previousChange.id);
    if (!change) return previousChange;
    changesById.delete(change.id);
    return change;
  });
  return updatedQueue.concat([...changesById.values()]);
}

/** A task that drops the changes of the removed records, without queueing tombstones. */
export function* discardChanges(pending, removals) {
  const removedIds = new Set();
  yield* forEachRecord(removals, ({ id }) => removedIds.add(id));
  return pending.filter(({ id }) => !removedIds.has(id));
}

/** Removes the sent changes, except those that were edited again after sending. */
export function dequeueChanges(pending, sentById) {
  return pending.filter(
    (change) => sentById.get(change.id)?.updatedAt !== change.updatedAt,
  );
}

/*
 * A push can stop after any batch. In this order no device receives a record
 * before its parent, or the tombstones of a meter's records before the meter's.
 */
function getPushRank(change) {
  if (change.type === "properties") return change.isTombstone ? 3 : 0;
  return change.type === "meters" ? 1 : 2;
}

/** A task that returns the version to push for each pending change, in push order. */
export function* getPendingVersions(pending, records) {
  const pendingIds = new Set();
  yield* forEachItem(pending, ({ id }) => pendingIds.add(id));

  const localById = new Map();
  yield* forEachRecord(records, (record, type) => {
    if (pendingIds.has(record.id))
      localById.set(record.id, toVersion(type, record));
  });

  const versionsByRank = [[], [], [], []];
  yield* forEachItem(pending, (change) => {
    const { id, type, updatedAt, isTombstone } = change;
    versionsByRank[getPushRank(change)].push(
      isTombstone ? { id, type, updatedAt, data: null } : localById.get(id),
    );
  });
  return [].concat(...versionsByRank);
}
