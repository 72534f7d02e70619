import { createFakeFiles } from "../../dev/fakes/createFakeFiles";
import { createFakeStorage } from "../../dev/fakes/createFakeStorage";
import { createSampleHouse } from "../../dev/sampleData/createSampleHouse";
import {
  buildMeter,
  buildProperty,
  buildReading,
} from "../../testing/builders";
import { createLoadedStore } from "../../testing/createLoadedStore";
import version1 from "../domain/backup/fixtures/version1.json";
import { parseBackup } from "../domain/backup/parseBackup";
import { runTask } from "../domain/tasks";
import { readBackupFile } from "../utils/readBackupFile";
import { restoreBackup, shareBackup } from "./backupThunks";
import { commitRecords } from "./commitThunks";
import { storeEntitlementReceived } from "./entitlementSlice";
import { selectAllRecords } from "./recordSelectors";

const { backup: FIXTURE_BACKUP } = runTask(
  parseBackup(JSON.stringify(version1)),
);
const ONE_READING = {
  properties: [buildProperty()],
  meters: [buildMeter()],
  readings: [buildReading()],
};

async function createDevice(upserts = {}) {
  const files = createFakeFiles();
  const storage = createFakeStorage();
  const { dispatch, getState } = await createLoadedStore({ files, storage });
  await dispatch(commitRecords({ upserts }));
  return {
    files,
    storage,
    dispatch,
    getRecords: () => selectAllRecords(getState()),
  };
}

async function exportText({ dispatch, files }) {
  await dispatch(shareBackup());
  return files.getSharedFiles().at(-1).text;
}

function omitUpdatedAt(records) {
  return JSON.parse(
    JSON.stringify(records, (key, value) =>
      key === "updatedAt" ? undefined : value,
    ),
  );
}

describe("shareBackup", () => {
  test("carries tanks, resets, night registers and feed-in to another device", async () => {
    const source = await createDevice(
      createSampleHouse(new Date("2025-06-01T00:00:00Z")),
    );
    const target = await createDevice(ONE_READING);

    const { backup } = runTask(parseBackup(await exportText(source)));
    await target.dispatch(restoreBackup(backup));

    expect(omitUpdatedAt(target.getRecords())).toEqual(
      omitUpdatedAt(source.getRecords()),
    );
  });

  test("writes the same file with and without a subscription", async () => {
    const device = await createDevice(ONE_READING);
    const freeText = await exportText(device);

    device.dispatch(storeEntitlementReceived({ status: "active" }));

    expect(await exportText(device)).toBe(freeText);
  });

  test("leaves out a reading without a meter, so that the file restores", async () => {
    const device = await createDevice({
      readings: [buildReading({ meterId: "purged" })],
    });

    const { backup } = runTask(parseBackup(await exportText(device)));

    expect(backup.records.readings).toEqual([]);
  });

  test("refuses to write a file of more than 150 MB", async () => {
    const note = "€".repeat(50_000_001);
    const { dispatch } = await createDevice({
      ...ONE_READING,
      readings: [buildReading({ note })],
    });

    expect(await dispatch(shareBackup())).toEqual({
      error: { code: "tooMuchData", maxMegabytes: 150 },
    });
  });
});

describe("restoreBackup", () => {
  test("keeps the replaced data as a restore point", async () => {
    const { dispatch, files, getRecords } = await createDevice(ONE_READING);
    const replacedRecords = getRecords();

    await dispatch(restoreBackup(FIXTURE_BACKUP));

    const { backup } = await readBackupFile(files.listPrivateFiles()[0]);
    expect(backup.records).toEqual(replacedRecords);
  });

  test("brings every replaced record back from the restore point", async () => {
    const { dispatch, files, getRecords } = await createDevice(
      createSampleHouse(new Date("2025-06-01T00:00:00Z")),
    );
    const replacedRecords = getRecords();
    await dispatch(restoreBackup(FIXTURE_BACKUP));

    const { backup } = await readBackupFile(files.listPrivateFiles()[0]);
    await dispatch(restoreBackup(backup));

    expect(omitUpdatedAt(getRecords())).toEqual(omitUpdatedAt(replacedRecords));
  });

  test("keeps a reading that arrives while the restore point is written", async () => {
    const { dispatch, files } = await createDevice(ONE_READING);
    const { writePrivateFile } = files;
    const readings = [buildReading({ id: "late" })];
    jest
      .spyOn(files, "writePrivateFile")
      .mockImplementationOnce(async (file) => {
        await dispatch(commitRecords({ upserts: { readings } }));
        await writePrivateFile(file);
      });

    await dispatch(restoreBackup(FIXTURE_BACKUP));

    const { backup } = await readBackupFile(files.listPrivateFiles()[0]);
    expect(backup.records.readings.map(({ id }) => id)).toContain("late");
  });

  test("keeps the three newest restore points", async () => {
    const { dispatch, files } = await createDevice(ONE_READING);

    for (let count = 0; count < 4; count += 1)
      await dispatch(restoreBackup(FIXTURE_BACKUP));

    expect(
      files.listPrivateFiles().map(({ name }) => name.split("-")[2]),
    ).toEqual(["2", "3", "4"]);
  });

  test("changes nothing if the restore point cannot be written", async () => {
    const { dispatch, files, getRecords } = await createDevice(ONE_READING);
    const previousRecords = getRecords();
    files.setFailing(true);

    await expect(dispatch(restoreBackup(FIXTURE_BACKUP))).rejects.toThrow();

    expect(getRecords()).toEqual(previousRecords);
  });

  test("changes nothing if the commit fails", async () => {
    const { dispatch, files, storage, getRecords } =
      await createDevice(ONE_READING);
    const previousRecords = getRecords();
    storage.failWrites();

    await expect(dispatch(restoreBackup(FIXTURE_BACKUP))).rejects.toThrow();

    expect(getRecords()).toEqual(previousRecords);
    expect(files.listPrivateFiles()).toEqual([]);
  });
});
