import { callFunction } from "./emulators";

export const KEY_ID = "a".repeat(32);
export const OTHER_KEY_ID = "b".repeat(32);

export function buildEnvelope(overrides) {
  return {
    id: "record-1",
    updatedAt: "2025-01-01T00:00:00.000Z",
    formatVersion: 1,
    ciphertext: "AAAA",
    ...overrides,
  };
}

export function buildEnvelopes(count, firstIndex = 0) {
  return Array.from({ length: count }, (_, index) =>
    buildEnvelope({ id: `record-${firstIndex + index}` }),
  );
}

export function callPush(user, overrides) {
  const data = {
    keyId: KEY_ID,
    baseRevision: 0,
    records: [buildEnvelope()],
    ...overrides,
  };
  return callFunction("syncPush", data, user.idToken);
}

export function callPull(user, overrides) {
  return callFunction(
    "syncPull",
    { keyId: KEY_ID, sinceRevision: 0, ...overrides },
    user.idToken,
  );
}
