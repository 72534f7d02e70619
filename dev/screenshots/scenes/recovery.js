const backup = require("../../../src/domain/backup/fixtures/version1.json");

const corruptManifest = ({ services }) => services.storage.set("manifest", "{");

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
  {
    name: "recovery-restore",
    beforeStart: corruptManifest,
    async run({ evaluate, press, t }) {
      await evaluate(
        ({ services }, content) =>
          services.files.setPickedFile({ name: "backup.json", content }),
        JSON.stringify(backup),
      );
      await press(t("backup.restore.title"));
    },
  },
];
