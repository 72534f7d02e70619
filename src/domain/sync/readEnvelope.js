import { isValidRecord } from "../backup/recordValidation";
import { decryptEnvelope } from "./encryption";
import { isTombstone } from "./versions";

function hasValidRecord({ id, type, updatedAt, data }) {
  return (
    isValidRecord(type, data) && data.id === id && data.updatedAt === updatedAt
  );
}

/** Returns the envelope's version, or null if the envelope must be quarantined. */
export function readEnvelope(envelope, keys) {
  const version = decryptEnvelope(envelope, keys);
  return version && (isTombstone(version) || hasValidRecord(version))
    ? version
    : null;
}
