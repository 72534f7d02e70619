const { onCall } = require("firebase-functions/https");
const { object, string } = require("yup");

const { parseData, requireExistingUser, requireUid } = require("../requests");
const { updateEntitlement } = require("./updateEntitlement");

const MAX_TOKEN_LENGTH = 16_384;
// A JWS or a Play purchase token. The token becomes a URL path segment of the Play API.
const TOKEN_PATTERN = /^[\w-][\w.-]*$/;

const requestSchema = object({
  proof: object({
    store: string().required().oneOf(["appStore", "playStore"]),
    token: string().required().max(MAX_TOKEN_LENGTH).matches(TOKEN_PATTERN),
  }).noUnknown(),
})
  .required()
  .noUnknown();

/** Takes `{ proof? }` and returns the caller's entitlement, as the stores now report it. */
exports.verifyPurchase = onCall(
  { secrets: ["APP_STORE_PRIVATE_KEY"] },
  async (request) => {
    const uid = requireUid(request);
    const { proof } = parseData(request, requestSchema);
    await requireExistingUser(uid);

    // Loaded here, so that the stores' libraries do not slow every function's cold start.
    const { createStoreClient } = require("./createStoreClient");
    return updateEntitlement({
      uid,
      proof,
      getStoreClient: createStoreClient,
      now: new Date(),
    });
  },
);
