import { nanoid } from "@reduxjs/toolkit";

import { deriveKeys } from "../domain/sync/keys";
import { commitActions } from "./commitThunks";
import { adoptPhrase } from "./phraseThunks";
import {
  selectAccount,
  selectAccountId,
  selectIsSigningIn,
  selectSyncStatus,
} from "./syncSelectors";
import { accountUnlinked, signedIn, signedOut } from "./syncSlice";
import { signInEnded, signInStarted } from "./syncStatusSlice";

function completeSignIn(account, accountKeyId) {
  return async (dispatch, getState, { keyStore }) => {
    const previousUid = selectAccountId(getState());
    if (previousUid && previousUid !== account.uid) {
      await keyStore.deletePhrase(previousUid);
      dispatch(signedOut());
    }
    const setupStep = accountKeyId === null ? "createPhrase" : "enterPhrase";
    await dispatch(commitActions([signedIn({ account, setupStep })]));

    // The phrase is still stored when only the session had expired.
    const phrase = await keyStore.getPhrase(account.uid);
    if (!phrase) return;
    const keys = deriveKeys(phrase, account.uid);
    if (keys.keyId === accountKeyId)
      await dispatch(adoptPhrase(phrase, keys, { isNewKey: false }));
  };
}

/**
 * Signs in with "apple" or "google". Dispatching `signInEnded()` cancels it: a
 * late answer is then ignored, and its session is closed.
 */
export function signInWithProvider(provider) {
  return async (dispatch, getState, { backend, signIn }) => {
    const signInId = nanoid();
    const isCurrent = () => selectSyncStatus(getState()).signInId === signInId;
    let user = null;

    dispatch(signInStarted(signInId));
    try {
      const credential = await signIn.getCredential(provider);
      if (!credential || !isCurrent()) return;
      user = await backend.signIn(credential);
      const accountKeyId = await backend.getAccountKeyId();
      if (isCurrent())
        await dispatch(completeSignIn({ ...user, provider }, accountKeyId));
    } catch (error) {
      if (isCurrent()) throw error;
    } finally {
      if (isCurrent()) dispatch(signInEnded());
      const isSessionInUse =
        selectAccountId(getState()) === user?.uid ||
        selectIsSigningIn(getState());
      if (user && !isSessionInUse) await backend.signOut();
    }
  };
}

/** Deletes the key and the session. The records and the queue stay on the device. */
export function signOutOfAccount(extraActions = []) {
  return async (dispatch, getState, { backend, keyStore }) => {
    await keyStore.deletePhrase(selectAccountId(getState()));
    await dispatch(commitActions([signedOut(), ...extraActions]));
    await backend.signOut();
  };
}

/** Resolves to the fresh credential, or to null if the user dismisses the provider's dialog. */
function reauthenticateUser() {
  return async (dispatch, getState, { backend, signIn }) => {
    const credential = await signIn.getCredential(
      selectAccount(getState()).provider,
    );
    if (credential) await backend.reauthenticate(credential);
    return credential;
  };
}

/**
 * Deletes the account's records on the server and starts again with `phrase`.
 * Resolves to false if the user dismisses the sign-in.
 */
export function resetSync(phrase) {
  return async (dispatch, getState, { backend }) => {
    const keys = deriveKeys(phrase, selectAccountId(getState()));
    if (!(await dispatch(reauthenticateUser()))) return false;
    await backend.resetSync({ keyId: keys.keyId });
    await dispatch(adoptPhrase(phrase, keys, { isNewKey: true }));
    return true;
  };
}

/** Deletes the account and keeps the local records. Resolves to false if the user dismisses the sign-in. */
export function deleteAccount() {
  return async (dispatch, getState, { backend, crashReporter }) => {
    const credential = await dispatch(reauthenticateUser());
    if (!credential) return false;
    if (credential.authorizationCode) {
      // A refusal by Apple must not keep the user from deleting their data.
      await backend.revokeAppleToken(credential).catch((error) => {
        if (error.code === "unreachable") throw error;
        crashReporter.captureException(error);
      });
    }
    await backend.deleteAccount();
    await dispatch(signOutOfAccount([accountUnlinked()]));
    return true;
  };
}
