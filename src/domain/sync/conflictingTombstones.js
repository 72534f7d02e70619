import { getMeterId, indexById, isRemoteWinner, isTombstone } from "./versions";

function dropTombstones(pending, remoteVersions, parentType, getParentId) {
  const pendingById = indexById(pending);
  const changedParentIds = new Set(
    remoteVersions
      .filter(
        (remote) =>
          !isTombstone(remote) &&
          isRemoteWinner(remote, pendingById.get(remote.id)),
      )
      .map(getParentId)
      .filter((parentId) => pendingById.get(parentId)?.isTombstone),
  );
  return pending.filter(
    (change) =>
      !changedParentIds.has(
        change.type === parentType ? change.id : change.meterId,
      ),
  );
}

/**
 * Returns `pending` without the deletions that would discard another device's
 * change: the tombstones of a meter that was changed there, those of its
 * records, and the tombstone of a property that a changed meter belongs to.
 */
export function dropConflictingTombstones(pending, remoteVersions) {
  if (!pending.some((change) => change.isTombstone)) return pending;
  const remaining = dropTombstones(
    pending,
    remoteVersions,
    "meters",
    getMeterId,
  );
  return dropTombstones(
    remaining,
    remoteVersions,
    "properties",
    (remote) => remote.data.propertyId,
  );
}
