const {
  APIException,
  Environment,
  SignedDataVerifier,
} = require("@apple/app-store-server-library");

const { createAppStore } = require("../appStore");
const { createCertificateChain } = require("./createCertificateChain");

const BUNDLE_ID = "com.example.meterblick";
const APP_ID = 1234567890;
const COMMON_FIELDS = {
  environment: "Production",
  signedDate: Date.parse("2025-05-01"),
};

/**
 * Returns an App Store `client` that uses Apple's verifier with a self-made
 * root certificate, and an in-memory stand-in for the App Store Server API.
 */
function createTestAppStore() {
  const { rootCertificate, signPayload } = createCertificateChain();
  const responses = new Map();

  function signTransaction(fields) {
    return signPayload({
      ...COMMON_FIELDS,
      bundleId: BUNDLE_ID,
      originalTransactionId: "1000",
      productId: "meterblick_pro_yearly",
      expiresDate: Date.parse("2026-05-01"),
      ...fields,
    });
  }

  function setSubscription(
    originalTransactionId,
    { transaction, renewal } = {},
  ) {
    const item = {
      originalTransactionId,
      signedTransactionInfo: signTransaction({
        originalTransactionId,
        ...transaction,
      }),
      signedRenewalInfo: signPayload({
        ...COMMON_FIELDS,
        autoRenewStatus: 1,
        ...renewal,
      }),
    };
    responses.set(originalTransactionId, {
      data: [{ lastTransactions: [item] }],
    });
  }

  function setFailure(originalTransactionId, statusCode) {
    responses.set(originalTransactionId, new APIException(statusCode));
  }

  async function getAllSubscriptionStatuses(originalTransactionId) {
    const response =
      responses.get(originalTransactionId) ?? new APIException(404);
    if (response instanceof APIException) throw response;
    return response;
  }

  const enableOnlineChecks = false;
  const client = createAppStore({
    verifier: new SignedDataVerifier(
      [rootCertificate],
      enableOnlineChecks,
      Environment.PRODUCTION,
      BUNDLE_ID,
      APP_ID,
    ),
    apiClient: { getAllSubscriptionStatuses },
  });
  return { client, setFailure, setSubscription, signTransaction };
}

module.exports = { createTestAppStore };
