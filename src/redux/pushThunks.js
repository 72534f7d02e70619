import { encryptVersion } from "../domain/sync/encryption";
import { getPendingVersions } from "../domain/sync/pendingChanges";
import { createPurgeTombstones } from "../domain/sync/purge";
import { mapItems } from "../domain/tasks";
import { runTaskAsync, throwIfAborted } from "../utils/runTaskAsync";
import { commitActions } from "./commitThunks";
import { selectAllRecords } from "./recordSelectors";
import { selectPendingChanges, selectQuarantine } from "./syncSelectors";
import { pushAcknowledged } from "./syncSlice";

// functions/sync/schemas.js enforces both limits.
const MAX_PUSH_RECORD_COUNT = 200;
const MAX_CIPHERTEXT_LENGTH = 8192;

/** Resolves to `{ revision, sent }`. It omits an oversized version, which would block the others. */
function pushBatch({ keys, signal }, baseRevision, versions) {
  return async (dispatch, getState, { backend, random }) => {
    const encryptionTask = mapItems(versions, (version) =>
      encryptVersion(version, keys, random.getRandomBytes),
    );
    const envelopes = await runTaskAsync(encryptionTask, { signal });
    const records = envelopes.filter(
      ({ ciphertext }) => ciphertext.length <= MAX_CIPHERTEXT_LENGTH,
    );
    const { revision } = await backend.syncPush({
      keyId: keys.keyId,
      baseRevision,
      records,
    });
    return {
      revision,
      sent: records.map(({ id, updatedAt }) => ({ id, updatedAt })),
    };
  };
}

/** Pushes the queue in batches. Resolves to `{ revision, oversizedCount }`. */
export function pushPendingChanges(run, baseRevision) {
  return async (dispatch, getState) => {
    const pending = selectPendingChanges(getState());
    if (pending.length === 0)
      return { revision: baseRevision, oversizedCount: 0 };

    const versions = await runTaskAsync(
      getPendingVersions(pending, selectAllRecords(getState())),
      { signal: run.signal },
    );
    const sentById = new Map();
    let revision = baseRevision;
    try {
      for (
        let start = 0;
        start < versions.length;
        start += MAX_PUSH_RECORD_COUNT
      ) {
        run.reportProgress({
          direction: "upload",
          ratio: start / versions.length,
        });
        const batch = versions.slice(start, start + MAX_PUSH_RECORD_COUNT);
        const result = await dispatch(pushBatch(run, revision, batch));
        revision = result.revision;
        for (const change of result.sent) sentById.set(change.id, change);
        throwIfAborted(run.signal);
      }
    } finally {
      // One commit, because each commit rewrites the queue. If the app is killed
      // before it, the next pull returns the sent records and dequeues them.
      if (sentById.size > 0) {
        await dispatch(
          commitActions([
            pushAcknowledged({ keyId: run.keys.keyId, revision, sentById }),
          ]),
        );
      }
    }
    return { revision, oversizedCount: versions.length - sentById.size };
  };
}

/**
 * Pushes a tombstone for each meter whose time in the bin has ended, and
 * resolves to their count. Nothing changes locally: the next pull applies the
 * accepted tombstones and deletes the meters' records.
 */
export function pushPurgeTombstones(run, baseRevision, serverTime) {
  return async (dispatch, getState) => {
    const { properties, meters } = getState();
    const tombstones = createPurgeTombstones({
      properties: Object.values(properties),
      meters: Object.values(meters),
      quarantine: selectQuarantine(getState()),
      serverTime,
    }).slice(0, MAX_PUSH_RECORD_COUNT);
    if (tombstones.length > 0) {
      await dispatch(pushBatch(run, baseRevision, tombstones));
      throwIfAborted(run.signal);
    }
    return tombstones.length;
  };
}
