// Sync resolves conflicts by `updatedAt`, so an edit must be later than the
// version that it replaces, even when this device's clock is behind. The step
// is 2 ms, so that an edit also wins against a purge, which is stamped + 1 ms.
const MINIMUM_STEP_MS = 2;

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
 * `updatedAt = max(now, previous updatedAt + 2 ms)`.
 */
export function stampRecords(recordsByType, state, now) {
  const nowIso = now.toISOString();
  // Comparing ISO strings avoids parsing a date for each record.
  const thresholdIso = new Date(now.getTime() - MINIMUM_STEP_MS).toISOString();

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
          ? new Date(Date.parse(previousIso) + MINIMUM_STEP_MS).toISOString()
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
