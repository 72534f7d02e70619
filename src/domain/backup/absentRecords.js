import { isStoredPerMeter, RECORD_TYPES } from "../recordTypes";
import { forEachItem, indexItemsById, mapTasks, scaleProgress } from "../tasks";

/** A task that returns the `storedRecords` that a restore of `restoredRecords` must remove. */
export function* findAbsentRecords(storedRecords, restoredRecords) {
  function* compareRecords(recordType) {
    const restoredById = yield* scaleProgress(
      indexItemsById(restoredRecords[recordType]),
      0,
      0.5,
    );

    const absentRecords = [];
    const filterTask = forEachItem(storedRecords[recordType], (record) => {
      const restored = restoredById.get(record.id);
      // A record that changes its meter must be removed from the previous meter's array.
      const hasMoved =
        isStoredPerMeter(recordType) && restored?.meterId !== record.meterId;
      if (!restored || hasMoved) absentRecords.push(record);
    });
    yield* scaleProgress(filterTask, 0.5, 1);
    return [recordType, absentRecords];
  }

  return Object.fromEntries(yield* mapTasks(RECORD_TYPES, compareRecords));
}
