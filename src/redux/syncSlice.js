import { createAction } from "@reduxjs/toolkit";

import {
  dequeueChanges,
  discardChanges,
  enqueueChanges,
} from "../domain/sync/pendingChanges";
import { getLatestTimestamp, toVersions } from "../domain/sync/versions";
import { runTask, scaleProgress } from "../domain/tasks";
import { recordsChanged } from "./recordActions";

const INITIAL_STATE = {
  /** `{ uid, email, provider }` while signed in. */
  account: null,
  /** What the user must do before sync runs: "createPhrase", "enterPhrase", "chooseData" or null. */
  setupStep: null,
  /**
   * The `{ uid, keyId }` that `revision` and `pending` refer to. It outlives a
   * sign-out, so that the same account resumes and another one is recognised.
   */
  link: null,
  revision: 0,
  pending: [],
  /** The envelopes that could not be applied. */
  quarantine: [],
  /** The meters that a merge kept despite a deletion, until the user dismisses the notice. */
  keptMeterIds: [],
  /** A re-created record is stamped after this, so that it wins against its tombstone. */
  latestTombstoneAt: "",
  /** In server time. */
  lastSyncAt: null,
};

export const signedIn = createAction("sync/signedIn");
export const signedOut = createAction("sync/signedOut");
export const setupStepChanged = createAction("sync/setupStepChanged");
export const accountLinked = createAction("sync/accountLinked");
export const accountUnlinked = createAction("sync/accountUnlinked");
export const pullApplied = createAction("sync/pullApplied");
export const pushAcknowledged = createAction("sync/pushAcknowledged");
export const syncCompleted = createAction("sync/completed");
export const keptMetersDismissed = createAction("sync/keptMetersDismissed");

function getLatestTombstoneAt(state, tombstones) {
  return getLatestTimestamp([
    state.latestTombstoneAt,
    ...tombstones.map(({ updatedAt }) => updatedAt),
  ]);
}

function isLinkedAccountSignedIn({ account, link }) {
  return link !== null && account?.uid === link.uid;
}

/** A task that returns the slice after the payload of `recordsChanged`. */
export function* enqueueRecordChanges(state, { upserts, removals, origin }) {
  if (origin !== "local" || state.link === null) return state;
  const removedVersions = toVersions(removals);
  if (isLinkedAccountSignedIn(state)) {
    return {
      ...state,
      pending: yield* enqueueChanges(state.pending, { upserts, removals }),
      latestTombstoneAt: getLatestTombstoneAt(state, removedVersions),
    };
  }

  // Emptying a signed-out device must not empty the account. A pull from
  // revision 0 returns the removed records after the next sign-in.
  const remainingChanges = yield* scaleProgress(
    discardChanges(state.pending, removals),
    0,
    0.5,
  );
  return {
    ...state,
    pending: yield* scaleProgress(
      enqueueChanges(remainingChanges, { upserts }),
      0.5,
      1,
    ),
    revision: removedVersions.length > 0 ? 0 : state.revision,
  };
}

function reducePullApplied(
  state,
  { revision, pending, quarantine, keptMeterIds, tombstones },
) {
  return {
    ...state,
    revision,
    pending,
    quarantine,
    keptMeterIds: [...new Set([...state.keptMeterIds, ...keptMeterIds])],
    latestTombstoneAt: getLatestTombstoneAt(state, tombstones),
  };
}

function reducePushAcknowledged(state, { keyId, revision, sentById }) {
  if (!isLinkedAccountSignedIn(state) || keyId !== state.link.keyId)
    return state;
  return {
    ...state,
    revision: Math.max(state.revision, revision),
    pending: dequeueChanges(state.pending, sentById),
    quarantine: state.quarantine.filter(({ id }) => !sentById.has(id)),
  };
}

/** A plain reducer, because Immer would proxy and freeze every entry of the queue. */
export default function reduceSync(state = INITIAL_STATE, { type, payload }) {
  switch (type) {
    case recordsChanged.type:
      return runTask(enqueueRecordChanges(state, payload));
    case signedIn.type:
      return {
        ...state,
        account: payload.account,
        setupStep: payload.setupStep,
      };
    case signedOut.type:
      return { ...state, account: null, setupStep: null, keptMeterIds: [] };
    case setupStepChanged.type:
      return { ...state, setupStep: payload };
    case accountLinked.type:
      return {
        ...INITIAL_STATE,
        account: state.account,
        latestTombstoneAt: state.latestTombstoneAt,
        link: payload.link,
        pending: payload.pending,
      };
    case accountUnlinked.type:
      return INITIAL_STATE;
    case pullApplied.type:
      return reducePullApplied(state, payload);
    case pushAcknowledged.type:
      return reducePushAcknowledged(state, payload);
    case syncCompleted.type:
      return { ...state, lastSyncAt: payload };
    case keptMetersDismissed.type:
      return { ...state, keptMeterIds: [] };
    default:
      return state;
  }
}
