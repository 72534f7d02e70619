import { isDueForPurge } from "../meters/bin";
import { dropConflictingTombstones } from "./conflictingTombstones";
import { findOrphanIds } from "./orphans";
import { toPendingChange, toPendingTombstone } from "./pendingChanges";
import { getPurgeTimestamp } from "./purge";
import {
  addMilliseconds,
  EDIT_STEP_MS,
  getLatestTimestamp,
  getMeterId,
  indexById,
  isRemoteWinner,
  isTombstone,
  toRecordsByType,
  toVersions,
} from "./versions";

/*
 * The steps below share one `merge` object of maps by record id: `local` and
 * `remote` are the input versions, `result` and `pending` are updated in place.
 */

/** A move to the bin that arrives after the retention period counts too: the purge would follow at once. */
function isDeletion(remoteMeter, localMeter, serverTime) {
  if (isTombstone(remoteMeter)) return true;
  return (
    !localMeter.data.deletedAt &&
    isRemoteWinner(remoteMeter, localMeter) &&
    isDueForPurge(remoteMeter.data, new Date(serverTime))
  );
}

/** Returns the meters that have unsent edits and that another device has deleted. */
function findConflictingMeterIds({ local, remote, pending }, serverTime) {
  const editedMeterIds = new Set();
  for (const change of pending.values()) {
    if (!change.isTombstone) editedMeterIds.add(change.meterId);
  }
  return [...editedMeterIds].filter(
    (id) =>
      local.has(id) &&
      remote.has(id) &&
      isDeletion(remote.get(id), local.get(id), serverTime),
  );
}

function applyLastWriteWins({ local, remote, pending, result }) {
  for (const [id, version] of remote) {
    if (isRemoteWinner(version, pending.get(id) ?? local.get(id))) {
      result.set(id, version);
      pending.delete(id);
    } else if (!pending.has(id)) {
      // The server holds an older version than one that it has acknowledged.
      pending.set(id, toPendingChange(local.get(id)));
    }
  }
}

/** Queues `version` as a new edit that wins against its own tombstone and against one at `deletedAt`. */
function republishVersion({ result, pending }, version, deletedAt) {
  const latest = getLatestTimestamp([
    result.get(version.id).updatedAt,
    deletedAt,
  ]);
  const updatedAt = addMilliseconds(latest, EDIT_STEP_MS);
  const republished = {
    ...version,
    updatedAt,
    data: { ...version.data, updatedAt },
  };
  result.set(version.id, republished);
  pending.set(version.id, toPendingChange(republished));
}

function republishMeters(merge, meterIds) {
  const { local, remote, result } = merge;
  for (const [id, merged] of result) {
    const version =
      isTombstone(merged) || meterIds.has(id) ? local.get(id) : merged;
    if (version && meterIds.has(getMeterId(version))) {
      republishVersion(
        merge,
        version,
        remote.get(getMeterId(version)).updatedAt,
      );
    }
  }
}

/** Every meter needs its property, and a meter outside the bin needs one without `deletedAt`. */
function republishPropertiesInUse(merge) {
  const { local, result } = merge;
  for (const { type, data: meter } of result.values()) {
    if (type !== "meters" || meter === null) continue;
    const merged = result.get(meter.propertyId);
    const property = merged?.data ? merged : local.get(meter.propertyId);
    if (!property) continue;

    const { deletedAt, ...restored } = property.data;
    if (deletedAt && !meter.deletedAt) {
      republishVersion(
        merge,
        { ...property, data: restored },
        merged.updatedAt,
      );
    } else if (isTombstone(merged)) {
      republishVersion(merge, property, merged.updatedAt);
    }
  }
}

function deleteRecordsOfDeletedMeters({ result, pending }) {
  for (const [id, version] of result) {
    const meter = result.get(version.data?.meterId);
    if (meter && isTombstone(meter)) {
      const updatedAt = getPurgeTimestamp(version);
      result.set(id, { ...version, updatedAt, data: null });
      pending.set(id, toPendingTombstone({ ...version, updatedAt }));
    }
  }
}

function getRecordChanges({ local, result }) {
  const upserts = [];
  const removals = [];
  for (const [id, version] of result) {
    if (version === local.get(id)) continue;
    if (!isTombstone(version)) upserts.push(version);
    else if (local.has(id)) removals.push(local.get(id));
  }
  return {
    upserts: toRecordsByType(upserts),
    removals: toRecordsByType(removals),
  };
}

/**
 * Merges the versions of one complete pull into the local `records` and the
 * `pending` queue. Returns the `upserts` and `removals` to apply, the new queue,
 * the `orphanIds` to quarantine, and the `keptMeterIds` of the meters that one
 * device deleted while another changed them.
 */
export function mergeVersions({
  records,
  pending,
  remoteVersions,
  serverTime,
}) {
  const local = indexById(toVersions(records));
  const orphanIds = findOrphanIds(remoteVersions, [
    ...local.keys(),
    ...pending.map(({ id }) => id),
  ]);
  const accepted = remoteVersions.filter(({ id }) => !orphanIds.has(id));
  const merge = {
    local,
    remote: indexById(accepted),
    result: new Map(local),
    pending: indexById(dropConflictingTombstones(pending, accepted)),
  };

  const remotelyDeletedIds = findConflictingMeterIds(merge, serverTime);
  applyLastWriteWins(merge);
  republishMeters(merge, new Set(remotelyDeletedIds));
  republishPropertiesInUse(merge);
  deleteRecordsOfDeletedMeters(merge);

  const locallyDeletedIds = pending
    .filter((change) => change.type === "meters" && change.isTombstone)
    .map(({ id }) => id);
  return {
    ...getRecordChanges(merge),
    pending: [...merge.pending.values()],
    orphanIds,
    keptMeterIds: [...remotelyDeletedIds, ...locallyDeletedIds].filter(
      (id) => merge.result.get(id)?.data,
    ),
  };
}
