const { createStoreUnavailableError } = require("./errors");
const { findPlan } = require("./products");

// A cancelled subscription stays valid until its expiryTime.
const ENTITLED_STATES = [
  "SUBSCRIPTION_STATE_ACTIVE",
  "SUBSCRIPTION_STATE_IN_GRACE_PERIOD",
  "SUBSCRIPTION_STATE_CANCELED",
];

// Play's answers to a malformed token, another app's token and a long-expired token.
const UNKNOWN_TOKEN_STATUSES = [400, 404, 410];

function toSubscription({ subscriptionState, lineItems }, now) {
  // A pending purchase has no expiryTime.
  const item = lineItems.find(
    ({ productId, expiryTime }) => findPlan(productId) && expiryTime,
  );
  if (!item) return null;

  const plan = findPlan(item.productId);
  const expiresAt = new Date(item.expiryTime).toISOString();
  if (
    !ENTITLED_STATES.includes(subscriptionState) ||
    new Date(expiresAt) <= now
  ) {
    return { status: "expired", plan, expiresAt, willRenew: false };
  }
  return {
    status: item.offerPhase?.freeTrial ? "trial" : "active",
    plan,
    expiresAt,
    willRenew: item.autoRenewingPlan?.autoRenewEnabled === true,
  };
}

/** Takes an `androidpublisher` v3 client. */
function createPlayStore({ publisher, packageName }) {
  async function fetchPurchase(token) {
    try {
      return (
        await publisher.purchases.subscriptionsv2.get({ packageName, token })
      ).data;
    } catch (error) {
      if (UNKNOWN_TOKEN_STATUSES.includes(error.status)) return null;
      throw createStoreUnavailableError(
        `The Play Developer API failed with ${error.status ?? error.code}.`,
      );
    }
  }

  return {
    // A purchase token is opaque; `fetchSubscription` is its verification.
    getPurchaseId: async (token) => token,

    async fetchSubscription(purchaseId, now) {
      const purchase = await fetchPurchase(purchaseId);
      return purchase && toSubscription(purchase, now);
    },
  };
}

module.exports = { createPlayStore };
