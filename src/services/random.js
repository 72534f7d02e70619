import { getRandomValues, randomUUID } from "expo-crypto";

export function createRandom() {
  return {
    createUuid: () => randomUUID(),
    // expo-crypto's `getRandomBytes` can fall back to Math.random in development.
    getRandomBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),
  };
}
