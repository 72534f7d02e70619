import { forEachBatch, forEachItem } from "../tasks";
import { getMeterId, indexById, toVersions } from "./versions";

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

export function enqueueChanges(pending, { upserts = {}, removals = {} }) {
  const changes = pending.concat(
    toVersions(removals).map(toPendingTombstone),
    toVersions(upserts).map(toPendingChange),
  );
  return [...indexById(changes).values()];
}

/** Drops the changes of the removed records, without queueing tombstones. */
export function discardChanges(pending, removals) {
  const removedById = indexById(toVersions(removals));
  return pending.filter(({ id }) => !removedById.has(id));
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
  for (const [type, recordList] of Object.entries(records)) {
    yield* forEachBatch(recordList, (batch) => {
      const changed = batch.filter(({ id }) => pendingIds.has(id));
      for (const version of toVersions({ [type]: changed }))
        localById.set(version.id, version);
    });
  }

  const versionsByRank = [[], [], [], []];
  yield* forEachItem(pending, (change) => {
    const { id, type, updatedAt, isTombstone } = change;
    versionsByRank[getPushRank(change)].push(
      isTombstone ? { id, type, updatedAt, data: null } : localById.get(id),
    );
  });
  return [].concat(...versionsByRank);
}
