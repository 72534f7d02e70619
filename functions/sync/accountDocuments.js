const { getFirestore } = require("firebase-admin/firestore");
const { HttpsError } = require("firebase-functions/https");

const { requireExistingUser } = require("../requests");

function getAccountReference(uid) {
  return getFirestore().collection("users").doc(uid);
}

function getKeysReference(uid) {
  return getAccountReference(uid).collection("keys");
}

function getRecordsReference(uid, keyId) {
  return getKeysReference(uid).doc(keyId).collection("records");
}

/** Returns the account's revision, or 0 before its first push. Throws if it has another `keyId`. */
async function readRevision(transaction, uid, keyId) {
  const account = (await transaction.get(getAccountReference(uid))).data();
  if (!account) {
    await requireExistingUser(uid);
    return 0;
  }
  if (account.keyId !== keyId) {
    throw new HttpsError(
      "failed-precondition",
      "keyId differs from the account's keyId.",
      {
        reason: "keyMismatch",
      },
    );
  }
  return account.revision;
}

module.exports = {
  getAccountReference,
  getKeysReference,
  getRecordsReference,
  readRevision,
};
