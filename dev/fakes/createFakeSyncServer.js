import { SyncError } from "../../src/domain/sync/SyncError";

const PAGE_SIZE = 500;

/** An in-memory model of the Cloud Functions. Fake backends that share one act as devices of one project. */
export function createFakeSyncServer({
  clock = { getNow: () => new Date() },
} = {}) {
  const accountsByUid = new Map();

  /** `log[revision - 1]` is the envelope pushed at that revision; `latestById` omits the overwritten ones. */
  function createAccount(keyId) {
    return { keyId, log: [], latestById: new Map() };
  }

  function getAccount(uid, keyId) {
    const account = accountsByUid.get(uid) ?? createAccount(keyId);
    if (account.keyId !== keyId) throw new SyncError("keyMismatch");
    return account;
  }

  function appendEnvelope({ log, latestById }, envelope) {
    log.push(envelope);
    latestById.set(envelope.id, envelope);
  }

  return {
    getAccountKeyId: (uid) => accountsByUid.get(uid)?.keyId ?? null,
    syncPull(uid, { keyId, sinceRevision }) {
      const { log, latestById } = getAccount(uid, keyId);
      const nextRevision = Math.min(sinceRevision + PAGE_SIZE, log.length);
      return {
        records: log
          .slice(sinceRevision, nextRevision)
          .filter((envelope) => latestById.get(envelope.id) === envelope),
        nextRevision,
        latestRevision: log.length,
        hasMore: nextRevision < log.length,
        serverTime: clock.getNow().toISOString(),
      };
    },
    syncPush(uid, { keyId, baseRevision, records }) {
      const account = getAccount(uid, keyId);
      if (baseRevision !== account.log.length)
        throw new SyncError("pullRequired");
      for (const envelope of records) appendEnvelope(account, envelope);
      accountsByUid.set(uid, account);
      return { revision: account.log.length };
    },
    resetSync(uid, { keyId }) {
      accountsByUid.set(uid, createAccount(keyId));
    },
    deleteAccount(uid) {
      accountsByUid.delete(uid);
    },

    getEnvelopes: (uid) => [
      ...(accountsByUid.get(uid)?.latestById.values() ?? []),
    ],
    /** Stores `envelope` at a new revision, as a newer app or a faulty server would. */
    storeEnvelope: (uid, envelope) =>
      appendEnvelope(accountsByUid.get(uid), { ...envelope }),
  };
}
