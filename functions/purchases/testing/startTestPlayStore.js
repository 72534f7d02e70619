const { androidpublisher } = require("@googleapis/androidpublisher");
const { once } = require("node:events");
const { createServer } = require("node:http");

const { createPlayStore } = require("../playStore");

const PACKAGE_NAME = "com.example.meterblick";

function getPurchasePath(packageName, token) {
  return `/androidpublisher/v3/applications/${packageName}/purchases/subscriptionsv2/tokens/${token}`;
}

/** Returns a Play `client` that uses Google's library against a loopback Play Developer API. */
async function startTestPlayStore() {
  const responses = new Map();
  const server = createServer((request, response) => {
    const { status, body = { error: { code: status } } } = responses.get(
      request.url,
    ) ?? {
      status: 400,
    };
    response
      .writeHead(status, { "content-type": "application/json" })
      .end(JSON.stringify(body));
  });
  await once(server.listen(0, "127.0.0.1"), "listening");

  function setSubscription(
    token,
    { packageName = PACKAGE_NAME, state = "ACTIVE", ...item } = {},
  ) {
    const lineItem = {
      productId: "meterblick_pro_monthly",
      expiryTime: "2025-07-01T00:00:00Z",
      autoRenewingPlan: { autoRenewEnabled: true },
      ...item,
    };
    responses.set(getPurchasePath(packageName, token), {
      status: 200,
      body: {
        subscriptionState: `SUBSCRIPTION_STATE_${state}`,
        lineItems: [lineItem],
      },
    });
  }

  function setFailure(token, status) {
    responses.set(getPurchasePath(PACKAGE_NAME, token), { status });
  }

  const publisher = androidpublisher({
    version: "v3",
    rootUrl: `http://127.0.0.1:${server.address().port}/`,
    retry: false,
    // The default is a dynamic import of node-fetch, which Jest cannot load.
    fetchImplementation: fetch,
  });
  return {
    client: createPlayStore({ publisher, packageName: PACKAGE_NAME }),
    setFailure,
    setSubscription,
    stopServer: () => once(server.close(), "close"),
  };
}

module.exports = { startTestPlayStore };
