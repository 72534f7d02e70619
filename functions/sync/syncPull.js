const { getFirestore } = require("firebase-admin/firestore");
const { onCall } = require("firebase-functions/https");

const { parseData, requireUid } = require("../requests");
const { getRecordsReference, readRevision } = require("./accountDocuments");
const { pullSchema } = require("./schemas");

const PAGE_SIZE = 500;

function toEnvelope(document) {
  const { updatedAt, formatVersion, ciphertext } = document.data();
  return { id: document.id, updatedAt, formatVersion, ciphertext };
}

/** Returns one page of the caller's records after `sinceRevision`, oldest revision first. */
exports.syncPull = onCall((request) => {
  const uid = requireUid(request);
  const { keyId, sinceRevision } = parseData(request, pullSchema);

  async function readPage(transaction) {
    const latestRevision = await readRevision(transaction, uid, keyId);
    const { docs } = await transaction.get(
      getRecordsReference(uid, keyId)
        .where("revision", ">", sinceRevision)
        .orderBy("revision")
        .limit(PAGE_SIZE),
    );
    const nextRevision =
      docs.length === PAGE_SIZE ? docs.at(-1).get("revision") : latestRevision;
    return {
      records: docs.map(toEnvelope),
      nextRevision,
      latestRevision,
      hasMore: nextRevision < latestRevision,
      serverTime: new Date().toISOString(),
    };
  }

  return getFirestore().runTransaction(readPage, { readOnly: true });
});
