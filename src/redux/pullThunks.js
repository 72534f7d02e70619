import { dropConflictingTombstones } from "../domain/sync/conflictingTombstones";
import { mergeVersions } from "../domain/sync/mergeVersions";
import { isTombstone } from "../domain/sync/versions";
import { runTaskAsync } from "../utils/runTaskAsync";
import { commitInBatches } from "./batchedCommitThunks";
import { downloadChanges, downloadWithQuarantine } from "./downloadThunks";
import { selectAllRecords } from "./recordSelectors";
import { selectSettings, settingsChanged } from "./settingsSlice";
import { selectPendingChanges, selectRevision } from "./syncSelectors";
import { accountLinked, pullApplied } from "./syncSlice";

function getVersions({ entries }) {
  return [...entries.values()].map(({ version }) => version).filter(Boolean);
}

function revertsLocalDeletion(download, pending) {
  return (
    dropConflictingTombstones(pending, getVersions(download)).length <
    pending.length
  );
}

/** A task that returns the changes which merge `download` into `records` and `pending`. */
function* planMerge(baseState, download, { records, pending }) {
  const remoteVersions = getVersions(download);
  const { upserts, removals, ...merge } = yield* mergeVersions({
    records,
    pending,
    remoteVersions,
    serverTime: download.serverTime,
  });
  const extraActions = [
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
  if (upserts.meters && !selectSettings(baseState).isOnboarded) {
    extraActions.push(settingsChanged({ isOnboarded: true }));
  }
  return { upserts, removals, extraActions };
}

function* planReplacement(baseState, download, { uid, keyId }) {
  const { upserts, extraActions } = yield* planMerge(baseState, download, {
    records: {},
    pending: [],
  });
  return {
    upserts,
    removals: selectAllRecords(baseState),
    extraActions: [
      accountLinked({ link: { uid, keyId }, pending: [] }),
      ...extraActions,
    ],
  };
}

/** Commits the result of the task `planChanges(baseState)`. Resolves to false if a local edit intervened. */
function commitDownload({ signal }, planChanges) {
  return async (dispatch, getState) => {
    const baseState = getState();
    const changes = await runTaskAsync(planChanges(baseState), { signal });
    return dispatch(
      commitInBatches(
        { ...changes, baseState, origin: "remote", needsStamps: false },
        { signal },
      ),
    );
  };
}

/**
 * Pulls to the end and applies the result as one commit, so the state never
 * holds half of a deletion. Resolves to `{ revision, serverTime }`.
 */
export function pullChanges(run) {
  return async (dispatch, getState) => {
    let download = await dispatch(
      downloadWithQuarantine(run, selectRevision(getState())),
    );
    const planChanges = (baseState) =>
      planMerge(baseState, download, {
        records: selectAllRecords(baseState),
        pending: selectPendingChanges(baseState),
      });

    let isApplied = download.entries.size === 0;
    while (!isApplied) {
      if (revertsLocalDeletion(download, selectPendingChanges(getState()))) {
        // Only the server still has the deleted records.
        download = await dispatch(downloadWithQuarantine(run, 0));
      }
      isApplied = await dispatch(commitDownload(run, planChanges));
    }
    return { revision: download.revision, serverTime: download.serverTime };
  };
}

/** Links the device to the account and replaces its records, once the whole download has succeeded. */
export function pullReplacement(run) {
  return async (dispatch) => {
    const download = await dispatch(downloadChanges(run, 0));
    const planChanges = (baseState) =>
      planReplacement(baseState, download, run.keys);

    let isApplied = false;
    while (!isApplied)
      isApplied = await dispatch(commitDownload(run, planChanges));
  };
}
