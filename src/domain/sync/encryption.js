import { xchacha20poly1305 } from "@noble/ciphers/chacha.js";
import { bytesToUtf8, concatBytes, utf8ToBytes } from "@noble/ciphers/utils.js";
import { fromByteArray, toByteArray } from "base64-js";

// docs/encryption.md describes this format.
const FORMAT_VERSION = 1;
const SCHEMA_VERSION = 1;
const NONCE_BYTE_COUNT = 24;
const PADDING_BLOCK_BYTE_COUNT = 512;
const SPACE_BYTE = 0x20;

/** Pads with spaces, which `JSON.parse` ignores. */
function padJson(bytes) {
  const blockCount = Math.ceil(bytes.length / PADDING_BLOCK_BYTE_COUNT);
  const padded = new Uint8Array(blockCount * PADDING_BLOCK_BYTE_COUNT).fill(
    SPACE_BYTE,
  );
  padded.set(bytes);
  return padded;
}

function createCipher({ uid, keyId, recordKey }, { id, updatedAt }, nonce) {
  const authenticatedData = JSON.stringify([
    FORMAT_VERSION,
    uid,
    keyId,
    id,
    updatedAt,
  ]);
  return xchacha20poly1305(recordKey, nonce, utf8ToBytes(authenticatedData));
}

/** Returns the envelope that the server stores: `{ id, updatedAt, formatVersion, ciphertext }`. */
export function encryptVersion(version, keys, getRandomBytes) {
  const { id, type, updatedAt, data } = version;
  const plaintext = JSON.stringify({
    schemaVersion: SCHEMA_VERSION,
    type,
    data,
  });
  const nonce = getRandomBytes(NONCE_BYTE_COUNT);
  const encrypted = createCipher(keys, version, nonce).encrypt(
    padJson(utf8ToBytes(plaintext)),
  );
  return {
    id,
    updatedAt,
    formatVersion: FORMAT_VERSION,
    ciphertext: fromByteArray(concatBytes(nonce, encrypted)),
  };
}

/** Returns the version, or null if the envelope fails authentication or has an unknown format or schema. */
export function decryptEnvelope(envelope, keys) {
  if (envelope.formatVersion !== FORMAT_VERSION) return null;
  try {
    const bytes = toByteArray(envelope.ciphertext);
    const cipher = createCipher(
      keys,
      envelope,
      bytes.subarray(0, NONCE_BYTE_COUNT),
    );
    const plaintext = bytesToUtf8(
      cipher.decrypt(bytes.subarray(NONCE_BYTE_COUNT)),
    );
    const { schemaVersion, type, data } = JSON.parse(plaintext);
    if (schemaVersion !== SCHEMA_VERSION) return null;
    return { id: envelope.id, type, updatedAt: envelope.updatedAt, data };
  } catch {
    return null;
  }
}
