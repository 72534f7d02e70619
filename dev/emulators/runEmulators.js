// Starts the Firebase emulators. With arguments, runs them as a command against
// the emulators and exits with the command's status.
const { spawnSync } = require("node:child_process");

const command = process.argv.slice(2).join(" ");
const verb = command
  ? `emulators:exec ${JSON.stringify(command)}`
  : "emulators:start";

const { status } = spawnSync(
  `firebase ${verb} --only auth,firestore,functions --project demo-meterblick --log-verbosity QUIET`,
  {
    shell: true,
    stdio: "inherit",
    // Otherwise the Admin SDK looks for Google Cloud's metadata server.
    env: { ...process.env, METADATA_SERVER_DETECTION: "none" },
  },
);

if (status && !command) {
  console.warn(
    "The emulators need the Firebase CLI and Java. The app runs without them, but cannot sign in.",
  );
}
process.exitCode = status ?? 1;
