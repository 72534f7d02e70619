import { forEachItem, indexItemsById, scaleProgress } from "../tasks";
import { dropConflictingTombstones } from "./conflictingTombstones";
import { findOrphanIds } from "./orphans";
import { toPendingChange } from "./pendingChanges";
import {
  deleteRecordsOfDeletedMeters,
  findConflictingMeterIds,
  republishMeters,
  republishPropertiesInUse,
} from "./remoteDeletions";
import {
  getMeterId,
  indexById,
  isRemoteWinner,
  isTombstone,
  toRecordsByType,
  toVersions,
} from "./versions";

/*
 * The steps of a merge share one `merge` object of maps by record id: `local` and
 * `remote` are the input versions, `result` and `pending` are updated in place.
 */

/** Omits the readings that `remoteVersions` cannot affect, which are usually nearly all. */
function indexLocalVersions(records, remoteVersions) {
  const remoteIds = new Set(remoteVersions.map(({ id }) => id));
  const readings = records.readings?.filter(
    ({ id, meterId }) => remoteIds.has(id) || remoteIds.has(meterId),
  );
  return indexById(toVersions({ ...records, readings }));
}

function applyLastWriteWins({ local, remote, pending, result }) {
  return forEachItem([...remote.values()], (version) => {
    const { id } = version;
    if (isRemoteWinner(version, pending.get(id) ?? local.get(id))) {
      result.set(id, version);
      pending.delete(id);
    } else if (!pending.has(id)) {
      // The server holds an older version than one that it has acknowledged.
      pending.set(id, toPendingChange(local.get(id)));
    }
  });
}

function getRecordChanges({ local, result }) {
  const upserts = [];
  const removals = [];
  for (const [id, version] of result) {
    const previous = local.get(id);
    if (version === previous) continue;
    if (!isTombstone(version)) upserts.push(version);
    // A record that changes its meter must be removed from the previous meter's array.
    if (
      previous &&
      (isTombstone(version) || getMeterId(version) !== getMeterId(previous))
    ) {
      removals.push(previous);
    }
  }
  return {
    upserts: toRecordsByType(upserts),
    removals: toRecordsByType(removals),
  };
}

/**
 * A task that merges the versions of one complete pull into the local `records`
 * and the `pending` queue. Returns the `upserts` and `removals` to apply, the new queue,
 * the `orphanIds` to quarantine, and the `keptMeterIds` of the meters that one
 * device deleted while another changed them.
 */
export function* mergeVersions({
  records,
  pending,
  remoteVersions,
  serverTime,
}) {
  const local = indexLocalVersions(records, remoteVersions);
  yield 0.1;
  const orphanIds = findOrphanIds(remoteVersions, [
    ...local.keys(),
    ...pending.map(({ id }) => id),
  ]);
  yield 0.2;
  const accepted = remoteVersions.filter(({ id }) => !orphanIds.has(id));
  const remote = yield* scaleProgress(indexItemsById(accepted), 0.2, 0.4);
  const merge = {
    local,
    remote,
    result: new Map(local),
    pending: indexById(dropConflictingTombstones(pending, accepted)),
  };
  yield 0.4;

  const remotelyDeletedIds = findConflictingMeterIds(merge, serverTime);
  yield* scaleProgress(applyLastWriteWins(merge), 0.4, 0.6);
  republishMeters(merge, new Set(remotelyDeletedIds));
  republishPropertiesInUse(merge);
  yield 0.7;
  deleteRecordsOfDeletedMeters(merge);
  yield 0.8;
  const recordChanges = getRecordChanges(merge);
  yield 1;

  const locallyDeletedIds = pending
    .filter((change) => change.type === "meters" && change.isTombstone)
    .map(({ id }) => id);
  return {
    ...recordChanges,
    pending: [...merge.pending.values()],
    orphanIds,
    keptMeterIds: [...remotelyDeletedIds, ...locallyDeletedIds].filter(
      (id) => merge.result.get(id)?.data,
    ),
  };
}
