const {
  completeFirstSync,
  enableSync,
  failSync,
  openNewPhrase,
  openPhraseEntry,
  signIn,
  syncAndSignOut,
} = require("../accountSteps");

const SCENES = [
  { name: "account-signed-out" },
  {
    name: "account-unavailable",
    beforeStart: ({ services }) => {
      services.backend.isConfigured = false;
    },
  },
  {
    name: "account-signing-in",
    beforeStart: ({ services }) => services.signIn.setBehavior("slow"),
    run: signIn,
  },
  {
    name: "account-sign-in-failed",
    beforeStart: ({ services }) => services.backend.setReachable(false),
    run: signIn,
  },
  { name: "account-setup", run: signIn },
  {
    name: "account-empty",
    sample: undefined,
    settings: { isOnboarded: false },
    run: signIn,
  },
  { name: "account-phrase-create", run: openNewPhrase },
  {
    name: "account-phrase-confirm",
    run: async (driver) => {
      await openNewPhrase(driver);
      await driver.press(driver.t("account.createPhrase.action"));
      await driver.press(driver.t("account.confirmPhrase.action"));
    },
  },
  {
    name: "account-phrase-enter",
    run: async (driver) => {
      await openPhraseEntry(driver);
      await driver.fill(
        driver.t("account.enterPhrase.label"),
        "ozone drill grab fibre curtain grace pudding",
      );
      await driver.press(driver.t("account.enterPhrase.action"));
    },
  },
  {
    name: "account-phrase-lost",
    run: async (driver) => {
      await openPhraseEntry(driver);
      await driver.press(driver.t("account.enterPhrase.lost"));
    },
  },
  {
    name: "account-phrase-show",
    run: async (driver) => {
      await completeFirstSync(driver);
      await driver.press(driver.t("account.phrase.title"));
    },
  },
  { name: "account-synced", run: completeFirstSync },
  {
    name: "account-syncing",
    sample: "landlord",
    beforeStart: ({ services: { backend } }) => {
      const { syncPush } = backend;
      backend.syncPush = (data) =>
        data.baseRevision < 400 ? syncPush(data) : new Promise(() => {});
    },
    run: enableSync,
  },
  { name: "account-failed", run: (driver) => failSync(driver, "unreachable") },
  {
    name: "account-offline",
    run: async (driver) => {
      await failSync(driver, "unreachable");
      await driver.evaluate(({ services }) =>
        services.network.setOnline(false),
      );
    },
  },
  {
    name: "account-expired",
    run: (driver) => failSync(driver, "signInRequired"),
  },
  {
    name: "account-paused-on-home",
    run: async (driver) => {
      await failSync(driver, "signInRequired");
      await driver.press(driver.t("common.back"));
    },
  },
  {
    name: "account-stalled-on-home",
    run: async (driver) => {
      await failSync(driver, "refused");
      await driver.press(driver.t("common.back"));
    },
  },
  {
    name: "account-notices",
    run: async (driver) => {
      await completeFirstSync(driver);
      await driver.evaluate(({ store }) => {
        const { sync } = store.getState();
        const payload = {
          ...sync,
          keptMeterIds: ["gas"],
          quarantine: [{ id: "unreadable" }],
          tombstones: [],
        };
        store.dispatch({ type: "sync/pullApplied", payload });
      });
    },
  },
  {
    name: "account-data-choice",
    run: async (driver) => {
      await syncAndSignOut(driver);
      await driver.evaluate(({ services }) =>
        services.signIn.setLogin({ sub: "ben", email: "ben@example.com" }),
      );
      await enableSync(driver);
    },
  },
  {
    name: "account-sign-out",
    run: async (driver) => {
      await failSync(driver, "unreachable");
      await driver.press(driver.t("account.signOut.action"));
    },
  },
  {
    name: "account-delete",
    run: async (driver) => {
      await completeFirstSync(driver);
      await driver.press(driver.t("account.deletion.action"));
    },
  },
];

module.exports = SCENES.map((scene) => ({
  sample: "household",
  route: ["Account"],
  ...scene,
}));
