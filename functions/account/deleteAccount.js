const { getAuth } = require("firebase-admin/auth");
const { getFirestore } = require("firebase-admin/firestore");
const { onCall } = require("firebase-functions/https");

const { deletePurchaseData } = require("../purchases/deletePurchaseData");
const { parseData, requireRecentSignIn, requireUid } = require("../requests");
const { getAccountReference } = require("../sync/accountDocuments");
const { emptySchema } = require("../sync/schemas");

async function deleteDocuments(uid) {
  // recursiveDelete removes the parent last, and until then syncPush would accept records.
  await getAccountReference(uid).delete();
  await getFirestore().recursiveDelete(getAccountReference(uid));
  await deletePurchaseData(uid);
}

/** Deletes the caller's documents and user. A repeated call is harmless. */
exports.deleteAccount = onCall({ timeoutSeconds: 540 }, async (request) => {
  const uid = requireUid(request);
  parseData(request, emptySchema);
  requireRecentSignIn(request);

  // The documents go first, so that the user can sign in and retry after a failure.
  await deleteDocuments(uid);
  // Unlike deleteUser, deleteUsers succeeds if the user is already gone.
  const { errors } = await getAuth().deleteUsers([uid]);
  if (errors.length > 0) throw errors[0].error;
  // Another device could still write until the user was deleted.
  await deleteDocuments(uid);
  return {};
});
