// Usage: npm run screenshots -- [scene name prefix ...] [--variants light-en-390,dark-de-320-large]
const { mkdirSync, readdirSync } = require("node:fs");
const path = require("node:path");
const { parseArgs } = require("node:util");

const { launchBrowser } = require("../browser/launchBrowser");
const { startPreviewServer } = require("../browser/startPreviewServer");
const { captureScene, openScenePage, parseVariant } = require("./captureScene");

const SCENE_DIRECTORY = path.join(__dirname, "scenes");
const OUTPUT_DIRECTORY = path.resolve(__dirname, "../../screenshots");
const DEFAULT_VARIANTS =
  "light-en-390,dark-de-390,light-de-320,dark-en-390-large";

function loadScenes(prefixes) {
  return readdirSync(SCENE_DIRECTORY)
    .flatMap((fileName) => require(path.join(SCENE_DIRECTORY, fileName)))
    .filter(
      (scene) =>
        prefixes.length === 0 ||
        prefixes.some((prefix) => scene.name.startsWith(prefix)),
    );
}

async function writeContactSheet(page, images, variants, outputPath) {
  const imageTags = images.map(
    (image, index) =>
      `<img width="${variants[index].width}" style="border-radius:24px" src="data:image/png;base64,${image.toString("base64")}">`,
  );
  await page.setContent(
    `<main style="display:inline-flex;align-items:start;gap:12px;padding:12px;background:#CBD5E1">${imageTags.join("")}</main>`,
  );
  await page.locator("main").screenshot({ path: outputPath });
}

async function captureScenes(browser, url, scenes, variants) {
  const pages = await Promise.all(
    variants.map((variant) => openScenePage(browser, url, variant)),
  );
  const contactSheetPage = await browser.newPage();

  for (const scene of scenes) {
    const results = await Promise.allSettled(
      variants.map((variant, index) =>
        captureScene(pages[index], scene, variant),
      ),
    );
    const failure = results.find((result) => result.status === "rejected");
    if (failure) {
      console.error(
        `Scene ${scene.name} failed: ${failure.reason.message.slice(0, 600)}`,
      );
      process.exitCode = 1;
      continue;
    }
    const outputPath = path.join(OUTPUT_DIRECTORY, `${scene.name}.png`);
    await writeContactSheet(
      contactSheetPage,
      results.map((result) => result.value),
      variants,
      outputPath,
    );
    console.log(path.relative(process.cwd(), outputPath));
  }
}

async function main() {
  const { values, positionals } = parseArgs({
    options: { variants: { type: "string", default: DEFAULT_VARIANTS } },
    allowPositionals: true,
  });
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });

  const server = await startPreviewServer();
  const browser = await launchBrowser();
  try {
    await captureScenes(
      browser,
      server.url,
      loadScenes(positionals),
      values.variants.split(",").map(parseVariant),
    );
  } finally {
    await browser.close();
    server.stop();
  }
}

main();
