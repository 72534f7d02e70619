const { getAuth } = require("firebase-admin/auth");
const { HttpsError } = require("firebase-functions/https");

const RECENT_SIGN_IN_SECONDS = 5 * 60;

/** Returns the uid of the ID token that `onCall` has verified. */
function requireUid(request) {
  if (!request.auth) {
    throw new HttpsError(
      "unauthenticated",
      "The Authorization header must carry an ID token.",
    );
  }
  return request.auth.uid;
}

function requireRecentSignIn(request) {
  const isRecent =
    Date.now() / 1000 - request.auth.token.auth_time <= RECENT_SIGN_IN_SECONDS;
  if (!isRecent) {
    throw new HttpsError(
      "failed-precondition",
      `auth_time must be within the last ${RECENT_SIGN_IN_SECONDS} seconds.`,
      { reason: "recentSignInRequired" },
    );
  }
}

/** `onCall` accepts the ID token of a deleted user until the token expires. */
async function requireExistingUser(uid) {
  try {
    await getAuth().getUser(uid);
  } catch (error) {
    if (error.code !== "auth/user-not-found") throw error;
    throw new HttpsError(
      "unauthenticated",
      "The user of the ID token has been deleted.",
    );
  }
}

/** Returns `request.data` if it matches the Yup `schema` without coercion. */
function parseData(request, schema) {
  try {
    return schema.validateSync(request.data, { strict: true });
  } catch (error) {
    // Yup's own message would quote the input, which can be large.
    throw new HttpsError(
      "invalid-argument",
      `${error.path || "data"} fails the "${error.type}" rule.`,
    );
  }
}

module.exports = {
  parseData,
  requireExistingUser,
  requireRecentSignIn,
  requireUid,
};
