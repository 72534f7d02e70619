import { isDueForPurge } from "../meters/bin";
import { addMilliseconds, indexById } from "./versions";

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

/**
 * Returns a tombstone for each meter whose time in the bin has ended at
 * `serverTime`. It skips a quarantined meter, whose unreadable version may be a restore.
 */
export function createPurgeTombstones({ meters, quarantine, serverTime }) {
  const quarantineById = indexById(quarantine);
  return meters
    .filter(
      (meter) =>
        isDueForPurge(meter, new Date(serverTime)) &&
        !quarantineById.has(meter.id),
    )
    .map((meter) => ({
      id: meter.id,
      type: "meters",
      updatedAt: getPurgeTimestamp(meter),
      data: null,
    }));
}
