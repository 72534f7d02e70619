const { HttpsError } = require("firebase-functions/https");

function createInvalidProofError(message) {
  return new HttpsError("invalid-argument", message, {
    reason: "invalidProof",
  });
}

function createStoreUnavailableError(message) {
  return new HttpsError("unavailable", message, { reason: "storeUnavailable" });
}

module.exports = { createInvalidProofError, createStoreUnavailableError };
