// Each step takes a scene's driver and starts on the Account screen, signed out.

function signIn({ t, press }) {
  return press(t("account.signIn.continueWith", { provider: "Google" }));
}

/** Resolves to the words of the new phrase. */
async function openNewPhrase(driver) {
  const { page, t, press } = driver;
  await signIn(driver);
  await press(t("account.setup.createPhrase.action"));
  const words = page.getByText(/^[a-z]{3,8}$/).filter({ visible: true });
  await words.nth(11).waitFor();
  return words.allTextContents();
}

async function enableSync(driver) {
  const { page, t, press } = driver;
  const words = await openNewPhrase(driver);
  await press(t("account.createPhrase.action"));
  for (const [index, word] of words.entries()) {
    const name = t("account.confirmPhrase.wordLabel", { position: index + 1 });
    const field = page.getByRole("textbox", { name, exact: true });
    if (await field.isVisible()) await field.fill(word);
  }
  await press(t("account.confirmPhrase.action"));
}

async function completeFirstSync(driver) {
  await enableSync(driver);
  await driver.page
    .getByText(driver.t("account.status.headlines.synced"))
    .waitFor();
}

/** Ends with three pending changes, whose sync fails with `errorCode`. */
async function failSync(driver, errorCode) {
  await completeFirstSync(driver);
  await driver.evaluate(({ services, store }, code) => {
    const { syncPull, failNextRequest } = services.backend;
    services.backend.syncPull = (data) => {
      failNextRequest("syncPull", code);
      return syncPull(data);
    };
    const upserts = { meters: Object.values(store.getState().meters) };
    store.dispatch({
      type: "records/changed",
      payload: { upserts, removals: {}, origin: "local" },
    });
  }, errorCode);
  await driver.press(driver.t("account.status.syncNow"));
}

async function syncAndSignOut(driver) {
  await completeFirstSync(driver);
  await driver.press(driver.t("account.signOut.action"));
  await driver.page.getByText(driver.t("account.signOut.title")).waitFor();
  await driver.press(driver.t("account.signOut.action"));
}

async function openPhraseEntry(driver) {
  await syncAndSignOut(driver);
  await signIn(driver);
  await driver.press(driver.t("account.setup.enterPhrase.action"));
}

module.exports = {
  completeFirstSync,
  enableSync,
  failSync,
  openNewPhrase,
  openPhraseEntry,
  signIn,
  syncAndSignOut,
};
