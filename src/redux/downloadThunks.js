import { readEnvelope } from "../domain/sync/readEnvelope";
import { mapItems } from "../domain/tasks";
import { runTaskAsync } from "../utils/runTaskAsync";
import { selectQuarantine, selectSyncStatus } from "./syncSelectors";

/** Decrypts in time slices, because a whole page would block the UI. */
function addEntries(entries, envelopes, { keys, signal }) {
  const task = mapItems(envelopes, (envelope) =>
    entries.set(envelope.id, {
      envelope,
      version: readEnvelope(envelope, keys),
    }),
  );
  return runTaskAsync(task, { signal });
}

/**
 * Resolves to `{ entries, revision, serverTime }`. `entries` maps a record id to
 * `{ envelope, version }`, where `version` is null for an unreadable envelope.
 */
export function downloadChanges(run, sinceRevision) {
  return async (dispatch, getState, { backend }) => {
    const entries = new Map();
    let page = { nextRevision: sinceRevision, hasMore: true };
    while (page.hasMore) {
      page = await backend.syncPull({
        keyId: run.keys.keyId,
        sinceRevision: page.nextRevision,
      });
      await addEntries(entries, page.records, run);
      if (page.hasMore) {
        const ratio =
          (page.nextRevision - sinceRevision) /
          (page.latestRevision - sinceRevision);
        run.reportProgress({ direction: "download", ratio });
      }
    }
    return {
      entries,
      revision: page.nextRevision,
      serverTime: page.serverTime,
    };
  };
}

/** Adds the quarantined envelopes to a download, if an app update or a new record may have made them applicable. */
export function downloadWithQuarantine(run, sinceRevision) {
  return async (dispatch, getState) => {
    const download = await dispatch(downloadChanges(run, sinceRevision));
    const { entries } = download;
    if (
      entries.size > 0 ||
      !selectSyncStatus(getState()).hasSyncedSinceLaunch
    ) {
      const envelopes = selectQuarantine(getState()).filter(
        ({ id }) => !entries.has(id),
      );
      await addEntries(entries, envelopes, run);
    }
    return download;
  };
}
