import {
  createTestUser,
  readDocument,
  readStoredRecords,
} from "../../testing/emulators";
import {
  buildEnvelope,
  buildEnvelopes,
  callPush,
  KEY_ID,
  OTHER_KEY_ID,
} from "../../testing/syncRequests";

let user;

beforeEach(async () => {
  user = await createTestUser();
});

test("gives each record its own revision", async () => {
  const { result } = await callPush(user, { records: buildEnvelopes(2) });

  expect(result).toEqual({ revision: 2 });
  expect(await readStoredRecords(user.uid, KEY_ID)).toEqual([
    buildEnvelope({ id: "record-0", revision: 1 }),
    buildEnvelope({ id: "record-1", revision: 2 }),
  ]);
});

test("accepts 200 records of 8 KiB", async () => {
  const records = buildEnvelopes(200).map((envelope) => ({
    ...envelope,
    ciphertext: "A".repeat(8192),
  }));

  const { result } = await callPush(user, { records });

  expect(result).toEqual({ revision: 200 });
});

test("requires a pull when baseRevision is behind", async () => {
  await callPush(user);

  const { error } = await callPush(user, { baseRevision: 0 });

  expect(error.details).toEqual({ reason: "pullRequired" });
});

test("registers only one of two keys that are pushed at once", async () => {
  const responses = await Promise.all([
    callPush(user, { keyId: KEY_ID, records: [] }),
    callPush(user, { keyId: OTHER_KEY_ID, records: [] }),
  ]);

  const outcomes = responses.map(({ error }) =>
    error ? error.details.reason : "registered",
  );
  expect(outcomes.sort()).toEqual(["keyMismatch", "registered"]);
});

test.each([
  [
    "a path separator in an id",
    { records: [buildEnvelope({ id: "a/b/c" })] },
    "records[0].id",
  ],
  ["a path separator in keyId", { keyId: `${KEY_ID}/records/a` }, "keyId"],
  [
    "an id that Firestore reserves",
    { records: [buildEnvelope({ id: "__name__" })] },
    "records[0].id",
  ],
  ["201 records", { records: buildEnvelopes(201) }, "records"],
  ["a repeated id", { records: [buildEnvelope(), buildEnvelope()] }, "records"],
  [
    "a ciphertext over 8 KiB",
    { records: [buildEnvelope({ ciphertext: "A".repeat(8196) })] },
    "records[0].ciphertext",
  ],
  [
    "a plaintext field",
    { records: [buildEnvelope({ note: "Cellar" })] },
    "records[0]",
  ],
  [
    "a malformed updatedAt",
    { records: [buildEnvelope({ updatedAt: "today" })] },
    "records[0].updatedAt",
  ],
  ["a null record", { records: [null] }, "records[0]"],
  ["a baseRevision that is a string", { baseRevision: "0" }, "baseRevision"],
])(
  "refuses %s and stores nothing",
  async (description, overrides, expectedPath) => {
    const { error } = await callPush(user, overrides);

    expect(error).toEqual({
      status: "INVALID_ARGUMENT",
      message: expect.stringContaining(`${expectedPath} fails`),
    });
    expect(await readDocument(`users/${user.uid}`)).toBeUndefined();
  },
);
