import { addMonths } from "date-fns/addMonths";

import { createEmitter } from "./createEmitter";

const YEARLY_OFFER = {
  plan: "yearly",
  displayPrice: "€19.99",
  price: "19.99",
  currency: "EUR",
};
const MONTHLY_OFFER = {
  plan: "monthly",
  displayPrice: "€2.99",
  price: "2.99",
  currency: "EUR",
};

/**
 * An in-memory app store. `status` is an entitlement status. `behavior` is one of:
 * - "succeed"
 * - "cancel": the user dismisses the purchase sheet or the store's sign-in
 * - "pending": the purchase awaits approval; `setStatus` then grants it
 * - "slow": no call settles until the next `setBehavior`
 * - "fail": every call rejects
 */
export function createFakeBilling({
  clock = { getNow: () => new Date() },
  status = "none",
  behavior = "succeed",
} = {}) {
  const { subscribe, emit } = createEmitter();
  const delayedResolvers = [];
  let plan = "yearly";
  let startedAt = clock.getNow();

  async function simulateRequest() {
    if (behavior === "slow")
      await new Promise((resolve) => delayedResolvers.push(resolve));
    if (behavior === "fail")
      throw new Error('Billing request rejected: behavior is "fail"');
  }

  function buildEntitlement() {
    if (status === "legacyFree") return { status: "none", isLegacyFree: true };
    if (status !== "trial" && status !== "active") return { status };

    // An active subscription keeps renewing, however far the clock moves.
    const expiresAt =
      status === "trial"
        ? addMonths(startedAt, 1)
        : addMonths(clock.getNow(), plan === "yearly" ? 12 : 1);
    return {
      status,
      plan,
      expiresAt: expiresAt.toISOString(),
      willRenew: true,
    };
  }

  function isEligibleForTrial() {
    return status === "none" || status === "legacyFree";
  }

  async function getEntitlement() {
    await simulateRequest();
    return buildEntitlement();
  }

  return {
    managementUrl: "https://store.example/subscriptions",
    termsUrl: "https://store.example/terms",
    subscribe,
    getEntitlement,
    restore: async () => (behavior === "cancel" ? null : getEntitlement()),
    async getOffers() {
      await simulateRequest();
      return [
        { ...YEARLY_OFFER, hasTrial: isEligibleForTrial() },
        { ...MONTHLY_OFFER, hasTrial: false },
      ];
    },
    async purchase(purchasedPlan) {
      await simulateRequest();
      if (behavior === "cancel") return { outcome: "cancelled" };
      if (behavior === "pending") return { outcome: "pending" };

      status =
        purchasedPlan === "yearly" && isEligibleForTrial() ? "trial" : "active";
      plan = purchasedPlan;
      startedAt = clock.getNow();
      return { outcome: "purchased", entitlement: buildEntitlement() };
    },

    /** Changes the entitlement and notifies the app, as a renewal or a refund does. */
    setStatus(nextStatus) {
      status = nextStatus;
      startedAt = clock.getNow();
      emit();
    },
    getStatus: () => status,
    setBehavior(nextBehavior) {
      behavior = nextBehavior;
      delayedResolvers.splice(0).forEach((resolve) => resolve());
    },
    getBehavior: () => behavior,
  };
}
