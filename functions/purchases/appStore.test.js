const { createTestAppStore } = require("./testing/createTestAppStore");

const NOW = new Date("2025-06-01T00:00:00Z");
const INVALID_PROOF = {
  code: "invalid-argument",
  details: { reason: "invalidProof" },
};

const { client, setFailure, setSubscription, signTransaction } =
  createTestAppStore();

function fetchSubscription(storeState) {
  setSubscription("1000", storeState);
  return client.fetchSubscription("1000", NOW);
}

describe("a device's signed transaction", () => {
  test("yields its originalTransactionId", async () => {
    const token = signTransaction({ originalTransactionId: "4711" });

    expect(await client.getPurchaseId(token)).toBe("4711");
  });

  test("is refused for another app", async () => {
    const token = signTransaction({ bundleId: "com.example.other" });

    await expect(client.getPurchaseId(token)).rejects.toMatchObject(
      INVALID_PROOF,
    );
  });

  test("is refused under another root certificate", async () => {
    const token = createTestAppStore().signTransaction();

    await expect(client.getPurchaseId(token)).rejects.toMatchObject(
      INVALID_PROOF,
    );
  });

  test("is refused if its payload was replaced after signing", async () => {
    const [header, , signature] = signTransaction({
      originalTransactionId: "1000",
    }).split(".");
    const [, payload] = signTransaction({
      originalTransactionId: "2000",
    }).split(".");

    await expect(
      client.getPurchaseId(`${header}.${payload}.${signature}`),
    ).rejects.toMatchObject(INVALID_PROOF);
  });

  test.each(["Sandbox", "Xcode", "LocalTesting"])(
    "cannot select the %s environment",
    async (environment) => {
      const token = signTransaction({ environment });

      await expect(client.getPurchaseId(token)).rejects.toMatchObject(
        INVALID_PROOF,
      );
    },
  );

  test("is refused if it is not a JWS", async () => {
    await expect(client.getPurchaseId("active")).rejects.toMatchObject(
      INVALID_PROOF,
    );
  });
});

describe("a subscription", () => {
  test("is active before expiresDate", async () => {
    const transaction = {
      productId: "meterblick_pro_yearly",
      expiresDate: Date.parse("2026-05-01"),
    };

    expect(await fetchSubscription({ transaction })).toEqual({
      status: "active",
      plan: "yearly",
      expiresAt: "2026-05-01T00:00:00.000Z",
      willRenew: true,
    });
  });

  test("is a trial during the free period", async () => {
    const transaction = { offerDiscountType: "FREE_TRIAL" };

    expect(await fetchSubscription({ transaction })).toMatchObject({
      status: "trial",
    });
  });

  test("is expired after expiresDate", async () => {
    const transaction = { expiresDate: Date.parse("2025-05-31") };

    expect(await fetchSubscription({ transaction })).toMatchObject({
      status: "expired",
    });
  });

  test("is expired from its revocationDate", async () => {
    const transaction = { revocationDate: Date.parse("2025-05-20") };

    expect(await fetchSubscription({ transaction })).toMatchObject({
      status: "expired",
      expiresAt: "2025-05-20T00:00:00.000Z",
    });
  });

  test("is active during the billing grace period", async () => {
    const subscription = await fetchSubscription({
      transaction: { expiresDate: Date.parse("2025-05-31") },
      renewal: { gracePeriodExpiresDate: Date.parse("2025-06-16") },
    });

    expect(subscription).toMatchObject({
      status: "active",
      expiresAt: "2025-06-16T00:00:00.000Z",
    });
  });

  test("stays active without renewal after a cancellation", async () => {
    const subscription = await fetchSubscription({
      renewal: { autoRenewStatus: 0 },
    });

    expect(subscription).toMatchObject({ status: "active", willRenew: false });
  });

  test("is null for a product that does not grant Pro", async () => {
    expect(
      await fetchSubscription({ transaction: { productId: "tip_jar" } }),
    ).toBeNull();
  });

  test("is null if Apple does not know the id", async () => {
    expect(await client.fetchSubscription("404", NOW)).toBeNull();
  });

  test("is unavailable while the API fails", async () => {
    setFailure("1000", 500);

    await expect(client.fetchSubscription("1000", NOW)).rejects.toMatchObject({
      code: "unavailable",
    });
  });
});
