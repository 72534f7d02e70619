import { dropConflictingTombstones } from "../domain/sync/conflictingTombstones";
import { mergeVersions } from "../domain/sync/mergeVersions";
import { readEnvelope } from "../domain/sync/readEnvelope";
import { isTombstone } from "../domain/sync/versions";
import { commitActions } from "./commitThunks";
import { recordsChanged } from "./recordActions";
import { selectAllRecords } from "./recordSelectors";
import { selectSettings, settingsChanged } from "./settingsSlice";
import {
  selectPendingChanges,
  selectQuarantine,
  selectRevision,
  selectSyncStatus,
} from "./syncSelectors";
import { accountLinked, pullApplied } from "./syncSlice";

/**
 * Resolves to `{ entries, revision, serverTime }`. `entries` maps a record id to
 * `{ envelope, version }`, where `version` is null for an unreadable envelope.
 */
function downloadChanges(run, sinceRevision) {
  return async (dispatch, getState, { backend }) => {
    const entries = new Map();
    let page = { nextRevision: sinceRevision, hasMore: true };
    while (page.hasMore) {
      page = await backend.syncPull({
        keyId: run.keys.keyId,
        sinceRevision: page.nextRevision,
      });
      run.throwIfCancelled();
      addEntries(entries, page.records, run.keys);
      if (page.hasMore) {
        const ratio =
          (page.nextRevision - sinceRevision) /
          (page.latestRevision - sinceRevision);
        run.reportProgress({
          direction: "download",
          ratio,
        });
      }
    }
    return {
      entries,
      revision: page.nextRevision,
      serverTime: page.serverTime,
    };
  };
}

function addEntries(entries, envelopes, keys) {
  for (const envelope of envelopes) {
    entries.set(envelope.id, {
      envelope,
      version: readEnvelope(envelope, keys),
    });
  }
}

function getVersions({ entries }) {
  return [...entries.values()].map(({ version }) => version).filter(Boolean);
}

/** Returns the actions that merge `download` into `records` and `pending`. */
function createMergeActions(state, download, { records, pending }) {
  const remoteVersions = getVersions(download);
  const { upserts, removals, ...merge } = mergeVersions({
    records,
    pending,
    remoteVersions,
    serverTime: download.serverTime,
  });
  const actions = [
    recordsChanged({ upserts, removals, origin: "remote" }),
    pullApplied({
      revision: download.revision,
      pending: merge.pending,
      keptMeterIds: merge.keptMeterIds,
      tombstones: remoteVersions.filter(isTombstone),
      quarantine: [...download.entries.values()]
        .filter(({ version }) => !version || merge.orphanIds.has(version.id))
        .map(({ envelope }) => envelope),
    }),
  ];
  if (upserts.meters && !selectSettings(state).isOnboarded) {
    actions.push(settingsChanged({ isOnboarded: true }));
  }
  return actions;
}

/**
 * Pulls to the end and applies the result as one commit, so the state never
 * holds half of a deletion. Resolves to `{ revision, serverTime }`.
 */
export function pullChanges(run) {
  return async (dispatch, getState) => {
    let download = await dispatch(
      downloadChanges(run, selectRevision(getState())),
    );

    const queue = selectPendingChanges(getState());
    if (
      dropConflictingTombstones(queue, getVersions(download)).length <
      queue.length
    ) {
      // The merge will undo a local deletion, and only the server still has those records.
      download = await dispatch(downloadChanges(run, 0));
    }

    const state = getState();
    const { entries } = download;
    // Only an app update or a new record can make a quarantined envelope applicable.
    if (entries.size > 0 || !selectSyncStatus(state).hasSyncedSinceLaunch) {
      addEntries(
        entries,
        selectQuarantine(state).filter(({ id }) => !entries.has(id)),
        run.keys,
      );
    }
    if (entries.size > 0) {
      const local = {
        records: selectAllRecords(state),
        pending: selectPendingChanges(state),
      };
      await dispatch(commitActions(createMergeActions(state, download, local)));
    }
    return { revision: download.revision, serverTime: download.serverTime };
  };
}

/** Links the device to the account and replaces its records, once the whole download has succeeded. */
export function pullReplacement(run) {
  return async (dispatch, getState) => {
    const download = await dispatch(downloadChanges(run, 0));
    const { uid, keyId } = run.keys;
    await dispatch(
      commitActions([
        recordsChanged({
          removals: selectAllRecords(getState()),
          origin: "remote",
        }),
        accountLinked({ link: { uid, keyId }, pending: [] }),
        ...createMergeActions(getState(), download, {
          records: {},
          pending: [],
        }),
      ]),
    );
  };
}
