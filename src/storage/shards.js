import { weakMapMemoize } from "@reduxjs/toolkit";

/*
 * A shard is the part of the state that is written as one JSON value. Its name is
 * `slices/<slice name>`, `readings/<meterId>` or `sync/pending`. An array with more
 * than PAGE_LENGTH items becomes one shard per page, named `<name>/<page index>`.
 */

const PAGE_LENGTH = 4000;

// Both are memoised, because the engine recognises a written shard by its identity.
const omitPending = weakMapMemoize(({ pending, ...sync }) => sync);
const splitIntoPages = weakMapMemoize((items) =>
  Array.from({ length: Math.ceil(items.length / PAGE_LENGTH) }, (_, index) =>
    items.slice(index * PAGE_LENGTH, (index + 1) * PAGE_LENGTH),
  ),
);

/** Returns the `{ name, value }` shards of the persisted slices. */
export function splitState({ readings, sync, ...slices }) {
  const shards = Object.entries({ ...slices, sync: omitPending(sync) }).map(
    ([sliceName, value]) => ({ name: `slices/${sliceName}`, value }),
  );

  function addArray(name, items) {
    if (items.length <= PAGE_LENGTH) {
      shards.push({ name, value: items });
      return;
    }
    for (const [index, page] of splitIntoPages(items).entries())
      shards.push({ name: `${name}/${index}`, value: page });
  }

  for (const meterId of Object.keys(readings))
    addArray(`readings/${meterId}`, readings[meterId]);
  addArray("sync/pending", sync.pending);
  return shards;
}

/** The inverse of `splitState`. The pages of an array must be in order. */
export function joinShards(shards) {
  const groups = { slices: {}, readings: {}, sync: {} };
  for (const { name, value } of shards) {
    const [groupName, field, pageIndex] = name.split("/");
    const group = groups[groupName];
    if (pageIndex === undefined) {
      group[field] = value;
    } else {
      group[field] ??= [];
      group[field].push(...value);
    }
  }

  const { slices, readings, sync } = groups;
  return { ...slices, readings, sync: { ...slices.sync, ...sync } };
}

/** A changed array has new pages, so an array is compared by the identity of its items. */
export function isSameShardValue(left, right) {
  return (
    left === right ||
    (Array.isArray(left) &&
      left.length === right.length &&
      left.every((item, index) => item === right[index]))
  );
}
