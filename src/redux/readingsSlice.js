import { groupByMeterId } from "./groupByMeterId";
import { recordsChanged } from "./recordActions";

// `id` breaks a tie, so that every device orders merged readings identically.
function compareReadings(left, right) {
  if (left.takenAt !== right.takenAt)
    return left.takenAt < right.takenAt ? -1 : 1;
  return left.id < right.id ? -1 : 1;
}

function mergeSortedReadings(readings, insertions) {
  const merged = [];
  let index = 0;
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

/**
 * `{ [meterId]: Reading[] }`, each array sorted by `takenAt`. The array of an
 * unaffected meter keeps its identity, which storage and selectors rely on.
 * It is a plain reducer, because Immer would proxy and freeze every reading.
 */
export default function reduceReadings(state = {}, action) {
  if (!recordsChanged.match(action)) return state;

  const upserts = action.payload.upserts.readings ?? [];
  const removals = action.payload.removals.readings ?? [];
  if (upserts.length === 0 && removals.length === 0) return state;

  const upsertsByMeterId = groupByMeterId(upserts);
  const nextState = { ...state };
  for (const [meterId, changes] of groupByMeterId(removals.concat(upserts))) {
    const changedIds = new Set(changes.map((reading) => reading.id));
    const readings = mergeSortedReadings(
      (state[meterId] ?? []).filter((reading) => !changedIds.has(reading.id)),
      (upsertsByMeterId.get(meterId) ?? []).sort(compareReadings),
    );
    if (readings.length > 0) nextState[meterId] = readings;
    else delete nextState[meterId];
  }
  return nextState;
}
