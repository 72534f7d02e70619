import { isDueForPurge } from "../meters/bin";
import { toPendingChange, toPendingTombstone } from "./pendingChanges";
import { getPurgeTimestamp } from "./purge";
import {
  addMilliseconds,
  EDIT_STEP_MS,
  getLatestTimestamp,
  getMeterId,
  isRemoteWinner,
  isTombstone,
} from "./versions";

// The steps of `mergeVersions` that handle another device's deletions. That file describes `merge`.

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
export function findConflictingMeterIds(
  { local, remote, pending },
  serverTime,
) {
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

/** Republishes the local version of each meter, and all of its records that either side still has. */
export function republishMeters(merge, meterIds) {
  if (meterIds.size === 0) return;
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
export function republishPropertiesInUse(merge) {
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

/** Completes a purge, or a deletion whose push was interrupted. */
export function deleteRecordsOfDeletedMeters({ result, pending }) {
  for (const [id, version] of result) {
    const meter = result.get(version.data?.meterId);
    if (meter && isTombstone(meter)) {
      const updatedAt = getPurgeTimestamp(version);
      result.set(id, { ...version, updatedAt, data: null });
      pending.set(id, toPendingTombstone({ ...version, updatedAt }));
    }
  }
}
