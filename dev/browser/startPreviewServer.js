const { spawn } = require("node:child_process");
const path = require("node:path");
const { setTimeout: sleep } = require("node:timers/promises");

const PORT = 8095;
const START_TIMEOUT_MS = 180_000;

async function waitUntilReachable(url) {
  const deadline = Date.now() + START_TIMEOUT_MS;
  while (Date.now() < deadline) {
    const response = await fetch(url).catch(() => null);
    if (response?.ok) return;
    await sleep(500);
  }
  throw new Error(`${url} did not respond within ${START_TIMEOUT_MS} ms.`);
}

/** Serves the browser preview and returns `{ url, stop }`. PREVIEW_URL selects a running server instead. */
async function startPreviewServer() {
  if (process.env.PREVIEW_URL)
    return { url: process.env.PREVIEW_URL, stop() {} };

  const server = spawn(
    process.execPath,
    [require.resolve("expo/bin/cli"), "start", "--port", String(PORT)],
    {
      cwd: path.resolve(__dirname, ".."),
      env: {
        ...process.env,
        CI: "1",
        EXPO_OFFLINE: "1",
        EXPO_NO_TELEMETRY: "1",
      },
      stdio: ["ignore", "ignore", "inherit"],
    },
  );
  process.once("exit", () => server.kill());

  const url = `http://localhost:${PORT}`;
  await waitUntilReachable(url);
  return { url, stop: () => server.kill() };
}

module.exports = { startPreviewServer };
