// Exports the iOS and Android production bundles, and checks that they contain no development code.
const assert = require("node:assert/strict");
const { execFileSync } = require("node:child_process");
const { readFileSync, statSync } = require("node:fs");
const path = require("node:path");

const PLATFORMS = ["ios", "android"];
const OUTPUT_DIRECTORY = "dist";
const DEVELOPMENT_SOURCE =
  /^\/?(dev|testing|benchmarks)\/|\.test\.js$|node_modules\/(expo-dev-client|react-native-web)\//;

function exportBundles() {
  const platformOptions = PLATFORMS.flatMap((platform) => [
    "--platform",
    platform,
  ]);
  // The Hermes compiler has no Linux build for Arm.
  const bytecodeOptions =
    process.platform === "linux" && process.arch === "arm64"
      ? ["--no-bytecode"]
      : [];
  execFileSync(
    "npx",
    [
      "expo",
      "export",
      "--source-maps",
      "--output-dir",
      OUTPUT_DIRECTORY,
      ...platformOptions,
      ...bytecodeOptions,
    ],
    {
      stdio: "inherit",
    },
  );
}

function readOutputJson(filePath) {
  return JSON.parse(
    readFileSync(path.join(OUTPUT_DIRECTORY, filePath), "utf8"),
  );
}

function formatTotalSize(filePaths) {
  const byteCount = filePaths.reduce(
    (total, filePath) =>
      total + statSync(path.join(OUTPUT_DIRECTORY, filePath)).size,
    0,
  );
  return `${(byteCount / 1e6).toFixed(1)} MB`;
}

function checkBundle(platform) {
  const { bundle, assets } =
    readOutputJson("metadata.json").fileMetadata[platform];
  const { sources } = readOutputJson(`${bundle}.map`);

  assert.ok(
    sources.some((source) => /^\/?src\/App\.js$/.test(source)),
    `The ${platform} source map does not list src/App.js relative to the project root.`,
  );
  assert.deepEqual(
    sources.filter((source) => DEVELOPMENT_SOURCE.test(source)),
    [],
  );

  const assetPaths = [...new Set(assets.map((asset) => asset.path))];
  console.log(
    `${platform}: ${sources.length} modules, none from dev/; bundle ${formatTotalSize([bundle])}, assets ${formatTotalSize(assetPaths)}`,
  );
}

exportBundles();
PLATFORMS.forEach(checkBundle);
