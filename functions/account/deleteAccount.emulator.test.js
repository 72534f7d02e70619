import {
  accessAsServer,
  callFunction,
  createTestUser,
  readDocument,
  readStoredRecords,
} from "../../testing/emulators";
import { callPush, KEY_ID } from "../../testing/syncRequests";

let user;

beforeEach(async () => {
  user = await createTestUser();
  await callPush(user);
});

function callDeleteAccount() {
  return callFunction("deleteAccount", {}, user.idToken);
}

test("deletes the account document, the records and the entitlement", async () => {
  await accessAsServer((firestore) =>
    firestore.doc(`entitlements/${user.uid}`).set({ status: "active" }),
  );

  await callDeleteAccount();

  expect(await readDocument(`users/${user.uid}`)).toBeUndefined();
  expect(await readStoredRecords(user.uid, KEY_ID)).toEqual([]);
  expect(await readDocument(`entitlements/${user.uid}`)).toBeUndefined();
});

test("keeps another user's records", async () => {
  const otherUser = await createTestUser();
  await callPush(otherUser);

  await callDeleteAccount();

  expect(await readStoredRecords(otherUser.uid, KEY_ID)).toHaveLength(1);
});

test("succeeds when it is repeated", async () => {
  await callDeleteAccount();

  expect(await callDeleteAccount()).toEqual({ result: {} });
});

test.each([
  ["syncPush", { keyId: KEY_ID, baseRevision: 0, records: [] }],
  ["resetSync", { keyId: KEY_ID }],
])(
  "%s does not create the account again with an unexpired token",
  async (name, data) => {
    await callDeleteAccount();

    const { error } = await callFunction(name, data, user.idToken);

    expect(error.status).toBe("UNAUTHENTICATED");
    expect(await readDocument(`users/${user.uid}`)).toBeUndefined();
  },
);
