import { setImmediate as flushPromises } from "node:timers/promises";

import { createFakeBackend } from "../../dev/fakes/createFakeBackend";
import { createFakeBilling } from "../../dev/fakes/createFakeBilling";
import { createFakeClock } from "../../dev/fakes/createFakeClock";
import { createLoadedStore } from "../../testing/createLoadedStore";
import { appForegrounded, appStarted } from "./appSlice";
import { startEntitlementListeners } from "./entitlementListeners";
import {
  selectEntitlement,
  selectIsProofLinkedElsewhere,
} from "./entitlementSelectors";
import { purchasePlan } from "./entitlementThunks";
import { signedIn, signedOut } from "./syncSlice";
import { connectivityChanged } from "./syncStatusSlice";

const PROOF = { store: "playStore", token: "purchase-token" };
const userSignedIn = signedIn({ account: { uid: "alice" }, setupStep: null });

async function startDevice(status) {
  const clock = createFakeClock("2025-06-01T00:00:00Z");
  const billing = createFakeBilling({ clock, status });
  const services = { clock, billing, backend: createFakeBackend({ clock }) };
  const store = await createLoadedStore(services);
  startEntitlementListeners({ store, services });

  async function dispatchAndSettle(action) {
    await store.dispatch(action);
    await flushPromises();
  }
  await dispatchAndSettle(appStarted({ nowMs: clock.getNow().getTime() }));

  return {
    ...services,
    store,
    dispatchAndSettle,
    enterForegroundAt: (date) =>
      dispatchAndSettle(appForegrounded({ nowMs: Date.parse(date) })),
    getStatus: () => selectEntitlement(store.getState()).status,
  };
}

function createDeferred() {
  const deferred = {};
  deferred.promise = new Promise((resolve) => {
    deferred.resolve = resolve;
  });
  return deferred;
}

describe("without an account", () => {
  test("reads the store's entitlement at start", async () => {
    const device = await startDevice("trial");

    expect(device.getStatus()).toBe("trial");
  });

  test("sends no request to the server", async () => {
    const device = await startDevice("active");

    expect(device.backend.getRequests()).toEqual([]);
  });

  test("reads it again on foreground", async () => {
    const device = await startDevice("none");
    device.billing.getEntitlement = async () => ({ status: "active" });

    await device.dispatchAndSettle(appForegrounded());

    expect(device.getStatus()).toBe("active");
  });

  test("ends Pro when the store reports a refund", async () => {
    const device = await startDevice("active");

    device.billing.setStatus("expired");
    await flushPromises();

    expect(device.getStatus()).toBe("expired");
  });

  test.each(["fail", "slow"])(
    "keeps Pro across a renewal with behavior %s",
    async (behavior) => {
      const device = await startDevice("active");
      device.billing.setBehavior(behavior);

      await device.enterForegroundAt("2026-06-04");

      expect(device.getStatus()).toBe("active");
    },
  );

  test("keeps Pro when the first start after a renewal is offline and weeks later", async () => {
    const device = await startDevice("active");
    device.billing.setBehavior("fail");

    await device.enterForegroundAt("2026-06-28");

    expect(device.getStatus()).toBe("active");
  });

  test("ends Pro 7 days after the first attempt to confirm a renewal", async () => {
    const device = await startDevice("active");
    device.billing.setBehavior("fail");
    await device.enterForegroundAt("2026-06-28");
    await device.enterForegroundAt("2026-07-01");

    await device.enterForegroundAt("2026-07-05");

    expect(device.getStatus()).toBe("expired");
  });

  test("grants a purchase on a device whose clock is a year ahead of the store's", async () => {
    const device = await startDevice("none");
    await device.enterForegroundAt("2026-06-01");

    await device.dispatchAndSettle(purchasePlan("monthly"));

    expect(device.getStatus()).toBe("active");
  });

  test("asks the store again on reconnect", async () => {
    const device = await startDevice("none");
    await device.dispatchAndSettle(connectivityChanged(false));
    device.billing.getEntitlement = async () => ({ status: "active" });

    await device.dispatchAndSettle(connectivityChanged(true));

    expect(device.getStatus()).toBe("active");
  });

  test("ignores a late answer that predates a purchase", async () => {
    const device = await startDevice("none");
    const lateAnswer = createDeferred();
    jest
      .spyOn(device.billing, "getEntitlement")
      .mockReturnValueOnce(lateAnswer.promise);
    await device.dispatchAndSettle(appForegrounded());
    await device.dispatchAndSettle(purchasePlan("monthly"));

    lateAnswer.resolve({ status: "none" });
    await flushPromises();

    expect(device.getStatus()).toBe("active");
  });
});

describe("with an account", () => {
  test("sends the store's proof, and no status, to the server", async () => {
    const device = await startDevice("none");
    device.billing.getEntitlement = async () => ({
      status: "active",
      proof: PROOF,
    });

    await device.dispatchAndSettle(userSignedIn);

    expect(device.backend.getRequests()).toEqual([
      { name: "verifyPurchase", data: { proof: PROOF } },
    ]);
  });

  test("has the account's Pro even if the store fails", async () => {
    const device = await startDevice("none");
    device.billing.setBehavior("fail");
    device.backend.setEntitlement({ status: "active" });

    await device.dispatchAndSettle(userSignedIn);

    expect(device.getStatus()).toBe("active");
  });

  test("keeps the account's Pro while the server is unreachable", async () => {
    const device = await startDevice("none");
    device.backend.setEntitlement({ status: "active" });
    await device.dispatchAndSettle(userSignedIn);
    device.backend.setReachable(false);

    await device.dispatchAndSettle(appForegrounded());

    expect(device.getStatus()).toBe("active");
  });

  test("loses the account's Pro on sign-out", async () => {
    const device = await startDevice("none");
    device.backend.setEntitlement({ status: "active" });
    await device.dispatchAndSettle(userSignedIn);

    await device.dispatchAndSettle(signedOut());

    expect(device.getStatus()).toBe("none");
  });

  test("ignores an answer that arrives after sign-out", async () => {
    const device = await startDevice("none");
    const lateAnswer = createDeferred();
    device.backend.interceptNextRequest(
      "verifyPurchase",
      () => lateAnswer.promise,
    );
    await device.dispatchAndSettle(userSignedIn);
    await device.dispatchAndSettle(signedOut());

    lateAnswer.resolve({ status: "active" });
    await flushPromises();

    expect(device.getStatus()).toBe("none");
  });

  test("reports a purchase that is linked to another account", async () => {
    const device = await startDevice("none");
    device.billing.getEntitlement = async () => ({
      status: "active",
      proof: PROOF,
    });
    device.backend.failNextRequest("verifyPurchase", "linkedToAnotherAccount");

    await device.dispatchAndSettle(userSignedIn);

    expect(selectIsProofLinkedElsewhere(device.store.getState())).toBe(true);
  });
});
