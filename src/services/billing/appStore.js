function toSubscription({ plan, ...transaction }) {
  const proof = { store: "appStore", token: transaction.signedTransaction };
  if (transaction.revokedAtMs) return { status: "expired", plan, proof };

  const expiresAtMs = Math.max(
    transaction.expiresAtMs,
    transaction.gracePeriodExpiresAtMs ?? 0,
  );
  return {
    status: transaction.isIntroOffer ? "trial" : "active",
    plan,
    expiresAt: new Date(expiresAtMs).toISOString(),
    // Offline, StoreKit may have no renewal information; assume a renewal then.
    willRenew:
      transaction.willAutoRenew !== false && !transaction.isInBillingRetry,
    proof,
  };
}

/** Interprets the StoreKit 2 data of `nativeModule`. `productIds` maps a plan to its product. */
export function createAppStore({ nativeModule, productIds }) {
  async function getLatestTransaction(plan) {
    const transaction = await nativeModule.getLatestTransaction(
      productIds[plan],
    );
    return transaction && { ...transaction, plan };
  }

  return {
    managementUrl: "https://apps.apple.com/account/subscriptions",
    termsUrl:
      "https://www.apple.com/legal/internet-services/itunes/dev/stdeula/",

    async getOffer(plan) {
      const product = await nativeModule.getProduct(productIds[plan]);
      const { displayPrice, price, currency } = product;
      // `isEligibleForIntroOffer` can be true for a product without an offer.
      const hasTrial =
        product.isEligibleForIntroOffer &&
        product.isIntroOfferFree &&
        product.introOfferMonthCount === 1;
      return { plan, displayPrice, price, currency, hasTrial };
    },

    purchasePlan: (plan) => nativeModule.purchase(productIds[plan]),

    // It asks for the Apple Account password, so only the restore button calls it.
    syncPurchases: () => nativeModule.syncPurchases(),

    async getSubscription() {
      const transactions = await Promise.all(
        Object.keys(productIds).map(getLatestTransaction),
      );
      const [latest] = transactions
        .filter(Boolean)
        .sort((left, right) => right.purchasedAtMs - left.purchasedAtMs);
      return latest ? toSubscription(latest) : { status: "none" };
    },
  };
}
