import { sha512 } from "@noble/hashes/sha2.js";
import { utf8ToBytes } from "@noble/hashes/utils.js";

// Shared by all instances, so that two simulated devices never repeat a value.
let callCount = 0;

export function createFakeRandom() {
  return {
    createUuid() {
      callCount += 1;
      return `00000000-0000-4000-8000-${String(callCount).padStart(12, "0")}`;
    },
    /** `byteCount` is at most 64. */
    getRandomBytes(byteCount) {
      callCount += 1;
      return sha512(utf8ToBytes(String(callCount))).slice(0, byteCount);
    },
  };
}
