const {
  AutoRenewStatus,
  OfferDiscountType,
  VerificationStatus,
} = require("@apple/app-store-server-library");

const {
  createInvalidProofError,
  createStoreUnavailableError,
} = require("./errors");
const { findPlan } = require("./products");

// The verifier accepts expired and revoked transactions, so both dates are checked here.
function toSubscription(transaction, renewal, now) {
  const plan = findPlan(transaction.productId);
  if (!plan) return null;

  const expiresAtMs = Math.max(
    transaction.expiresDate,
    renewal.gracePeriodExpiresDate ?? 0,
  );
  const expiresAt = new Date(
    transaction.revocationDate ?? expiresAtMs,
  ).toISOString();
  if (transaction.revocationDate || expiresAtMs <= now.getTime()) {
    return { status: "expired", plan, expiresAt, willRenew: false };
  }
  return {
    status:
      transaction.offerDiscountType === OfferDiscountType.FREE_TRIAL
        ? "trial"
        : "active",
    plan,
    expiresAt,
    willRenew: renewal.autoRenewStatus === AutoRenewStatus.ON,
  };
}

/** Takes a `SignedDataVerifier` and an `AppStoreServerAPIClient` of the same environment. */
function createAppStore({ verifier, apiClient }) {
  async function fetchLastTransaction(originalTransactionId) {
    try {
      const { data } = await apiClient.getAllSubscriptionStatuses(
        originalTransactionId,
      );
      return data
        .flatMap((group) => group.lastTransactions)
        .find((item) => item.originalTransactionId === originalTransactionId);
    } catch (error) {
      if (error.httpStatusCode === 404) return undefined;
      throw createStoreUnavailableError(
        `The App Store Server API failed with ${error.httpStatusCode ?? error.code}.`,
      );
    }
  }

  return {
    /** Verifies a signed transaction from a device and returns its `originalTransactionId`. */
    async getPurchaseId(token) {
      try {
        return (await verifier.verifyAndDecodeTransaction(token))
          .originalTransactionId;
      } catch (error) {
        if (
          error.status === VerificationStatus.RETRYABLE_VERIFICATION_FAILURE
        ) {
          throw createStoreUnavailableError(
            "Apple's OCSP responder is unreachable.",
          );
        }
        throw createInvalidProofError(
          `proof.token fails with ${VerificationStatus[error.status]}.`,
        );
      }
    },

    /** Asks Apple, because a device's transaction predates any later refund or renewal. */
    async fetchSubscription(purchaseId, now) {
      const item = await fetchLastTransaction(purchaseId);
      if (!item) return null;

      const transaction = await verifier.verifyAndDecodeTransaction(
        item.signedTransactionInfo,
      );
      const renewal = await verifier.verifyAndDecodeRenewalInfo(
        item.signedRenewalInfo,
      );
      return toSubscription(transaction, renewal, now);
    },
  };
}

module.exports = { createAppStore };
