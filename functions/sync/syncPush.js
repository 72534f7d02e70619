const { getFirestore } = require("firebase-admin/firestore");
const { HttpsError, onCall } = require("firebase-functions/https");

const { parseData, requireUid } = require("../requests");
const {
  getAccountReference,
  getRecordsReference,
  readRevision,
} = require("./accountDocuments");
const { pushRecordsSchema, pushSchema } = require("./schemas");

/** Stores the caller's records in one transaction. The first push, which may be empty, registers `keyId`. */
exports.syncPush = onCall((request) => {
  const uid = requireUid(request);
  const { keyId, baseRevision } = parseData(request, pushSchema);
  const { records } = parseData(request, pushRecordsSchema);

  return getFirestore().runTransaction(async (transaction) => {
    if (baseRevision !== (await readRevision(transaction, uid, keyId))) {
      throw new HttpsError(
        "aborted",
        `baseRevision ${baseRevision} is not the account's revision.`,
        {
          reason: "pullRequired",
        },
      );
    }

    const recordsReference = getRecordsReference(uid, keyId);
    let revision = baseRevision;
    for (const { id, ...fields } of records) {
      revision += 1;
      transaction.set(recordsReference.doc(id), { ...fields, revision });
    }
    transaction.set(getAccountReference(uid), { keyId, revision });
    return { revision };
  });
});
