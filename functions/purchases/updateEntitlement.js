const { createInvalidProofError } = require("./errors");
const {
  getEntitlementReference,
  linkPurchase,
  readLinks,
} = require("./purchaseDocuments");

/** Prefers a running subscription to an expired one, then the later expiry. */
function compareSubscriptions(left, right) {
  const expiredOrder =
    Number(left.status === "expired") - Number(right.status === "expired");
  return expiredOrder || right.expiresAt.localeCompare(left.expiresAt);
}

async function verifyProof({ uid, proof, getStoreClient, now }) {
  const client = getStoreClient(proof.store);
  const purchaseId = await client.getPurchaseId(proof.token);
  const subscription = await client.fetchSubscription(purchaseId, now);
  if (!subscription)
    throw createInvalidProofError("proof.token names no Pro subscription.");

  const linkId = await linkPurchase({ uid, store: proof.store, purchaseId });
  return { linkId, subscription };
}

/**
 * Links the purchase of the optional `proof` to `uid`, asks the stores about
 * every linked purchase, and writes the best answer to `entitlements/{uid}`.
 * Resolves to that entitlement. If it rejects, the document is unchanged.
 */
async function updateEntitlement({ uid, proof, getStoreClient, now }) {
  const verified =
    proof && (await verifyProof({ uid, proof, getStoreClient, now }));

  const links = await readLinks(uid);
  const subscriptions = await Promise.all(
    links.map((link) =>
      link.id === verified?.linkId
        ? verified.subscription
        : getStoreClient(link.get("store")).fetchSubscription(
            link.get("purchaseId"),
            now,
          ),
    ),
  );
  const [best = { status: "none" }] = subscriptions
    .filter(Boolean)
    .sort(compareSubscriptions);

  // An operator grants the free tier by setting `isLegacyFree` on the document.
  const previous = await getEntitlementReference(uid).get();
  const entitlement = {
    ...best,
    isLegacyFree: previous.get("isLegacyFree") === true,
    verifiedAt: now.toISOString(),
  };
  if (links.length > 0) await previous.ref.set(entitlement);
  return entitlement;
}

module.exports = { updateEntitlement };
