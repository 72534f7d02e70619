// Starts the Firebase emulators. With arguments, runs them as a command against
// the emulators and exits with the command's status.
const { spawnSync } = require("node:child_process");
const { mkdirSync, writeFileSync } = require("node:fs");
const path = require("node:path");

const CONFIG_DIRECTORY = path.join(__dirname, "../../.firebase/config");

/**
 * Gives the CLI settings of its own, without the developer's login. It has no
 * option to skip its "message of the day" request, but skips it after a recent one.
 */
function writeCliSettings() {
  const directory = path.join(CONFIG_DIRECTORY, "configstore");
  mkdirSync(directory, { recursive: true });
  writeFileSync(
    path.join(directory, "firebase-tools.json"),
    JSON.stringify({ motd: { fetched: Date.now() } }),
  );
}

// With these, neither the CLI nor the emulators contact another host.
const OFFLINE_ENVIRONMENT = {
  XDG_CONFIG_HOME: CONFIG_DIRECTORY,
  // Otherwise the Admin SDK looks for Google Cloud's metadata server.
  METADATA_SERVER_DETECTION: "none",
  // Otherwise the CLI asks npm for newer versions of itself and of firebase-functions.
  NO_UPDATE_NOTIFIER: "1",
  npm_config_offline: "true",
};

const command = process.argv.slice(2).join(" ");
// Below SILENT, the functions print a line for each request.
const verb = command
  ? `emulators:exec ${JSON.stringify(command)} --log-verbosity SILENT`
  : "emulators:start --log-verbosity QUIET";

writeCliSettings();
const { status } = spawnSync(
  `firebase ${verb} --only auth,firestore,functions --project demo-meterblick`,
  {
    shell: true,
    stdio: "inherit",
    env: { ...process.env, ...OFFLINE_ENVIRONMENT },
  },
);

if (status && !command) {
  console.warn(
    "The emulators need the Firebase CLI and Java. The app runs without them, but cannot sign in.",
  );
}
process.exitCode = status ?? 1;
