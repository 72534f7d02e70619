import {
  callFunction,
  createTestUser,
  readDocument,
  readStoredRecords,
} from "../../testing/emulators";
import { callPush, KEY_ID, OTHER_KEY_ID } from "../../testing/syncRequests";

test("registers the new key and deletes the old key's records", async () => {
  const user = await createTestUser();
  await callPush(user, { keyId: KEY_ID });

  await callFunction("resetSync", { keyId: OTHER_KEY_ID }, user.idToken);

  expect(await readDocument(`users/${user.uid}`)).toEqual({
    keyId: OTHER_KEY_ID,
    revision: 0,
  });
  expect(await readStoredRecords(user.uid, KEY_ID)).toEqual([]);
});

test("changes nothing when it is repeated with the current key", async () => {
  const user = await createTestUser();
  await callPush(user, { keyId: KEY_ID });

  await callFunction("resetSync", { keyId: KEY_ID }, user.idToken);

  expect(await readDocument(`users/${user.uid}`)).toEqual({
    keyId: KEY_ID,
    revision: 1,
  });
  expect(await readStoredRecords(user.uid, KEY_ID)).toHaveLength(1);
});
