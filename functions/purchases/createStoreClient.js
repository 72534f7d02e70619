const {
  AppStoreServerAPIClient,
  Environment,
  SignedDataVerifier,
} = require("@apple/app-store-server-library");
const { androidpublisher, auth } = require("@googleapis/androidpublisher");

const { createAppStore } = require("./appStore");
const { createStoreUnavailableError } = require("./errors");
const { createPlayStore } = require("./playStore");

function requireVariable(name) {
  if (!process.env[name]) {
    throw createStoreUnavailableError(
      `The environment variable ${name} is not set.`,
    );
  }
  return process.env[name];
}

function createAppStoreClient() {
  // The library's other environments, Xcode and LocalTesting, skip the signature check.
  const environment =
    process.env.APP_STORE_ENVIRONMENT === "Sandbox"
      ? Environment.SANDBOX
      : Environment.PRODUCTION;
  const bundleId = requireVariable("APP_STORE_BUNDLE_ID");
  const enableOnlineChecks = true;

  return createAppStore({
    verifier: new SignedDataVerifier(
      [Buffer.from(requireVariable("APP_STORE_ROOT_CERTIFICATE"), "base64")],
      enableOnlineChecks,
      environment,
      bundleId,
      Number(requireVariable("APP_STORE_APP_ID")),
    ),
    apiClient: new AppStoreServerAPIClient(
      requireVariable("APP_STORE_PRIVATE_KEY"),
      requireVariable("APP_STORE_KEY_ID"),
      requireVariable("APP_STORE_ISSUER_ID"),
      bundleId,
      environment,
    ),
  });
}

function createPlayStoreClient() {
  return createPlayStore({
    packageName: requireVariable("PLAY_PACKAGE_NAME"),
    publisher: androidpublisher({
      version: "v3",
      auth: new auth.GoogleAuth({
        scopes: "https://www.googleapis.com/auth/androidpublisher",
      }),
    }),
  });
}

/**
 * Returns the client of `store`, "appStore" or "playStore", configured from the environment:
 * - `getPurchaseId(token)` resolves to the id that stays constant across renewals
 * - `fetchSubscription(purchaseId, now)` resolves to `{ status, plan, expiresAt, willRenew }`,
 *   or to null if the store knows no Pro subscription under that id
 */
function createStoreClient(store) {
  return store === "appStore"
    ? createAppStoreClient()
    : createPlayStoreClient();
}

module.exports = { createStoreClient };
