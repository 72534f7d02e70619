import { findStepError } from "../../readings/readingValidation";
import { isMonotonicStep } from "../../readings/registers";
import { isImported, listNextStoredReadings } from "./events";

/**
 * Returns the longest subsequence in which `canFollow` holds for each pair, in
 * O(n log n). It is built from the end, so that a tie keeps the earlier items.
 */
function findLongestChain(items, canFollow) {
  // `heads[n]` starts the best chain of n + 1 items found so far.
  const heads = [];
  for (let index = items.length - 1; index >= 0; index -= 1) {
    const item = items[index];
    let high = heads.length;
    let low = high > 0 && canFollow(item, heads[high - 1].item) ? high : 0;
    while (low < high) {
      const middle = Math.floor((low + high) / 2);
      if (canFollow(item, heads[middle].item)) low = middle + 1;
      else high = middle;
    }
    heads[low] = { item, next: low > 0 ? heads[low - 1] : null };
  }

  const chain = [];
  for (let node = heads.at(-1); node; node = node.next) chain.push(node.item);
  return chain;
}

/**
 * Returns the sorted `readings` without the fewest imported ones that
 * contradict the others on `register`, so that one mistyped value rejects one
 * row and not all rows after it. Stored readings always remain.
 */
export function keepConsistentReadings(meter, readings, register) {
  const { valueKey, transitionKey } = register;
  const nextStoredReadings = listNextStoredReadings(readings);
  const keptReadings = [];
  // An anchor is a stored reading or one with a transition; `run` lies between two.
  let anchor = null;
  let run = [];

  function canFollow(previous, reading) {
    if (!previous || !reading) return true;
    return reading[transitionKey]
      ? !findStepError(meter, [previous, reading], 1, register)
      : isMonotonicStep(meter, previous[valueKey], reading[valueKey]);
  }

  function closeRun(nextAnchor) {
    const candidates = run.filter(
      (reading) => canFollow(anchor, reading) && canFollow(reading, nextAnchor),
    );
    for (const reading of findLongestChain(candidates, canFollow))
      keptReadings.push(reading);
    if (nextAnchor) keptReadings.push(nextAnchor);
    anchor = nextAnchor;
    run = [];
  }

  function fitsAsAnchor(reading, nextStored) {
    // A transition on the next stored reading may be the same event, which must not count twice.
    return (
      canFollow(anchor, reading) &&
      !nextStored?.[transitionKey] &&
      canFollow(reading, nextStored)
    );
  }

  readings.forEach((reading, index) => {
    if (!isImported(reading)) closeRun(reading);
    else if (!reading[transitionKey]) run.push(reading);
    else if (fitsAsAnchor(reading, nextStoredReadings[index]))
      closeRun(reading);
  });
  closeRun(null);
  return keptReadings;
}
