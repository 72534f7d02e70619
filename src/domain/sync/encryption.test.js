import { xchacha20poly1305 } from "@noble/ciphers/chacha.js";

import { TEST_PHRASE } from "../../../dev/testLogins";
import { decryptEnvelope, encryptVersion } from "./encryption";
import { deriveKeys } from "./keys";

const KEYS = deriveKeys(TEST_PHRASE, "user-1");
const NONCE = Uint8Array.from({ length: 24 }, (_, index) => index);
const TOMBSTONE = {
  id: "reading-1",
  type: "readings",
  updatedAt: "2025-01-01T00:00:00.000Z",
  data: null,
};

function encryptData(data) {
  return encryptVersion({ ...TOMBSTONE, data }, KEYS, () => NONCE);
}

function decodeCiphertext({ ciphertext }) {
  return Buffer.from(ciphertext, "base64");
}

// libsodium and Python's hmac module produce the same values.
describe("the test vector of docs/encryption.md", () => {
  test("derives its keys", () => {
    expect(KEYS.keyId).toBe("48b62246edc1f926f4c26ff5e8edc264");
    expect(Buffer.from(KEYS.recordKey).toString("hex")).toBe(
      "3e22264ea87c532f18c23aa6d271b7e4f8fe02a8658db704da038660fd1aaeda",
    );
  });

  test("produces its ciphertext and tag", () => {
    const bytes = decodeCiphertext(encryptData(null));

    expect(bytes.subarray(24, 40).toString("hex")).toBe(
      "99c1be9a277ee394f97105a3ce2397f8",
    );
    expect(bytes.subarray(-16).toString("hex")).toBe(
      "a7c685d3e4cc71aa95c7e08c3474d118",
    );
  });
});

test("decrypts text outside ASCII unchanged", () => {
  const envelope = encryptData({ note: "Zähler 🔥 " });

  expect(decryptEnvelope(envelope, KEYS)).toEqual({
    ...TOMBSTONE,
    data: { note: "Zähler 🔥 " },
  });
});

test.each([
  [0, 552],
  [400, 552],
  [500, 1064],
])(
  "pads a note of %i characters to %i bytes with nonce and tag",
  (noteLength, expectedByteCount) => {
    const envelope = encryptData({ note: "x".repeat(noteLength) });

    expect(decodeCiphertext(envelope)).toHaveLength(expectedByteCount);
  },
);

test.each([
  { id: "reading-2" },
  { updatedAt: "2025-01-01T00:00:00.001Z" },
  { formatVersion: 2 },
  { ciphertext: "not base64" },
])("rejects an envelope that was changed to %j", (changes) => {
  expect(
    decryptEnvelope({ ...encryptData(null), ...changes }, KEYS),
  ).toBeNull();
});

test("rejects the envelope of another account with the same phrase", () => {
  expect(
    decryptEnvelope(encryptData(null), deriveKeys(TEST_PHRASE, "user-2")),
  ).toBeNull();
});

test.each([
  [1, TOMBSTONE],
  [2, null],
])(
  "reads an authentic plaintext of schemaVersion %i as %j",
  (schemaVersion, expected) => {
    const authenticatedData = JSON.stringify([
      1,
      KEYS.uid,
      KEYS.keyId,
      TOMBSTONE.id,
      TOMBSTONE.updatedAt,
    ]);
    const cipher = xchacha20poly1305(
      KEYS.recordKey,
      NONCE,
      Buffer.from(authenticatedData),
    );
    const encrypted = cipher.encrypt(
      Buffer.from(
        JSON.stringify({ schemaVersion, type: "readings", data: null }),
      ),
    );
    const ciphertext = Buffer.concat([NONCE, encrypted]).toString("base64");

    expect(decryptEnvelope({ ...encryptData(null), ciphertext }, KEYS)).toEqual(
      expected,
    );
  },
);
