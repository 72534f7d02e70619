import { SyncError } from "../domain/sync/SyncError";

const REVOKE_TOKEN_URL =
  "https://identitytoolkit.googleapis.com/v2/accounts:revokeToken";

/**
 * Calls Firebase Authentication's REST endpoint, as Firebase's iOS SDK does. The
 * JavaScript SDK's `revokeAccessToken` accepts only an access token, and native
 * Sign in with Apple returns only an authorization code.
 */
export async function revokeAppleToken({
  apiKey,
  firebaseIdToken,
  authorizationCode,
  bundleId,
}) {
  const response = await fetch(`${REVOKE_TOKEN_URL}?key=${apiKey}`, {
    method: "POST",
    headers: {
      "Content-Type": "application/json",
      "X-Ios-Bundle-Identifier": bundleId,
    },
    body: JSON.stringify({
      providerId: "apple.com",
      tokenType: "CODE",
      token: authorizationCode,
      idToken: firebaseIdToken,
    }),
  }).catch((error) => {
    throw new SyncError("unreachable", { cause: error });
  });
  if (!response.ok)
    throw new Error(`accounts:revokeToken returned HTTP ${response.status}`);
}
