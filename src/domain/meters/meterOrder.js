/** Returns the `sortIndex` that puts a meter after all of `meters`. */
export function getNextSortIndex(meters) {
  return meters.reduce(
    (nextIndex, meter) => Math.max(nextIndex, meter.sortIndex + 1),
    0,
  );
}

/**
 * Moves one of the sorted `meters` from `fromIndex` to `toIndex`, and returns
 * the meters whose `sortIndex` changes. All are renumbered, because two
 * devices can have assigned the same `sortIndex`.
 */
export function reorderMeters(meters, fromIndex, toIndex) {
  const orderedMeters = meters.filter((_, index) => index !== fromIndex);
  orderedMeters.splice(toIndex, 0, meters[fromIndex]);
  return orderedMeters.flatMap((meter, sortIndex) =>
    meter.sortIndex === sortIndex ? [] : { ...meter, sortIndex },
  );
}
