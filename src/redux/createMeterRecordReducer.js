import { SORT_FIELDS_BY_RECORD_TYPE } from "../domain/recordTypes";
import { runTask } from "../domain/tasks";
import { findLowerBound } from "../domain/usage/binarySearch";
import { createRecordComparator } from "./createRecordComparator";
import { groupByMeterId } from "./groupByMeterId";
import { recordsChanged } from "./recordActions";

function mergeSortedRecords(records, insertions, compareRecords) {
  if (insertions.length === 0) return records;

  let index = findLowerBound(
    records.length,
    (candidateIndex) =>
      compareRecords(records[candidateIndex], insertions[0]) > 0,
  );
  const merged = records.slice(0, index);
  for (const insertion of insertions) {
    while (
      index < records.length &&
      compareRecords(records[index], insertion) < 0
    ) {
      merged.push(records[index]);
      index += 1;
    }
    merged.push(insertion);
  }
  return merged.concat(records.slice(index));
}

function applyMeterChanges(
  { records = [], upserts = [], removals = [] },
  compareRecords,
) {
  upserts.sort(compareRecords);
  // Neither a new meter nor a purged one has records to merge with.
  if (records.every((record, index) => record === removals[index]))
    return upserts;

  const changedIds = new Set(upserts.concat(removals).map(({ id }) => id));
  return mergeSortedRecords(
    records.filter(({ id }) => !changedIds.has(id)),
    upserts,
    compareRecords,
  );
}

/** A task that returns the slice of `recordType` after the `upserts` and `removals` of `recordsChanged`. */
export function* applyMeterRecordChanges(
  recordType,
  state,
  { upserts, removals },
) {
  const upsertsByMeterId = groupByMeterId(upserts[recordType]);
  const removalsByMeterId = groupByMeterId(removals[recordType]);
  const meterIds = [
    ...new Set([...removalsByMeterId.keys(), ...upsertsByMeterId.keys()]),
  ];
  if (meterIds.length === 0) return state;

  const compareRecords = createRecordComparator(
    SORT_FIELDS_BY_RECORD_TYPE[recordType],
  );
  const nextState = { ...state };
  for (const [index, meterId] of meterIds.entries()) {
    yield index / meterIds.length;
    const records = applyMeterChanges(
      {
        records: state[meterId],
        upserts: upsertsByMeterId.get(meterId),
        removals: removalsByMeterId.get(meterId),
      },
      compareRecords,
    );
    if (records.length > 0) nextState[meterId] = records;
    else delete nextState[meterId];
  }
  return nextState;
}

/**
 * Returns the reducer of a `{ [meterId]: record[] }` slice with sorted arrays. The
 * array of an unaffected meter keeps its identity, which storage and selectors rely
 * on. It is a plain reducer, because Immer would proxy and freeze every record.
 */
export function createMeterRecordReducer(recordType) {
  return function reduceMeterRecords(state = {}, action) {
    if (!recordsChanged.match(action)) return state;
    return runTask(applyMeterRecordChanges(recordType, state, action.payload));
  };
}
