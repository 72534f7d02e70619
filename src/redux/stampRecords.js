import { isStoredPerMeter } from "../domain/recordTypes";
import {
  addMilliseconds,
  EDIT_STEP_MS,
  indexById,
} from "../domain/sync/versions";
import { forEachItem, runTask, scaleProgress } from "../domain/tasks";

// Indexing a meter's records costs as much as about this many scans of them.
const MAX_SCAN_COUNT = 4;

function createStoredRecordLookup(state, recordType, lookupCount) {
  const slice = state[recordType];
  if (!isStoredPerMeter(recordType)) return ({ id }) => slice[id];
  if (lookupCount <= MAX_SCAN_COUNT) {
    return ({ id, meterId }) =>
      slice[meterId]?.findLast((record) => record.id === id);
  }

  const indexesByMeterId = new Map();
  return ({ id, meterId }) => {
    if (!indexesByMeterId.has(meterId))
      indexesByMeterId.set(meterId, indexById(slice[meterId] ?? []));
    return indexesByMeterId.get(meterId).get(id);
  };
}

/** Returns undefined for a new record. */
function getPreviousUpdatedAt(record, storedRecord, latestTombstoneAt) {
  if (storedRecord) return storedRecord.updatedAt;
  // An undo or a restore re-creates a record, which must win against its tombstone.
  return record.updatedAt < latestTombstoneAt
    ? latestTombstoneAt
    : record.updatedAt;
}

/**
 * A task that returns a copy of `recordsByType` in which every record has `createdAt`,
 * and `updatedAt = max(now, previous updatedAt + EDIT_STEP_MS)`, so that an edit wins
 * a sync conflict with the version that it replaces even if the clock is behind.
 */
function* stampRecords(recordsByType, state, now) {
  const nowIso = now.toISOString();
  // Comparing ISO strings avoids parsing a date for each record.
  const thresholdIso = addMilliseconds(nowIso, -EDIT_STEP_MS);

  function stampRecord(record, storedRecord) {
    const previousIso = getPreviousUpdatedAt(
      record,
      storedRecord,
      state.sync.latestTombstoneAt,
    );
    return {
      ...record,
      createdAt: record.createdAt ?? storedRecord?.createdAt ?? nowIso,
      updatedAt:
        previousIso > thresholdIso
          ? addMilliseconds(previousIso, EDIT_STEP_MS)
          : nowIso,
    };
  }

  const stamped = {};
  for (const [recordType, records = []] of Object.entries(recordsByType)) {
    const getStoredRecord = createStoredRecordLookup(
      state,
      recordType,
      records.length,
    );
    stamped[recordType] = [];
    const task = forEachItem(records, (record) =>
      stamped[recordType].push(stampRecord(record, getStoredRecord(record))),
    );
    // Only readings are numerous enough to need batches.
    if (recordType === "readings") yield* task;
    else runTask(task);
  }
  return stamped;
}

/** A task that returns the stamped `{ upserts, removals }`. */
export function* stampChanges({ upserts = {}, removals = {} }, state, now) {
  return {
    upserts: yield* scaleProgress(stampRecords(upserts, state, now), 0, 0.8),
    removals: yield* scaleProgress(stampRecords(removals, state, now), 0.8, 1),
  };
}
