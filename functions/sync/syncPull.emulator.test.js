import { createTestUser } from "../../testing/emulators";
import {
  buildEnvelope,
  buildEnvelopes,
  callPull,
  callPush,
  OTHER_KEY_ID,
} from "../../testing/syncRequests";

let user;

beforeEach(async () => {
  user = await createTestUser();
});

test("returns the records after sinceRevision", async () => {
  await callPush(user, { records: buildEnvelopes(3) });

  const { result } = await callPull(user, { sinceRevision: 2 });

  expect(result).toEqual({
    records: [buildEnvelope({ id: "record-2" })],
    nextRevision: 3,
    latestRevision: 3,
    hasMore: false,
    serverTime: expect.stringMatching(/^\d{4}-.*Z$/),
  });
});

test("returns 600 records as pages of 500 and 100", async () => {
  for (const baseRevision of [0, 200, 400]) {
    await callPush(user, {
      baseRevision,
      records: buildEnvelopes(200, baseRevision),
    });
  }

  const { result: firstPage } = await callPull(user);
  const { result: secondPage } = await callPull(user, {
    sinceRevision: firstPage.nextRevision,
  });

  expect([firstPage.records.length, firstPage.hasMore]).toEqual([500, true]);
  expect([secondPage.records.length, secondPage.hasMore]).toEqual([100, false]);
});

test("returns nothing of another user with the same keyId", async () => {
  await callPush(await createTestUser());

  const { result } = await callPull(user);

  expect(result.records).toEqual([]);
});

test("refuses a keyId that is not the account's", async () => {
  await callPush(user);

  const { error } = await callPull(user, { keyId: OTHER_KEY_ID });

  expect(error.details).toEqual({ reason: "keyMismatch" });
});
