import {
  GoogleAuthProvider,
  OAuthProvider,
  onAuthStateChanged,
  reauthenticateWithCredential,
  signInWithCredential,
  signOut,
} from "firebase/auth";
import { httpsCallable } from "firebase/functions";

import { SyncError } from "../domain/sync/SyncError";
import { rethrowAsSyncError } from "./firebaseErrors";
import { revokeAppleToken } from "./revokeAppleToken";

/** Equals `timeoutSeconds` of the functions that delete recursively. */
const DELETION_OPTIONS = { timeout: 540_000 };

function toFirebaseCredential({ provider, idToken, rawNonce }) {
  if (provider === "google") return GoogleAuthProvider.credential(idToken);
  return new OAuthProvider("apple.com").credential({ idToken, rawNonce });
}

/** Resolves to the user or null, once Firebase has restored the stored session. */
function getCurrentUser(auth) {
  return new Promise((resolve) => {
    const unsubscribe = onAuthStateChanged(auth, (user) => {
      unsubscribe();
      resolve(user);
    });
  });
}

/**
 * Firebase Authentication and the Cloud Functions. An expected failure rejects
 * with a SyncError. `connect` returns `{ auth, functions }` and runs on first use,
 * so Firebase is not initialised without an account. It is null in a build
 * without Firebase settings.
 */
export function createBackend(connect) {
  let firebase;

  function getFirebase() {
    if (!connect) throw new SyncError("unavailable");
    firebase ??= connect();
    return firebase;
  }

  async function requireUser() {
    const user = await getCurrentUser(getFirebase().auth);
    if (!user) throw new SyncError("signInRequired");
    return user;
  }

  async function callWithTokenRefresh(name, data, options) {
    const user = await requireUser();
    const callable = httpsCallable(getFirebase().functions, name, options);
    try {
      return await callable(data);
    } catch (error) {
      if (error.code !== "functions/unauthenticated") throw error;
      await user.getIdToken(true);
      return callable(data);
    }
  }

  async function callFunction(name, data, options) {
    const response = await callWithTokenRefresh(name, data, options).catch(
      rethrowAsSyncError,
    );
    return response.data;
  }

  return {
    isConfigured: connect !== null,

    async signIn(credential) {
      const { user } = await signInWithCredential(
        getFirebase().auth,
        toFirebaseCredential(credential),
      ).catch(rethrowAsSyncError);
      return { uid: user.uid, email: user.email };
    },
    async reauthenticate(credential) {
      await reauthenticateWithCredential(
        await requireUser(),
        toFirebaseCredential(credential),
      ).catch(rethrowAsSyncError);
    },
    async revokeAppleToken({ authorizationCode, bundleId }) {
      const user = await requireUser();
      const firebaseIdToken = await user.getIdToken().catch(rethrowAsSyncError);
      const { apiKey } = getFirebase().auth.config;
      await revokeAppleToken({
        apiKey,
        firebaseIdToken,
        authorizationCode,
        bundleId,
      });
    },
    signOut: async () => signOut(getFirebase().auth),
    getUid: async () => (await requireUser()).uid,

    getAccountKeyId: async () =>
      (await callFunction("getAccountKeyId", {})).keyId,
    syncPull: (data) => callFunction("syncPull", data),
    syncPush: (data) => callFunction("syncPush", data),
    resetSync: (data) => callFunction("resetSync", data, DELETION_OPTIONS),
    deleteAccount: () => callFunction("deleteAccount", {}, DELETION_OPTIONS),
    verifyPurchase: (data) => callFunction("verifyPurchase", data),
  };
}
