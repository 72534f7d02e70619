const { existsSync } = require("node:fs");
const path = require("node:path");

const { chromium } = require("playwright-core");

const EXECUTABLE_NAMES = ["chromium", "chromium-browser", "google-chrome"];

function findChromium() {
  const executablePath = process.env.PATH.split(path.delimiter)
    .flatMap((directory) =>
      EXECUTABLE_NAMES.map((name) => path.join(directory, name)),
    )
    .find(existsSync);
  if (!executablePath)
    throw new Error(
      `None of ${EXECUTABLE_NAMES.join(", ")} is on PATH, and CHROMIUM_PATH is unset.`,
    );
  return executablePath;
}

function launchBrowser(extraArgs = []) {
  return chromium.launch({
    executablePath: process.env.CHROMIUM_PATH ?? findChromium(),
    args: [
      "--disable-gpu",
      "--disable-quic",
      "--font-render-hinting=none",
      ...extraArgs,
    ],
  });
}

module.exports = { launchBrowser };
