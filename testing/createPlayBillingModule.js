import { createEmitter } from "../dev/fakes/createEmitter";

const YEARLY_PHASE = {
  billingPeriod: "P1Y",
  formattedPrice: "19,99 €",
  priceAmountMicros: "19990000",
  priceCurrencyCode: "EUR",
};
const FREE_PHASE = {
  ...YEARLY_PHASE,
  billingPeriod: "P1M",
  formattedPrice: "Free",
  priceAmountMicros: "0",
};

export const BASE_PLAN_OFFER = {
  offerToken: "base",
  pricingPhases: [YEARLY_PHASE],
};
export const TRIAL_OFFER = {
  offerToken: "trial",
  pricingPhases: [FREE_PHASE, YEARLY_PHASE],
};

export function buildPlayPurchase(overrides) {
  return {
    productIds: ["meterblick_pro_yearly"],
    purchaseToken: "purchase-token",
    purchasedAtMs: Date.parse("2025-05-20"),
    purchaseState: 1,
    isAcknowledged: true,
    isAutoRenewing: true,
    ...overrides,
  };
}

/**
 * A stand-in for StoreBillingModule.kt. A billing flow returns `launchCode`; if
 * that is 0, it adds `flowPurchases` and emits `responseCode`.
 */
export function createPlayBillingModule({
  offers = [BASE_PLAN_OFFER],
  purchases = [],
  flowPurchases = [buildPlayPurchase()],
  launchCode = 0,
  responseCode = 0,
} = {}) {
  const { subscribe, emit } = createEmitter();

  return {
    addListener: (eventName, listener) => ({ remove: subscribe(listener) }),
    getOffers: async () => offers,
    getPurchases: async () => purchases,
    acknowledgePurchase: jest.fn(async () => {}),
    launchBillingFlow: jest.fn(async () => {
      if (launchCode === 0) {
        purchases = [...purchases, ...flowPurchases];
        emit({ responseCode });
      }
      return launchCode;
    }),
  };
}
