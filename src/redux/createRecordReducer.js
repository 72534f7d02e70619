import { recordsChanged } from "./recordActions";

/**
 * Returns the reducer of a `{ [id]: record }` slice. It is a plain reducer,
 * because Immer would proxy and freeze every record of a large import.
 */
export function createRecordReducer(recordType) {
  return function reduceRecords(state = {}, action) {
    if (!recordsChanged.match(action)) return state;

    const upserts = action.payload.upserts[recordType] ?? [];
    const removals = action.payload.removals[recordType] ?? [];
    if (upserts.length === 0 && removals.length === 0) return state;

    const nextState = { ...state };
    for (const record of removals) delete nextState[record.id];
    for (const record of upserts) nextState[record.id] = record;
    return nextState;
  };
}
