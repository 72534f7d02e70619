// Generates both native projects in a temporary directory and checks them. Needs no native SDK.
const { execFileSync } = require("node:child_process");
const fs = require("node:fs");
const os = require("node:os");
const path = require("node:path");

const { checkAndroidProject } = require("./nativeProjects/checkAndroidProject");
const { checkIosProject } = require("./nativeProjects/checkIosProject");
const {
  checkIosWidgetBundle,
} = require("./nativeProjects/checkIosWidgetBundle");

const REPOSITORY_ROOT = path.resolve(__dirname, "..");
const PREBUILD_INPUTS = [
  "app.config.js",
  "package.json",
  "assets",
  "modules",
  "plugins",
];

function runNodeScript(scriptPath, scriptArguments, workingDirectory) {
  execFileSync(
    process.execPath,
    [path.join(REPOSITORY_ROOT, scriptPath), ...scriptArguments],
    {
      cwd: workingDirectory,
      env: {
        ...process.env,
        CI: "1",
        EXPO_OFFLINE: "1",
        EXPO_NO_TELEMETRY: "1",
      },
      stdio: "inherit",
    },
  );
}

/** Works on a copy, because `expo prebuild` edits package.json. */
function generateProjects(projectRoot) {
  for (const input of PREBUILD_INPUTS) {
    fs.cpSync(
      path.join(REPOSITORY_ROOT, input),
      path.join(projectRoot, input),
      { recursive: true },
    );
  }
  fs.symlinkSync(
    path.join(REPOSITORY_ROOT, "node_modules"),
    path.join(projectRoot, "node_modules"),
    "junction",
  );
  // The Android widget's config plugin writes relative to the working directory.
  runNodeScript(
    "node_modules/expo/bin/cli",
    ["prebuild", "--no-install"],
    projectRoot,
  );
}

function buildIosWidgetBundle(bundlePath) {
  runNodeScript(
    "node_modules/expo-widgets/scripts/build-bundle.mjs",
    [REPOSITORY_ROOT, "--bundle-output", bundlePath],
    REPOSITORY_ROOT,
  );
}

async function main() {
  const projectRoot = fs.mkdtempSync(
    path.join(os.tmpdir(), "meterblick-prebuild-"),
  );
  const bundlePath = path.join(projectRoot, "ExpoWidgets.bundle");
  try {
    generateProjects(projectRoot);
    await checkAndroidProject(projectRoot);
    checkIosProject(projectRoot);
    buildIosWidgetBundle(bundlePath);
    checkIosWidgetBundle(bundlePath, REPOSITORY_ROOT);
    console.log(
      "The native projects and the iOS widget bundle are as expected.",
    );
  } finally {
    fs.rmSync(projectRoot, { recursive: true });
  }
}

main();
