import { createFakeStorage } from "../../../dev/fakes/createFakeStorage";
import {
  BASE_PLAN_OFFER,
  buildPlayPurchase,
  createPlayBillingModule,
  TRIAL_OFFER,
} from "../../../testing/createPlayBillingModule";
import { createPlayStore } from "./playStore";

const PURCHASE_STATE_PENDING = 2;

function createTestStore({
  now = "2025-06-01",
  isOnline = true,
  ...moduleOptions
} = {}) {
  const nativeModule = createPlayBillingModule(moduleOptions);
  const store = createPlayStore({
    nativeModule,
    productIds: {
      yearly: "meterblick_pro_yearly",
      monthly: "meterblick_pro_monthly",
    },
    storage: createFakeStorage(),
    getNow: () => new Date(now),
    checkIsOnline: async () => isOnline,
  });
  return { store, nativeModule };
}

describe("an offer", () => {
  test("has the recurring price, and a trial if Play lists one", async () => {
    const { store } = createTestStore({
      offers: [BASE_PLAN_OFFER, TRIAL_OFFER],
    });

    expect(await store.getOffer("yearly")).toEqual({
      plan: "yearly",
      displayPrice: "19,99 €",
      price: "19.99",
      currency: "EUR",
      hasTrial: true,
    });
  });

  test("has no trial if Play lists only the base plan", async () => {
    const { store } = createTestStore({ offers: [BASE_PLAN_OFFER] });

    expect(await store.getOffer("yearly")).toMatchObject({ hasTrial: false });
  });
});

describe("a purchase", () => {
  test("uses the trial offer if there is one", async () => {
    const { store, nativeModule } = createTestStore({
      offers: [BASE_PLAN_OFFER, TRIAL_OFFER],
    });

    await store.purchasePlan("yearly");

    expect(nativeModule.launchBillingFlow).toHaveBeenCalledWith(
      "meterblick_pro_yearly",
      "trial",
    );
  });

  test.each([
    ["purchased", { responseCode: 0 }],
    ["cancelled", { responseCode: 1, flowPurchases: [] }],
    [
      "pending",
      {
        flowPurchases: [
          buildPlayPurchase({ purchaseState: PURCHASE_STATE_PENDING }),
        ],
      },
    ],
  ])("can end as %s", async (expectedOutcome, flow) => {
    expect(await createTestStore(flow).store.purchasePlan("yearly")).toBe(
      expectedOutcome,
    );
  });

  test.each([{ launchCode: 3 }, { responseCode: 3 }])(
    "rejects with %j",
    async (flow) => {
      const { store } = createTestStore(flow);

      await expect(store.purchasePlan("yearly")).rejects.toThrow(
        "responseCode 3",
      );
    },
  );

  test("is not started while the other plan is running", async () => {
    const { store, nativeModule } = createTestStore({
      purchases: [buildPlayPurchase()],
    });

    await store.purchasePlan("monthly");

    expect(nativeModule.launchBillingFlow).not.toHaveBeenCalled();
  });

  test("is not started while a purchase of the other plan is pending", async () => {
    const { store, nativeModule } = createTestStore({
      purchases: [buildPlayPurchase({ purchaseState: PURCHASE_STATE_PENDING })],
    });

    expect(await store.purchasePlan("monthly")).toBe("pending");
    expect(nativeModule.launchBillingFlow).not.toHaveBeenCalled();
  });
});

describe("the subscription", () => {
  test("is a trial for one month after a purchase with the trial offer", async () => {
    const { store } = createTestStore({
      offers: [TRIAL_OFFER],
      now: "2025-06-01",
    });
    await store.purchasePlan("yearly");

    expect(await store.getSubscription()).toEqual({
      status: "trial",
      plan: "yearly",
      expiresAt: "2025-06-20T00:00:00.000Z",
      isExpiryEstimated: false,
      willRenew: true,
      proof: { store: "playStore", token: "purchase-token" },
    });
  });

  test("is active for a year from the end of the trial", async () => {
    const { store } = createTestStore({
      offers: [TRIAL_OFFER],
      now: "2025-06-20",
    });
    await store.purchasePlan("yearly");

    expect(await store.getSubscription()).toMatchObject({
      status: "active",
      expiresAt: "2026-06-20T00:00:00.000Z",
    });
  });

  test("of the monthly plan expires on the next monthly anniversary", async () => {
    const purchase = buildPlayPurchase({
      productIds: ["meterblick_pro_monthly"],
      purchasedAtMs: Date.parse("2024-01-15"),
    });
    const { store } = createTestStore({
      purchases: [purchase],
      now: "2025-06-01",
    });

    expect(await store.getSubscription()).toMatchObject({
      expiresAt: "2025-06-15T00:00:00.000Z",
    });
  });

  test("is none while the purchase is pending", async () => {
    const purchase = buildPlayPurchase({
      purchaseState: PURCHASE_STATE_PENDING,
    });
    const { store } = createTestStore({ purchases: [purchase] });

    expect(await store.getSubscription()).toEqual({ status: "none" });
  });

  test("is unknown if Play lists no purchase while offline", async () => {
    const { store } = createTestStore({ isOnline: false });

    await expect(store.getSubscription()).rejects.toThrow("unreliable offline");
  });
});

describe("an unacknowledged purchase", () => {
  const purchases = [buildPlayPurchase({ isAcknowledged: false })];

  test("is acknowledged", async () => {
    const { store, nativeModule } = createTestStore({ purchases });

    await store.getSubscription();

    expect(nativeModule.acknowledgePurchase).toHaveBeenCalledWith(
      "purchase-token",
    );
  });

  test("grants Pro even if the acknowledgement fails", async () => {
    const { store, nativeModule } = createTestStore({ purchases });
    nativeModule.acknowledgePurchase.mockRejectedValue(
      new Error("responseCode 2"),
    );

    expect(await store.getSubscription()).toMatchObject({ status: "active" });
  });
});
