import { deleteApp, initializeApp } from "firebase-admin/app";
import { getFirestore } from "firebase-admin/firestore";
import { randomUUID } from "node:crypto";

import {
  EMULATOR_CONFIG,
  EMULATORS,
} from "../../dev/emulators/emulatorSettings";
import { deletePurchaseData } from "./deletePurchaseData";
import { getEntitlementReference } from "./purchaseDocuments";
import { createTestAppStore } from "./testing/createTestAppStore";
import { startTestPlayStore } from "./testing/startTestPlayStore";
import { updateEntitlement } from "./updateEntitlement";

const stores = { appStore: createTestAppStore() };
let app;

beforeAll(async () => {
  process.env.FIRESTORE_EMULATOR_HOST = `${EMULATORS.firestore.host}:${EMULATORS.firestore.port}`;
  process.env.METADATA_SERVER_DETECTION = "none";
  app = initializeApp({ projectId: EMULATOR_CONFIG.projectId });
  stores.playStore = await startTestPlayStore();
});

afterAll(async () => {
  await stores.playStore.stopServer();
  await getFirestore().terminate();
  await deleteApp(app);
});

function submitProof(uid, proof) {
  const getStoreClient = (store) => stores[store].client;
  return updateEntitlement({
    uid,
    proof,
    getStoreClient,
    now: new Date("2025-06-01T00:00:00Z"),
  });
}

async function readEntitlement(uid) {
  return (await getEntitlementReference(uid).get()).data();
}

function createPlayProof(storeState) {
  const token = randomUUID();
  stores.playStore.setSubscription(token, storeState);
  return { store: "playStore", token };
}

function createAppStoreProof(storeState) {
  const originalTransactionId = randomUUID();
  stores.appStore.setSubscription(originalTransactionId, storeState);
  return {
    store: "appStore",
    token: stores.appStore.signTransaction({ originalTransactionId }),
  };
}

async function createSubscriber() {
  const subscriber = { uid: randomUUID(), proof: createPlayProof() };
  await submitProof(subscriber.uid, subscriber.proof);
  return subscriber;
}

test("writes the store's answer to entitlements/{uid}", async () => {
  const uid = randomUUID();

  await submitProof(
    uid,
    createPlayProof({ expiryTime: "2025-07-01T00:00:00Z" }),
  );

  expect(await readEntitlement(uid)).toEqual({
    status: "active",
    plan: "monthly",
    expiresAt: "2025-07-01T00:00:00.000Z",
    willRenew: true,
    isLegacyFree: false,
    verifiedAt: "2025-06-01T00:00:00.000Z",
  });
});

test("writes nothing for a forged proof", async () => {
  const uid = randomUUID();

  await expect(
    submitProof(uid, { store: "playStore", token: "forged" }),
  ).rejects.toMatchObject({
    details: { reason: "invalidProof" },
  });

  expect(await readEntitlement(uid)).toBeUndefined();
});

test("grants nothing for a transaction that was signed before its refund", async () => {
  const proof = createAppStoreProof({
    transaction: { revocationDate: Date.parse("2025-05-20") },
  });

  expect(await submitProof(randomUUID(), proof)).toMatchObject({
    status: "expired",
  });
});

test("keeps an App Store subscription when an expired Play proof arrives", async () => {
  const uid = randomUUID();
  await submitProof(uid, createAppStoreProof());

  const entitlement = await submitProof(
    uid,
    createPlayProof({ state: "EXPIRED" }),
  );

  expect(entitlement).toMatchObject({ status: "active", plan: "yearly" });
});

test("learns of a renewal without a proof", async () => {
  const { uid, proof } = await createSubscriber();
  stores.playStore.setSubscription(proof.token, {
    expiryTime: "2025-08-01T00:00:00Z",
  });

  expect(await submitProof(uid)).toMatchObject({
    expiresAt: "2025-08-01T00:00:00.000Z",
  });
});

test("leaves the entitlement unchanged while the store is unavailable", async () => {
  const { uid, proof } = await createSubscriber();
  stores.playStore.setFailure(proof.token, 503);

  await expect(submitProof(uid)).rejects.toMatchObject({ code: "unavailable" });

  expect(await readEntitlement(uid)).toMatchObject({ status: "active" });
});

test("keeps an operator's isLegacyFree when a subscription lapses", async () => {
  const uid = randomUUID();
  await getEntitlementReference(uid).set({ isLegacyFree: true });

  await submitProof(uid, createPlayProof({ state: "EXPIRED" }));

  expect(await readEntitlement(uid)).toMatchObject({
    status: "expired",
    isLegacyFree: true,
  });
});

describe("one purchase", () => {
  test("is refused for a second account", async () => {
    const { proof } = await createSubscriber();

    await expect(submitProof(randomUUID(), proof)).rejects.toMatchObject({
      details: { reason: "linkedToAnotherAccount" },
    });
  });

  test("goes to one of two accounts that submit it at once", async () => {
    const proof = createPlayProof();

    const results = await Promise.allSettled([
      submitProof(randomUUID(), proof),
      submitProof(randomUUID(), proof),
    ]);

    expect(results.map((result) => result.status).sort()).toEqual([
      "fulfilled",
      "rejected",
    ]);
  });

  test("can be linked again after its account is deleted", async () => {
    const { uid, proof } = await createSubscriber();

    await deletePurchaseData(uid);

    expect(await submitProof(randomUUID(), proof)).toMatchObject({
      status: "active",
    });
  });
});
