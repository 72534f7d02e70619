import { FirebaseError } from "firebase/app";

import { SyncError } from "../domain/sync/SyncError";

const CODES_BY_FIREBASE_CODE = {
  "auth/network-request-failed": "unreachable",
  "auth/timeout": "unreachable",
  "auth/too-many-requests": "unreachable",
  "auth/invalid-refresh-token": "signInRequired",
  "auth/invalid-user-token": "signInRequired",
  "auth/user-token-expired": "signInRequired",
  "auth/user-mismatch": "accountMismatch",
  "functions/deadline-exceeded": "unreachable",
  // The SDK reports a failed connection as "internal".
  "functions/internal": "unreachable",
  "functions/resource-exhausted": "unreachable",
  "functions/unavailable": "unreachable",
  "functions/unknown": "unreachable",
  "functions/unauthenticated": "signInRequired",
};

/** Rethrows a FirebaseError as a SyncError, and any other error unchanged. */
export function rethrowAsSyncError(error) {
  if (!(error instanceof FirebaseError)) throw error;
  const code =
    error.details?.reason ?? CODES_BY_FIREBASE_CODE[error.code] ?? "refused";
  throw new SyncError(code, { cause: error });
}
