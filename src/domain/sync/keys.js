import { hkdf } from "@noble/hashes/hkdf.js";
import { sha256 } from "@noble/hashes/sha2.js";
import { bytesToHex, utf8ToBytes } from "@noble/hashes/utils.js";
import { mnemonicToEntropy } from "@scure/bip39";
import { wordlist } from "@scure/bip39/wordlists/english.js";

const RECORD_KEY_LABEL = "meterblick/v1/record-key";
const KEY_ID_LABEL = "meterblick/v1/key-id";

/** Returns `{ uid, keyId, recordKey }`. `keyId` is public; `recordKey` never leaves the device. */
export function deriveKeys(phrase, uid) {
  const entropy = mnemonicToEntropy(phrase, wordlist);

  function deriveBytes(label, byteCount) {
    return hkdf(
      sha256,
      entropy,
      utf8ToBytes(uid),
      utf8ToBytes(label),
      byteCount,
    );
  }

  return {
    uid,
    keyId: bytesToHex(deriveBytes(KEY_ID_LABEL, 16)),
    recordKey: deriveBytes(RECORD_KEY_LABEL, 32),
  };
}
