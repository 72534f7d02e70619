import { requireNativeModule } from "expo";
import { Platform } from "react-native";

import { PRODUCT_IDS as SERVER_PRODUCT_IDS } from "../../functions/purchases/products";
import { createPlayBillingModule } from "../../testing/createPlayBillingModule";
import { createBilling, PRODUCT_IDS } from "./billing";

jest.mock("expo", () => ({
  ...jest.requireActual("expo"),
  requireNativeModule: jest.fn(),
}));
jest.mock("expo-application", () => ({
  getInstallationTimeAsync: async () => new Date("2024-06-15T00:00:00Z"),
}));
jest.mock("@react-native-community/netinfo", () =>
  require("@react-native-community/netinfo/jest/netinfo-mock"),
);

function createStoreKitModule({ isCancelled }) {
  const transactions = {};
  return {
    getLatestTransaction: async (productId) => transactions[productId] ?? null,
    async purchase(productId) {
      if (isCancelled) return "cancelled";
      transactions[productId] = { expiresAtMs: Date.parse("2026-05-20") };
      return "purchased";
    },
    syncPurchases: async () => "synced",
  };
}

function createTestBilling({ legacyFreeBefore, isCancelled = false } = {}) {
  requireNativeModule.mockReturnValue(
    Platform.OS === "ios"
      ? createStoreKitModule({ isCancelled })
      : createPlayBillingModule({ responseCode: isCancelled ? 1 : 0 }),
  );
  return createBilling(legacyFreeBefore);
}

test("sells the products that the server accepts", () => {
  expect(PRODUCT_IDS).toEqual(SERVER_PRODUCT_IDS);
});

test("returns the entitlement with a completed purchase", async () => {
  expect(await createTestBilling().purchase("yearly")).toMatchObject({
    outcome: "purchased",
    entitlement: { status: "active", plan: "yearly" },
  });
});

test("returns no entitlement with a cancelled purchase", async () => {
  const billing = createTestBilling({ isCancelled: true });

  expect(await billing.purchase("yearly")).toEqual({ outcome: "cancelled" });
});

test("restores nothing for a user without purchases", async () => {
  expect(await createTestBilling().restore()).toMatchObject({ status: "none" });
});

test.each([
  ["2025-01-01", true],
  ["2024-01-01", false],
  [undefined, false],
])(
  "with legacyFreeBefore %s, an install of June 2024 has isLegacyFree %s",
  async (legacyFreeBefore, expected) => {
    const entitlement = await createTestBilling({
      legacyFreeBefore,
    }).getEntitlement();

    expect(entitlement.isLegacyFree).toBe(expected);
  },
);
