import { openMmkv } from "../storage/openMmkv";

/**
 * The key-value store under the storage engine. It is not encrypted, because a
 * phone restore can bring back the data without the key.
 */
export function createStorage() {
  return openMmkv("state");
}
