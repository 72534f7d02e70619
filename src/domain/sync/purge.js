import { isDueForPurge } from "../meters/bin";
import { addMilliseconds, indexById, toVersions } from "./versions";

/** An automatic deletion is 1 ms later than the version that it deletes, so any edit wins against it. */
export function getPurgeTimestamp({ updatedAt }) {
  return addMilliseconds(updatedAt, 1);
}

/** Stamps `{ [type]: records[] }` for an automatic deletion. */
export function stampPurge(recordsByType) {
  return Object.fromEntries(
    Object.entries(recordsByType).map(([type, records]) => [
      type,
      records.map((record) => ({
        ...record,
        updatedAt: getPurgeTimestamp(record),
      })),
    ]),
  );
}

/** Returns the deleted properties that none of `meters` belongs to. */
export function findUnusedDeletedProperties(properties, meters) {
  const usedIds = new Set(meters.map((meter) => meter.propertyId));
  return properties.filter(
    ({ id, deletedAt }) => deletedAt && !usedIds.has(id),
  );
}

/**
 * Returns tombstones for the meters whose time in the bin has ended at
 * `serverTime`, and for unused deleted properties. It skips a quarantined
 * record, whose unreadable version may be a restore.
 */
export function createPurgeTombstones({
  properties,
  meters,
  quarantine,
  serverTime,
}) {
  const quarantineById = indexById(quarantine);
  const expiredRecords = {
    meters: meters.filter((meter) =>
      isDueForPurge(meter, new Date(serverTime)),
    ),
    properties: findUnusedDeletedProperties(properties, meters),
  };
  return toVersions(stampPurge(expiredRecords))
    .filter(({ id }) => !quarantineById.has(id))
    .map((version) => ({ ...version, data: null }));
}
