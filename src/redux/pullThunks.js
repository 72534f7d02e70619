import { dropConflictingTombstones } from "../domain/sync/conflictingTombstones";
import { mergeVersions } from "../domain/sync/mergeVersions";
import { isTombstone } from "../domain/sync/versions";
import { commitActions } from "./commitThunks";
import { downloadChanges, downloadWithQuarantine } from "./downloadThunks";
import { recordsChanged } from "./recordActions";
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
      downloadWithQuarantine(run, selectRevision(getState())),
    );
    if (revertsLocalDeletion(download, selectPendingChanges(getState()))) {
      // Only the server still has the deleted records.
      download = await dispatch(downloadWithQuarantine(run, 0));
    }

    if (download.entries.size > 0) {
      const state = getState();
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
