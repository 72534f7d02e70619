import { readFileSync } from "node:fs";

import { initializeTestEnvironment } from "@firebase/rules-unit-testing";
import { setLogLevel } from "firebase/firestore";

import { EMULATOR_CONFIG, EMULATORS } from "../dev/emulators/emulatorSettings";

const OWNER_READABLE_PATHS = ["users/anna", "entitlements/anna"];
const SERVER_ONLY_PATHS = [
  "users/anna/keys/key-1",
  "users/anna/keys/key-1/records/record-1",
  "purchases/purchase-1",
  "roles/anna",
];
const ALL_PATHS = [...OWNER_READABLE_PATHS, ...SERVER_ONLY_PATHS];
const DENIAL = { code: "permission-denied" };

let environment;
let clients;

beforeAll(async () => {
  // The SDK logs every denied write.
  setLogLevel("silent");
  environment = await initializeTestEnvironment({
    projectId: EMULATOR_CONFIG.projectId,
    firestore: {
      ...EMULATORS.firestore,
      rules: readFileSync(require.resolve("../firestore.rules"), "utf8"),
    },
  });
  await environment.withSecurityRulesDisabled(async (context) => {
    const firestore = context.firestore();
    for (const path of ALL_PATHS)
      await firestore.doc(path).set({ uid: "anna" });
  });
  clients = {
    owner: environment.authenticatedContext("anna").firestore(),
    otherUser: environment.authenticatedContext("ben").firestore(),
    signedOut: environment.unauthenticatedContext().firestore(),
  };
});

afterAll(() => environment.cleanup());

test.each(OWNER_READABLE_PATHS)("the owner reads %s", async (path) => {
  const document = await clients.owner.doc(path).get();

  expect(document.data()).toEqual({ uid: "anna" });
});

test.each(SERVER_ONLY_PATHS)("the owner cannot read %s", async (path) => {
  await expect(clients.owner.doc(path).get()).rejects.toMatchObject(DENIAL);
});

describe.each(["otherUser", "signedOut"])("%s", (clientName) => {
  test.each(ALL_PATHS)("cannot read %s", async (path) => {
    await expect(clients[clientName].doc(path).get()).rejects.toMatchObject(
      DENIAL,
    );
  });
});

describe.each(["owner", "otherUser", "signedOut"])("%s", (clientName) => {
  test.each(ALL_PATHS)("cannot write %s", async (path) => {
    await expect(
      clients[clientName].doc(path).set({ revision: 1 }),
    ).rejects.toMatchObject(DENIAL);
  });

  test.each(ALL_PATHS)("cannot delete %s", async (path) => {
    await expect(clients[clientName].doc(path).delete()).rejects.toMatchObject(
      DENIAL,
    );
  });

  test.each(ALL_PATHS)("cannot list the collection of %s", async (path) => {
    await expect(
      clients[clientName].doc(path).parent.get(),
    ).rejects.toMatchObject(DENIAL);
  });
});

test("a user cannot create their own entitlement", async () => {
  const write = clients.otherUser
    .doc("entitlements/ben")
    .set({ status: "active" });

  await expect(write).rejects.toMatchObject(DENIAL);
});

test("the owner cannot extend their entitlement", async () => {
  const write = clients.owner
    .doc("entitlements/anna")
    .update({ expiresAt: "2099-01-01T00:00:00.000Z" });

  await expect(write).rejects.toMatchObject(DENIAL);
});

test("the owner cannot add a role to their account", async () => {
  const write = clients.owner.doc("users/anna").update({ role: "admin" });

  await expect(write).rejects.toMatchObject(DENIAL);
});
