import { runTask } from "../domain/tasks";
import { findLowerBound } from "../domain/usage/binarySearch";
import { groupByMeterId } from "./groupByMeterId";
import { recordsChanged } from "./recordActions";

// `id` breaks a tie, so that every device orders merged readings identically.
function compareReadings(left, right) {
  if (left.takenAt !== right.takenAt)
    return left.takenAt < right.takenAt ? -1 : 1;
  return left.id < right.id ? -1 : 1;
}

function mergeSortedReadings(readings, insertions) {
  if (insertions.length === 0) return readings;

  let index = findLowerBound(
    readings.length,
    (candidateIndex) =>
      compareReadings(readings[candidateIndex], insertions[0]) > 0,
  );
  const merged = readings.slice(0, index);
  for (const insertion of insertions) {
    while (
      index < readings.length &&
      compareReadings(readings[index], insertion) < 0
    ) {
      merged.push(readings[index]);
      index += 1;
    }
    merged.push(insertion);
  }
  return merged.concat(readings.slice(index));
}

function applyMeterChanges(readings = [], upserts = [], removals = []) {
  upserts.sort(compareReadings);
  if (readings.length === 0) return upserts;

  const changedIds = new Set(upserts.concat(removals).map(({ id }) => id));
  return mergeSortedReadings(
    readings.filter(({ id }) => !changedIds.has(id)),
    upserts,
  );
}

/** A task that returns the slice after the `upserts` and `removals` of `recordsChanged`. */
export function* applyReadingChanges(state, { upserts, removals }) {
  const upsertsByMeterId = groupByMeterId(upserts.readings ?? []);
  const removalsByMeterId = groupByMeterId(removals.readings ?? []);
  const meterIds = [
    ...new Set([...removalsByMeterId.keys(), ...upsertsByMeterId.keys()]),
  ];
  if (meterIds.length === 0) return state;

  const nextState = { ...state };
  for (const [index, meterId] of meterIds.entries()) {
    yield index / meterIds.length;
    const readings = applyMeterChanges(
      state[meterId],
      upsertsByMeterId.get(meterId),
      removalsByMeterId.get(meterId),
    );
    if (readings.length > 0) nextState[meterId] = readings;
    else delete nextState[meterId];
  }
  return nextState;
}

/**
 * `{ [meterId]: Reading[] }`, each array sorted by `takenAt`. The array of an
 * unaffected meter keeps its identity, which storage and selectors rely on.
 * It is a plain reducer, because Immer would proxy and freeze every reading.
 */
export default function reduceReadings(state = {}, action) {
  if (!recordsChanged.match(action)) return state;
  return runTask(applyReadingChanges(state, action.payload));
}
