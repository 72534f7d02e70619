import {
  backdateSignIn,
  callFunction,
  createTestUser,
  readDocument,
} from "../testing/emulators";
import { callPush, KEY_ID, OTHER_KEY_ID } from "../testing/syncRequests";

const DESTRUCTIVE_REQUESTS = [
  ["resetSync", { keyId: OTHER_KEY_ID }],
  ["deleteAccount", {}],
];
const ALL_REQUESTS = [
  ["getAccountKeyId", {}],
  ["syncPull", { keyId: KEY_ID, sinceRevision: 0 }],
  ["syncPush", { keyId: KEY_ID, baseRevision: 1, records: [] }],
  ...DESTRUCTIVE_REQUESTS,
];

test.each(ALL_REQUESTS)(
  "%s refuses a request without a token",
  async (name, data) => {
    const { error } = await callFunction(name, data);

    expect(error.status).toBe("UNAUTHENTICATED");
  },
);

test.each(ALL_REQUESTS)("%s refuses a uid in the body", async (name, data) => {
  const [caller, otherUser] = [await createTestUser(), await createTestUser()];
  await callPush(otherUser);

  const { error } = await callFunction(
    name,
    { ...data, uid: otherUser.uid },
    caller.idToken,
  );

  expect(error.status).toBe("INVALID_ARGUMENT");
  expect(await readDocument(`users/${otherUser.uid}`)).toEqual({
    keyId: KEY_ID,
    revision: 1,
  });
});

test.each(DESTRUCTIVE_REQUESTS)(
  "%s refuses a sign-in from 10 minutes ago",
  async (name, data) => {
    const { idToken } = await createTestUser();

    const { error } = await callFunction(
      name,
      data,
      backdateSignIn(idToken, 600),
    );

    expect(error.details).toEqual({ reason: "recentSignInRequired" });
  },
);
