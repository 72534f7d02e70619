const { startTestPlayStore } = require("./testing/startTestPlayStore");

const NOW = new Date("2025-06-01T00:00:00Z");

let playStore;

beforeAll(async () => {
  playStore = await startTestPlayStore();
});

afterAll(() => playStore.stopServer());

function fetchSubscription(storeState) {
  playStore.setSubscription("token", storeState);
  return playStore.client.fetchSubscription("token", NOW);
}

test("reports a paid subscription as active", async () => {
  const subscription = await fetchSubscription({
    productId: "meterblick_pro_monthly",
    expiryTime: "2025-07-01T08:30:00.123456789Z",
  });

  expect(subscription).toEqual({
    status: "active",
    plan: "monthly",
    expiresAt: "2025-07-01T08:30:00.123Z",
    willRenew: true,
  });
});

test("reports the free phase as a trial", async () => {
  const subscription = await fetchSubscription({
    offerPhase: { freeTrial: {} },
  });

  expect(subscription.status).toBe("trial");
});

test("keeps a cancelled subscription active until expiryTime", async () => {
  const subscription = await fetchSubscription({
    state: "CANCELED",
    autoRenewingPlan: {},
  });

  expect(subscription).toMatchObject({ status: "active", willRenew: false });
});

test("reports a subscription as expired after expiryTime", async () => {
  const subscription = await fetchSubscription({
    state: "CANCELED",
    expiryTime: "2025-05-31T00:00:00Z",
  });

  expect(subscription.status).toBe("expired");
});

test.each([
  ["revoked", "EXPIRED"],
  ["unpaid", "ON_HOLD"],
  ["paused", "PAUSED"],
])(
  "reports a %s subscription as expired before expiryTime",
  async (description, state) => {
    const subscription = await fetchSubscription({
      state,
      expiryTime: "2025-07-01T00:00:00Z",
    });

    expect(subscription.status).toBe("expired");
  },
);

test("grants nothing for a pending purchase", async () => {
  expect(
    await fetchSubscription({ state: "PENDING", expiryTime: undefined }),
  ).toBeNull();
});

test("grants nothing for a product that is not Pro", async () => {
  expect(await fetchSubscription({ productId: "tip_jar" })).toBeNull();
});

test("grants nothing for another app's token", async () => {
  playStore.setSubscription("foreign-token", {
    packageName: "com.example.other",
  });

  expect(
    await playStore.client.fetchSubscription("foreign-token", NOW),
  ).toBeNull();
});

test("grants nothing for a forged token", async () => {
  expect(
    await playStore.client.fetchSubscription("forged-token", NOW),
  ).toBeNull();
});

test.each([401, 503])(
  "is unavailable when the API answers %i",
  async (status) => {
    playStore.setFailure("token", status);

    await expect(
      playStore.client.fetchSubscription("token", NOW),
    ).rejects.toMatchObject({
      code: "unavailable",
      message: `The Play Developer API failed with ${status}.`,
    });
  },
);
