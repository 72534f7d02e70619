import { isDuplicateTransition } from "../../readings/duplicateTransitions";
import { findStepError } from "../../readings/readingValidation";
import { isMonotonicStep, isTank } from "../../readings/registers";
import { forEachItem } from "../../tasks";
import { isImported, listNextStoredReadings } from "./events";

const MAX_PREDECESSORS = 3;

/** Returns `[previous, reading]` for each stored reading with a transition. */
function listStoredEventSteps(readings, transitionKey) {
  const stored = readings.filter((reading) => !isImported(reading));
  return stored.flatMap((reading, index) =>
    index > 0 && reading[transitionKey] ? [[stored[index - 1], reading]] : [],
  );
}

/** A zero after a higher counter value stands for a missing one, however many rows agree on it. */
function omitPlaceholderZeros(run, valueKey) {
  const isNonZero = (reading) => reading[valueKey] !== "0";
  const firstIndex = run.findIndex(isNonZero);
  return firstIndex === -1
    ? run
    : run.filter((reading, index) => index < firstIndex || isNonZero(reading));
}

/**
 * Returns the longest subsequence in which `canFollow` holds for each pair, in
 * O(n log n). It is built from the end, so that a tie keeps the earlier items,
 * except at the end: of two last items, an outlier would block all later readings.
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
  if (chain.length > 1) {
    const previous = chain.at(-2);
    chain[chain.length - 1] = items.findLast((item) =>
      canFollow(previous, item),
    );
  }
  return chain;
}

/**
 * A task that returns the sorted `readings` without the fewest imported ones that
 * contradict the others on `register`, so that one mistyped value rejects one
 * row and not all rows after it. Stored readings always remain.
 */
export function* keepConsistentReadings(meter, readings, register) {
  const { valueKey, transitionKey } = register;
  const nextStoredReadings = listNextStoredReadings(readings);
  const storedEventSteps = listStoredEventSteps(readings, transitionKey);
  const keptReadings = [];
  // An anchor is a stored reading or one with a transition; `run` lies between two.
  let anchor = null;
  let run = [];
  // A transition that repeats the one before it counts once, so it is checked with that one.
  let lastEventReading = null;

  function canFollow(previous, reading) {
    if (!previous || !reading) return true;
    if (!reading[transitionKey])
      return isMonotonicStep(meter, previous[valueKey], reading[valueKey]);
    const steps = [lastEventReading ?? previous, previous, reading];
    return !findStepError(meter, steps, 2, register);
  }

  function closeRun(nextAnchor) {
    const plausibleRun = isTank(meter)
      ? run
      : omitPlaceholderZeros(run, valueKey);
    const followers = plausibleRun.filter((reading) =>
      canFollow(anchor, reading),
    );
    const last = followers.findLast((reading) =>
      canFollow(reading, nextAnchor),
    );
    const candidates = followers.filter(
      (reading) =>
        canFollow(reading, nextAnchor) ||
        (reading.takenAt < last?.takenAt && canFollow(reading, last)),
    );
    for (const reading of findLongestChain(candidates, canFollow))
      keptReadings.push(reading);
    if (nextAnchor) keptReadings.push(nextAnchor);
    if (nextAnchor?.[transitionKey]) lastEventReading = nextAnchor;
    anchor = nextAnchor;
    run = [];
  }

  /** An event that a later stored reading may record too must not count twice. */
  function repeatsStoredEvent(reading, nextStored) {
    if (nextStored?.[transitionKey]) return true;
    const step = storedEventSteps.find(
      ([, { takenAt }]) => takenAt > reading.takenAt,
    );
    return (
      step !== undefined &&
      isDuplicateTransition(meter, [reading, ...step], 2, register)
    );
  }

  function fitsAsAnchor(reading, nextStored) {
    const hasPredecessor =
      canFollow(anchor, reading) ||
      run
        .slice(-MAX_PREDECESSORS)
        .some(
          (previous) =>
            canFollow(anchor, previous) && canFollow(previous, reading),
        );
    return (
      hasPredecessor &&
      !repeatsStoredEvent(reading, nextStored) &&
      canFollow(reading, nextStored)
    );
  }

  yield* forEachItem(readings, (reading, index) => {
    if (!isImported(reading)) closeRun(reading);
    else if (!reading[transitionKey]) run.push(reading);
    else if (fitsAsAnchor(reading, nextStoredReadings[index]))
      closeRun(reading);
  });
  closeRun(null);
  return keptReadings;
}
