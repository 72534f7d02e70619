const assert = require("node:assert/strict");
const { after, before, test } = require("node:test");

const { launchBrowser } = require("../dev/browser/launchBrowser");
const { startPreviewServer } = require("../dev/browser/startPreviewServer");

// The first request waits for Metro to build the bundle.
const BUNDLE_TIMEOUT_MS = 600_000;

let server;
let browser;

before(async () => {
  server = await startPreviewServer();
  browser = await launchBrowser();
});

after(async () => {
  await browser?.close();
  server?.stop();
});

/** Opens the preview with empty storage. */
async function openApp() {
  const page = await browser.newPage({
    viewport: { width: 390, height: 844 },
    locale: "en-GB",
  });
  await page.goto(server.url, { timeout: BUNDLE_TIMEOUT_MS });
  return page;
}

function pressControl(page, name, role = "button") {
  return page.getByRole(role, { name }).first().click();
}

/** Waits for the first visible element that matches `pattern`, and returns its text. */
async function getVisibleText(page, pattern) {
  const text = await page
    .getByText(pattern)
    .filter({ visible: true })
    .first()
    .textContent();
  return text.replace(/\s/g, " ");
}

function getCounterLabel(page) {
  return page.getByRole("img", { name: /kWh/ }).getAttribute("aria-label");
}

async function chooseFile(page, buttonName, file) {
  const [fileChooser] = await Promise.all([
    page.waitForEvent("filechooser"),
    pressControl(page, buttonName),
  ]);
  await fileChooser.setFiles(file);
}

async function finishOnboarding(page) {
  await pressControl(page, "Get started");
  await pressControl(page, "Continue");
  await pressControl(page, "Finish setup");
}

async function submitReading(page, digits) {
  await pressControl(page, "Add reading: Electricity");
  await page.getByRole("textbox").first().pressSequentially(digits);
  await pressControl(page, "Save reading");
}

test("keeps the first reading across a reload", async () => {
  const page = await openApp();
  await finishOnboarding(page);
  await submitReading(page, "48080.4");
  await pressControl(page, "Done");

  await page.reload();

  assert.equal(await getCounterLabel(page), "48,080.4\u00A0kWh");
});

test("saves a second reading after the trial starts", async () => {
  const page = await openApp();
  await finishOnboarding(page);
  await submitReading(page, "1000.0");
  await pressControl(page, "Done");
  await pressControl(page, "Development menu");
  await pressControl(page, "31", "radio");
  await page.reload();

  await submitReading(page, "1310.0");
  await pressControl(page, "Start free month");
  await pressControl(page, "Back to your reading");
  await pressControl(page, "Save reading");

  assert.equal(await getVisibleText(page, /^\d+\skWh$/), "310 kWh");
});

test("restores a backup file on a fresh install", async () => {
  const firstPage = await openApp();
  await pressControl(firstPage, "Development menu");
  await pressControl(firstPage, "Load sample household");
  await pressControl(firstPage, "Settings", "tab");
  await pressControl(firstPage, "Import, export and backup");
  const [download] = await Promise.all([
    firstPage.waitForEvent("download"),
    pressControl(firstPage, "Back up now"),
  ]);
  const secondPage = await openApp();

  await pressControl(secondPage, "Restore a backup");
  await chooseFile(secondPage, "Choose backup file", await download.path());
  await pressControl(secondPage, "Restore this backup");

  assert.equal(await getCounterLabel(secondPage), "48,080.4\u00A0kWh");
});
