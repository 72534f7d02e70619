import { decryptEnvelope } from "./encryption";

/** Returns the envelope's version, or null if the envelope must be quarantined. */
export function readEnvelope(envelope, keys) {
  return decryptEnvelope(envelope, keys);
}
