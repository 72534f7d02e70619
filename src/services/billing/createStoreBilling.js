/**
 * Implements the `Billing` interface on one platform's `store`, which is the
 * result of `createAppStore` or `createPlayStore`.
 */
export function createStoreBilling({
  store,
  nativeModule,
  checkIsLegacyInstall,
}) {
  /**
   * Resolves to `{ status, plan?, expiresAt?, willRenew?, isLegacyFree, proof? }`.
   * `status` is that of the latest transaction; `resolveEntitlement` applies `expiresAt`.
   */
  async function getEntitlement() {
    const subscription = await store.getSubscription();
    return { ...subscription, isLegacyFree: await checkIsLegacyInstall() };
  }

  return {
    getEntitlement,

    /** Resolves to `[{ plan, displayPrice, price, currency, hasTrial }]`, yearly first. */
    getOffers: () =>
      Promise.all([store.getOffer("yearly"), store.getOffer("monthly")]),

    /** Resolves to `{ outcome: "purchased", entitlement }` or `{ outcome: "cancelled" | "pending" }`. */
    async purchase(plan) {
      const outcome = await store.purchasePlan(plan);
      if (outcome !== "purchased") return { outcome };
      return { outcome, entitlement: await getEntitlement() };
    },

    /**
     * Resolves to the entitlement, after the store has fetched the user's
     * purchases again, or to null if the user dismisses the store's sign-in.
     */
    async restore() {
      const outcome = await store.syncPurchases();
      return outcome === "cancelled" ? null : getEntitlement();
    },

    /** Calls `listener` on a renewal, a refund or an approval. Returns the unsubscribe function. */
    subscribe(listener) {
      const subscription = nativeModule.addListener("onPurchasesUpdated", () =>
        listener(),
      );
      return () => subscription.remove();
    },

    managementUrl: store.managementUrl,
    termsUrl: store.termsUrl,
  };
}
