const { onCall } = require("firebase-functions/https");

const { parseData, requireUid } = require("../requests");
const { getAccountReference } = require("../sync/accountDocuments");
const { emptySchema } = require("../sync/schemas");

/** Returns the caller's `keyId`, or null if no device has created a recovery phrase. */
exports.getAccountKeyId = onCall(async (request) => {
  const uid = requireUid(request);
  parseData(request, emptySchema);

  const account = await getAccountReference(uid).get();
  return { keyId: account.get("keyId") ?? null };
});
