import { isTombstone } from "./versions";

/**
 * Returns the ids of the remote versions whose property or meter is unknown,
 * because it is quarantined or the server withheld it. `knownIds` lists the
 * local records and the pending tombstones.
 */
export function findOrphanIds(remoteVersions, knownIds) {
  const parentIds = new Set(knownIds);
  const orphanIds = new Set();

  function classifyVersions(versions, parentField) {
    for (const { id, type, data } of versions) {
      if (!parentIds.has(data[parentField])) orphanIds.add(id);
      else if (type === "meters") parentIds.add(id);
    }
  }

  const versions = remoteVersions.filter((version) => !isTombstone(version));
  for (const { id, type } of versions) {
    if (type === "properties") parentIds.add(id);
  }
  classifyVersions(
    versions.filter(({ type }) => type === "meters"),
    "propertyId",
  );
  classifyVersions(
    versions.filter(({ data }) => data.meterId),
    "meterId",
  );
  return orphanIds;
}
