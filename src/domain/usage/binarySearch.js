/**
 * Returns the lowest index under `count` for which `predicate` is true, or
 * `count` if there is none. `predicate` must stay true for all later indexes.
 */
export function findLowerBound(count, predicate) {
  let lowIndex = 0;
  let highIndex = count;
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    if (predicate(middleIndex)) highIndex = middleIndex;
    else lowIndex = middleIndex + 1;
  }
  return lowIndex;
}
