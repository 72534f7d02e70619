const { createSceneDriver } = require("./createSceneDriver");
const { scaleText } = require("./scaleText");

const DEFAULT_NOW = "2026-11-19T17:05:00.000Z";
const BUNDLE_TIMEOUT_MS = 300_000;
const ACTION_TIMEOUT_MS = 15_000;
const LAYOUT_DELAY_MS = 350;

const SMALL_PHONE = { height: 568, insets: { top: 20, bottom: 0 } };
const REGULAR_PHONE = { height: 844, insets: { top: 44, bottom: 24 } };

/** `name` is theme-language-width, with an optional "-large" for 200% text. */
function parseVariant(name) {
  const [theme, language, width, textSize] = name.split("-");
  const phone = Number(width) <= 320 ? SMALL_PHONE : REGULAR_PHONE;
  return {
    name,
    theme,
    language,
    width: Number(width),
    fontScale: textSize ? 2 : 1,
    ...phone,
  };
}

async function openScenePage(browser, url, variant) {
  const page = await browser.newPage({
    viewport: { width: variant.width, height: variant.height },
    deviceScaleFactor: 2,
    colorScheme: variant.theme,
    reducedMotion: "reduce",
    timezoneId: "Europe/Berlin",
  });
  // Without Metro's sockets, an edited file cannot reload the page during a run.
  await page.routeWebSocket(/./, () => {});
  const session = await page.context().newCDPSession(page);
  await session.send("Emulation.setSafeAreaInsetsOverride", {
    insets: variant.insets,
  });

  page.on("pageerror", (error) =>
    console.error(`${variant.name}: ${error.message}`),
  );
  page.on("console", (message) => {
    if (message.type() === "error")
      console.error(`${variant.name}: ${message.text().slice(0, 400)}`);
  });
  await page.goto(`${url}/?scenes`, { timeout: BUNDLE_TIMEOUT_MS });
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  await page.waitForFunction("globalThis.sceneHost");
  return page;
}

/** Starts the app as `scene` describes and returns a PNG. */
async function captureScene(page, scene, variant) {
  const { theme, language, width, fontScale } = variant;
  const driver = createSceneDriver(page, language);

  await page.setViewportSize({ width, height: scene.height ?? variant.height });
  await page.evaluate("new Promise(requestAnimationFrame)");
  await driver.evaluate((host, options) => host.prepareScene(options), {
    now: scene.now ?? DEFAULT_NOW,
    sample: scene.sample,
    records: scene.records,
    entitlement: scene.entitlement,
    settings: { theme, language, ...scene.settings },
    fontScale,
  });
  if (scene.beforeStart) await driver.evaluate(scene.beforeStart);
  await driver.evaluate((host) => host.startApp());
  await page
    .getByRole("button")
    .or(page.getByRole("progressbar"))
    .first()
    .waitFor();

  if (scene.route) {
    await page.waitForFunction("sceneHost.navigation?.isReady()");
    await driver.evaluate(
      ({ navigation }, route) => navigation.navigate(...route),
      scene.route,
    );
  }
  await scene.run?.(driver);
  await page.waitForTimeout(LAYOUT_DELAY_MS);

  if (fontScale > 1) {
    await page.evaluate(scaleText, fontScale);
    await page.waitForTimeout(LAYOUT_DELAY_MS);
  }
  return page.screenshot();
}

module.exports = { captureScene, openScenePage, parseVariant };
