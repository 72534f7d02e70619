const { getFirestore } = require("firebase-admin/firestore");
const { HttpsError } = require("firebase-functions/https");
const { createHash } = require("node:crypto");

function getEntitlementReference(uid) {
  return getFirestore().collection("entitlements").doc(uid);
}

// The digest keeps a client's token out of the document path.
function getLinkReference(store, purchaseId) {
  const digest = createHash("sha256")
    .update(`${store}:${purchaseId}`)
    .digest("hex");
  return getFirestore().collection("purchases").doc(digest);
}

/** Resolves to the snapshots of the account's `{ uid, store, purchaseId }` links. */
async function readLinks(uid) {
  const { docs } = await getFirestore()
    .collection("purchases")
    .where("uid", "==", uid)
    .get();
  return docs;
}

/** Links a purchase to `uid` and resolves to the link's id. Rejects if another account has it. */
function linkPurchase({ uid, store, purchaseId }) {
  return getFirestore().runTransaction(async (transaction) => {
    const link = await transaction.get(getLinkReference(store, purchaseId));
    if (!link.exists) {
      transaction.create(link.ref, { uid, store, purchaseId });
    } else if (link.get("uid") !== uid) {
      throw new HttpsError(
        "already-exists",
        "The purchase is linked to another uid.",
        {
          reason: "linkedToAnotherAccount",
        },
      );
    }
    return link.id;
  });
}

module.exports = { getEntitlementReference, linkPurchase, readLinks };
