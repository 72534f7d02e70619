const backup = require("../../../src/domain/backup/fixtures/version1.json");

const corruptManifest = ({ services }) => services.storage.set("manifest", "{");

async function pickBackup({ evaluate, press, t }) {
  await evaluate(
    ({ services }, content) =>
      services.files.setPickedFile({ name: "backup.json", content }),
    JSON.stringify(backup),
  );
  await press(t("backup.restore.title"));
}

module.exports = [
  {
    name: "recovery-slow-load",
    beforeStart: ({ pauseTask, services }) => {
      pauseTask(services.storage, "getString", 7);
    },
  },
  { name: "recovery-corrupt", beforeStart: corruptManifest },
  {
    name: "recovery-newer-version",
    beforeStart: ({ services }) =>
      services.storage.set("manifest", '{"schemaVersion":99}'),
    run: ({ press, t }) => press(t("common.retry")),
  },
  { name: "recovery-restore", beforeStart: corruptManifest, run: pickBackup },
  {
    name: "recovery-restore-progress",
    beforeStart: corruptManifest,
    async run(driver) {
      await pickBackup(driver);
      await driver.evaluate(({ pauseTask, services }) => {
        pauseTask(services.storage, "set");
      });
      await driver.press(driver.t("recovery.confirmRestore.action"));
    },
  },
  {
    name: "recovery-retry-progress",
    beforeStart: ({ services }) => services.storage.set("1/sync/pending", "["),
    async run({ evaluate, press, t }) {
      await evaluate(({ pauseTask, services }) => {
        pauseTask(services.storage, "getString", 5);
      });
      await press(t("common.retry"));
    },
  },
];
