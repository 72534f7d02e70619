import { SyncError } from "../../src/domain/sync/SyncError";
import { createFakeSyncServer } from "./createFakeSyncServer";

/** One device's connection to `server`. The uid of a test login is its `sub`. */
export function createFakeBackend({
  clock,
  server = createFakeSyncServer({ clock }),
} = {}) {
  const requests = [];
  const interceptorsByName = new Map();
  let uid = null;
  let isReachable = true;
  let entitlement = null;

  function requireUid() {
    if (uid === null) throw new SyncError("signInRequired");
    return uid;
  }

  async function sendRequest(name, data, handleRequest) {
    requests.push({ name, data });
    if (!isReachable) throw new SyncError("unreachable");
    const interceptRequest = interceptorsByName.get(name);
    interceptorsByName.delete(name);
    return interceptRequest ? interceptRequest(handleRequest) : handleRequest();
  }

  function callServer(name, data) {
    return sendRequest(name, data, () => server[name](requireUid(), data));
  }

  return {
    isConfigured: true,
    signIn: (credential) =>
      sendRequest("signIn", credential, () => {
        const { sub, email } = JSON.parse(credential.idToken);
        uid = sub;
        return { uid, email };
      }),
    reauthenticate: (credential) =>
      sendRequest("reauthenticate", credential, () => {
        if (JSON.parse(credential.idToken).sub !== requireUid())
          throw new SyncError("accountMismatch");
      }),
    revokeAppleToken: (credential) =>
      sendRequest("revokeAppleToken", credential, requireUid),
    async signOut() {
      uid = null;
    },
    getUid: async () => requireUid(),
    getAccountKeyId: () => callServer("getAccountKeyId"),
    syncPull: (data) => callServer("syncPull", data),
    syncPush: (data) => callServer("syncPush", data),
    resetSync: (data) => callServer("resetSync", data),
    deleteAccount: () => callServer("deleteAccount"),
    verifyPurchase: (data) =>
      sendRequest("verifyPurchase", data, () => entitlement),

    server,
    getRequests: () => [...requests],
    setReachable(nextIsReachable) {
      isReachable = nextIsReachable;
    },
    setEntitlement(nextEntitlement) {
      entitlement = nextEntitlement;
    },
    /** Answers the next request of that name with `interceptRequest(handleRequest)`. */
    interceptNextRequest(name, interceptRequest) {
      interceptorsByName.set(name, interceptRequest);
    },
    failNextRequest(name, code) {
      interceptorsByName.set(name, () => Promise.reject(new SyncError(code)));
    },
  };
}
