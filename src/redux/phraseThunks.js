import { deriveKeys } from "../domain/sync/keys";
import { enqueueChanges } from "../domain/sync/pendingChanges";
import { SyncError } from "../domain/sync/SyncError";
import { runTaskAsync, TaskCancelledError } from "../utils/runTaskAsync";
import { commitInBatches } from "./batchedCommitThunks";
import { commitActions } from "./commitThunks";
import { pullReplacement } from "./pullThunks";
import { selectAllRecords } from "./recordSelectors";
import { runExclusively } from "./syncRun";
import { selectAccountId, selectAccountLink } from "./syncSelectors";
import { accountLinked, setupStepChanged } from "./syncSlice";

/** Starts the account's history on this device and queues every local record. */
function linkAccount({ uid, keyId }, signal) {
  return async (dispatch, getState) => {
    let isCommitted = false;
    while (!isCommitted) {
      const baseState = getState();
      const pending = await runTaskAsync(
        enqueueChanges([], { upserts: selectAllRecords(baseState) }),
        { signal },
      );
      const extraActions = [accountLinked({ link: { uid, keyId }, pending })];
      isCommitted = await dispatch(
        commitInBatches({ baseState, extraActions }, { signal }),
      );
    }
  };
}

/** Changes nothing if the user signs out or deletes the account before the link is committed. */
function linkWhileSignedIn(keys) {
  return async (dispatch, getState) => {
    const signal = {
      get aborted() {
        return selectAccountId(getState()) !== keys.uid;
      },
    };
    try {
      await dispatch(linkAccount(keys, signal));
    } catch (error) {
      if (!(error instanceof TaskCancelledError)) throw error;
    }
  };
}

/** Local records are uploaded unasked only to their own account, or to the device's first, empty one. */
function needsDataChoice(state, { uid, isNewKey }) {
  const link = selectAccountLink(state);
  const hasRecords = Object.values(selectAllRecords(state)).some(
    (records) => records.length > 0,
  );
  return hasRecords && (link ? link.uid !== uid : !isNewKey);
}

/** Stores a phrase whose key the server has registered, and continues the setup. */
export function adoptPhrase(phrase, keys, { isNewKey }) {
  return async (dispatch, getState, { keyStore }) => {
    const { uid, keyId } = keys;
    if (selectAccountId(getState()) !== uid) return;
    await keyStore.setPhrase(uid, phrase);

    if (selectAccountLink(getState())?.keyId === keyId) {
      await dispatch(commitActions([setupStepChanged(null)]));
    } else if (needsDataChoice(getState(), { uid, isNewKey })) {
      await dispatch(commitActions([setupStepChanged("chooseData")]));
    } else {
      await dispatch(linkWhileSignedIn(keys));
    }
  };
}

/** Registers the account's first phrase. Rejects with "keyMismatch" if another device was first. */
export function registerPhrase(phrase) {
  return async (dispatch, getState, { backend }) => {
    const keys = deriveKeys(phrase, selectAccountId(getState()));
    try {
      await backend.syncPush({
        keyId: keys.keyId,
        baseRevision: 0,
        records: [],
      });
    } catch (error) {
      if (error.code === "keyMismatch")
        dispatch(setupStepChanged("enterPhrase"));
      // "pullRequired" means that an earlier attempt has registered this key.
      if (error.code !== "pullRequired") throw error;
    }
    await dispatch(adoptPhrase(phrase, keys, { isNewKey: true }));
  };
}

/** Rejects with "wrongPhrase", before any write, if `phrase` is not the account's. */
export function unlockWithPhrase(phrase) {
  return async (dispatch, getState, { backend }) => {
    const keys = deriveKeys(phrase, selectAccountId(getState()));
    if (keys.keyId !== (await backend.getAccountKeyId()))
      throw new SyncError("wrongPhrase");
    await dispatch(adoptPhrase(phrase, keys, { isNewKey: false }));
  };
}

export function mergeLocalData() {
  return runExclusively(({ keys, signal }) => linkAccount(keys, signal));
}

export function replaceLocalData() {
  return runExclusively(pullReplacement);
}

/** Resolves to the stored phrase. If it is missing, resolves to null and asks the user to enter it. */
export function readPhrase() {
  return async (dispatch, getState, { keyStore }) => {
    const phrase = await keyStore.getPhrase(selectAccountId(getState()));
    if (!phrase) dispatch(setupStepChanged("enterPhrase"));
    return phrase;
  };
}
