import { createAppStore } from "./appStore";

const productIds = { yearly: "pro_yearly", monthly: "pro_monthly" };

const PRODUCT_WITH_TRIAL = {
  displayPrice: "19,99 €",
  price: "19.99",
  currency: "EUR",
  isEligibleForIntroOffer: true,
  isIntroOfferFree: true,
  introOfferMonthCount: 1,
};

function buildTransaction(overrides) {
  return {
    signedTransaction: "header.payload.signature",
    purchasedAtMs: Date.parse("2025-05-01"),
    expiresAtMs: Date.parse("2026-05-01"),
    revokedAtMs: null,
    isIntroOffer: false,
    willAutoRenew: true,
    isInBillingRetry: false,
    gracePeriodExpiresAtMs: null,
    ...overrides,
  };
}

function getOffer(product) {
  const nativeModule = { getProduct: async () => product };
  return createAppStore({ nativeModule, productIds }).getOffer("yearly");
}

function getSubscription(transactionsByProductId) {
  const nativeModule = {
    getLatestTransaction: async (id) => transactionsByProductId[id] ?? null,
  };
  return createAppStore({ nativeModule, productIds }).getSubscription();
}

describe("an offer", () => {
  test("has the store's price, and a trial for an eligible user", async () => {
    expect(await getOffer(PRODUCT_WITH_TRIAL)).toEqual({
      plan: "yearly",
      displayPrice: "19,99 €",
      price: "19.99",
      currency: "EUR",
      hasTrial: true,
    });
  });

  test.each([
    ["the user is not eligible", { isEligibleForIntroOffer: false }],
    ["the introductory offer is paid", { isIntroOfferFree: false }],
    ["the free period is not one month", { introOfferMonthCount: null }],
  ])("has no trial if %s", async (description, overrides) => {
    const offer = await getOffer({ ...PRODUCT_WITH_TRIAL, ...overrides });

    expect(offer.hasTrial).toBe(false);
  });
});

describe("the subscription", () => {
  test("is none without a transaction", async () => {
    expect(await getSubscription({})).toEqual({ status: "none" });
  });

  test("is active, with the signed transaction as its proof", async () => {
    expect(await getSubscription({ pro_yearly: buildTransaction() })).toEqual({
      status: "active",
      plan: "yearly",
      expiresAt: "2026-05-01T00:00:00.000Z",
      willRenew: true,
      proof: { store: "appStore", token: "header.payload.signature" },
    });
  });

  test("follows the later transaction after a change of plan", async () => {
    const subscription = await getSubscription({
      pro_yearly: buildTransaction({ purchasedAtMs: Date.parse("2025-01-01") }),
      pro_monthly: buildTransaction({
        purchasedAtMs: Date.parse("2025-02-01"),
      }),
    });

    expect(subscription.plan).toBe("monthly");
  });

  test.each([
    [
      "is a trial during the introductory offer",
      { isIntroOffer: true },
      { status: "trial" },
    ],
    [
      "is expired after a refund",
      { revokedAtMs: Date.parse("2025-05-20") },
      { status: "expired" },
    ],
    [
      "does not renew after a cancellation",
      { willAutoRenew: false },
      { willRenew: false },
    ],
    [
      "does not renew after a declined payment",
      { isInBillingRetry: true },
      { willRenew: false },
    ],
    [
      "is assumed to renew without renewal data",
      { willAutoRenew: null },
      { willRenew: true },
    ],
    [
      "lasts to the end of the billing grace period",
      { gracePeriodExpiresAtMs: Date.parse("2026-05-17") },
      { expiresAt: "2026-05-17T00:00:00.000Z" },
    ],
  ])("%s", async (description, overrides, expected) => {
    const subscription = await getSubscription({
      pro_yearly: buildTransaction(overrides),
    });

    expect(subscription).toMatchObject(expected);
  });
});
