import { addMilliseconds, EDIT_STEP_MS } from "../domain/sync/versions";

function createStoredRecordLookup(state, recordType, records) {
  if (recordType !== "readings") return (id) => state[recordType][id];

  const readingsById = new Map();
  for (const meterId of new Set(records.map((reading) => reading.meterId))) {
    for (const reading of state.readings[meterId] ?? [])
      readingsById.set(reading.id, reading);
  }
  return (id) => readingsById.get(id);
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
 * Returns a copy of `recordsByType` in which every record has `createdAt`, and
 * `updatedAt = max(now, previous updatedAt + EDIT_STEP_MS)`, so that an edit wins
 * a sync conflict with the version that it replaces even if the clock is behind.
 */
export function stampRecords(recordsByType, state, now) {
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
      records,
    );
    stamped[recordType] = records.map((record) =>
      stampRecord(record, getStoredRecord(record.id)),
    );
  }
  return stamped;
}
