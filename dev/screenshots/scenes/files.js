const backup = require("../../../src/domain/backup/fixtures/version1.json");

const SPREADSHEET = `Datum;Strom HT;Strom NT;Gas;Verbrauch Gas;Bemerkung
01.01.2024;10200,5;4100,2;7012,4;;
01.02.2024;10390,1;4180,9;7190,8;178,4;
01.03.2024;10555,7;4251,3;73401;149,3;
31.04.2024;10702,2;4330,0;7421,6;81,5;
01.05.2024;10861,9;4402,8;7468,2;46,6;Zählerwechsel
01.05.2024;;;0;;
01.06.2024;11010,4;4470,5;21,7;21,7;`;
const TANK_LOG = `Date,Oil tank in %
2024-01-14,64
2024-03-02,51
2024-06-20,44
2024-06-21,92
2024-11-15,83`;
const AMBIGUOUS_LOG = "Date;Water\n01/02/2024;1.130\n01/03/2024;1.142";
const DELIVERY_LOG =
  "Datum;Bestand;Lieferung\n24-01-15;2000;\n24-02-15;2200;500";
const EXTRA_DIGIT_LOG = "2024-01-01,7012\n2024-02-01,7190\n2024-03-01,73401";
const DOUBTFUL_LOG = `Zähler;Datum;Verbrauch;Einheit
Strom;01.01.2024;10200500;Wh
Gas;01.01.2024;7012;m³`;
const USAGE_LOG = [8, 6, 9, 7, 11, 5, 8, 6]
  .map((usage, index) => `2024010${index + 1},${usage}`)
  .join("\n");

function setPickedFile({ evaluate }, name, content) {
  return evaluate(({ services }, file) => services.files.setPickedFile(file), {
    name,
    content,
  });
}

/** Picks a CSV file with `content`, then presses the buttons whose texts `listButtons(t)` returns. */
function createImportScene(
  name,
  content,
  { listButtons = () => [], finish, ...options } = {},
) {
  return {
    name: `files-import-${name}`,
    sample: "house",
    route: ["CsvImport"],
    ...options,
    async run(driver) {
      await setPickedFile(driver, "Zählerstände 2024.csv", content);
      for (const button of [
        driver.t("csv.import.chooseFile"),
        ...listButtons(driver.t),
      ]) {
        await driver.press(button);
      }
      await finish?.(driver);
    },
  };
}

async function openBackup(driver, content = JSON.stringify(backup)) {
  await setPickedFile(driver, "backup.json", content);
  await driver.press(driver.t("backup.restore.chooseFile"));
}

const RESTORE_SCENE = { sample: "household", route: ["RestoreBackup"] };

module.exports = [
  { name: "files-hub-new", sample: "household", route: ["ImportExport"] },
  {
    name: "files-hub-backed-up",
    sample: "household",
    settings: { lastBackupAt: "2025-09-28T18:30:00.000Z" },
    route: ["ImportExport"],
  },
  { name: "files-export-all", sample: "household", route: ["CsvExport"] },
  { name: "files-export-empty", route: ["CsvExport"] },
  { name: "files-import-start", route: ["CsvImport"] },
  createImportScene("refused", "Dear tenant"),
  createImportScene("columns", SPREADSHEET, { height: 1100 }),
  createImportScene("questions", AMBIGUOUS_LOG),
  createImportScene("year-first", DELIVERY_LOG, { height: 1100 }),
  createImportScene("extra-digit", EXTRA_DIGIT_LOG, {
    listButtons: (t) => [t("common.continue"), t("csv.report.hint")],
  }),
  createImportScene("usage", USAGE_LOG),
  createImportScene("warnings", DOUBTFUL_LOG, {
    height: 1100,
    listButtons: (t) => [t("common.continue")],
  }),
  createImportScene("review", SPREADSHEET, {
    height: 1300,
    listButtons: (t) => [t("common.continue")],
  }),
  createImportScene("report", SPREADSHEET, {
    listButtons: (t) => [t("common.continue"), t("csv.report.hint")],
  }),
  createImportScene("tank", TANK_LOG, {
    listButtons: (t) => [t("common.continue")],
  }),
  createImportScene("meter", SPREADSHEET, {
    listButtons: (t) => [t("common.continue"), t("csv.newMeter.title")],
  }),
  createImportScene("deliveries", TANK_LOG, {
    listButtons: (t) => [t("common.continue"), t("csv.newMeter.enterCapacity")],
    async finish({ t, fill, press }) {
      await fill(t("meters.tankCapacity.label"), "4000");
      await press(t("common.done"));
    },
  }),
  createImportScene("capacity", TANK_LOG, {
    listButtons: (t) => [t("common.continue"), t("csv.newMeter.enterCapacity")],
  }),
  createImportScene("done", SPREADSHEET, {
    listButtons: (t) => [
      t("common.continue"),
      t("csv.review.action", { count: 9, amount: 9 }),
    ],
  }),
  {
    ...RESTORE_SCENE,
    name: "files-restore-start",
    beforeStart: ({ services }) =>
      services.files.writePrivateFile({
        name: "restore-point-1-1759084200000.json",
        writeContent: async () => {},
      }),
  },
  {
    ...RESTORE_SCENE,
    name: "files-restore-review",
    run: (driver) => openBackup(driver),
  },
  {
    ...RESTORE_SCENE,
    name: "files-restore-refused",
    run: (driver) => openBackup(driver, "{}"),
  },
];
