const { getFirestore } = require("firebase-admin/firestore");
const { onCall } = require("firebase-functions/https");

const {
  parseData,
  requireExistingUser,
  requireRecentSignIn,
  requireUid,
} = require("../requests");
const {
  getAccountReference,
  getKeysReference,
} = require("../sync/accountDocuments");
const { resetSchema } = require("../sync/schemas");

/** Registers a new `keyId` and deletes the records of every earlier key. A repeated call is harmless. */
exports.resetSync = onCall({ timeoutSeconds: 540 }, async (request) => {
  const uid = requireUid(request);
  const { keyId } = parseData(request, resetSchema);
  requireRecentSignIn(request);
  await requireExistingUser(uid);

  const firestore = getFirestore();
  // Listed before the transaction, so that the key of a later reset is not among them.
  const keyReferences = await getKeysReference(uid).listDocuments();
  await firestore.runTransaction(async (transaction) => {
    const account = await transaction.get(getAccountReference(uid));
    if (account.get("keyId") !== keyId)
      transaction.set(account.ref, { keyId, revision: 0 });
  });
  for (const reference of keyReferences) {
    if (reference.id !== keyId) await firestore.recursiveDelete(reference);
  }
  return {};
});
