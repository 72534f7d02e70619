import { createFakeFiles } from "../../dev/fakes/createFakeFiles";
import { createFakeRandom } from "../../dev/fakes/createFakeRandom";
import { createFakeStorage } from "../../dev/fakes/createFakeStorage";
import {
  buildMeter,
  buildProperty,
  buildReading,
} from "../../testing/builders";
import { createLoadedStore } from "../../testing/createLoadedStore";
import { TaskCancelledError } from "../utils/runTaskAsync";
import { commitRecords } from "./commitThunks";
import { commitCsvImport, openCsvFile, planCsvImport } from "./csvImportThunks";
import { selectAllRecords } from "./recordSelectors";

const CSV_FILE = {
  name: "log.csv",
  content: "Date,Electricity\n2025-01-01,100\n2025-02-01,200",
};

async function openFile(store, options) {
  const files = createFakeFiles();
  files.setPickedFile(options);
  return store.dispatch(openCsvFile(await files.pickFile()));
}

async function prepareImport() {
  const storage = createFakeStorage();
  const store = await createLoadedStore({
    storage,
    random: createFakeRandom(),
  });
  await store.dispatch(
    commitRecords({
      upserts: { properties: [buildProperty()], meters: [buildMeter()] },
    }),
  );
  const opened = await openFile(store, CSV_FILE);
  const { draft } = await store.dispatch(planCsvImport(opened.draft));
  return { store, storage, draft };
}

function listStoredValues(store) {
  return selectAllRecords(store.getState()).readings.map(({ value }) => value);
}

test.each([
  ["workbook", { name: "Readings.XLSX" }],
  ["tooLarge", { name: "log.csv", size: 50_000_001 }],
  [
    "notUtf8",
    { name: "log.csv", content: Buffer.from("Datum;Zählerstand", "latin1") },
  ],
])("refuses a file as %s", async (code, file) => {
  expect(await openFile(await createLoadedStore(), file)).toMatchObject({
    error: { code },
  });
});

test("keeps imported readings after a restart", async () => {
  const { store, storage, draft } = await prepareImport();

  await store.dispatch(commitCsvImport(draft));

  expect(listStoredValues(await createLoadedStore({ storage }))).toEqual([
    "100",
    "200",
  ]);
});

test("stores nothing when the import is cancelled", async () => {
  const { store, draft } = await prepareImport();

  const result = store.dispatch(
    commitCsvImport(draft, { signal: AbortSignal.abort() }),
  );

  await expect(result).rejects.toThrow(TaskCancelledError);
  expect(listStoredValues(store)).toEqual([]);
});

test("plans again instead of storing when a reading arrived after the preview", async () => {
  const { store, draft } = await prepareImport();
  const reading = buildReading({ takenAt: "2025-01-01", value: "100" });
  await store.dispatch(commitRecords({ upserts: { readings: [reading] } }));

  const result = await store.dispatch(commitCsvImport(draft));

  expect(result).toMatchObject({
    error: { code: "outdatedPlan" },
    draft: { plan: { readingCount: 1 } },
  });
  expect(listStoredValues(store)).toEqual(["100"]);
});
