import { screen } from "@testing-library/react-native";

import { createFakeServices } from "../../../dev/fakes/createFakeServices";
import { seedStorage } from "../../../dev/seedStorage";
import {
  buildMeter,
  buildProperty,
  buildReading,
} from "../../../testing/builders";
import { restartApp, startApp } from "../../../testing/renderApp";
import { pressControl } from "../../../testing/userActions";
import backup from "../../domain/backup/fixtures/version1.json";
import { selectAllRecords } from "../../redux/recordSelectors";

const SHARD_KEY = "1/readings/meter-1";
const TRUNCATED_SHARD = '[{"value":"1234.5"},{"val';

async function startWithEntry(key, text) {
  const services = createFakeServices();
  await seedStorage(services, {
    records: {
      properties: [buildProperty()],
      meters: [buildMeter({ name: "Cellar meter" })],
      readings: [buildReading()],
    },
  });
  const originalText = services.storage.getString(key);
  services.storage.set(key, text);
  await startApp(services);
  return { services, originalText };
}

async function pickBackup(services, content) {
  services.files.setPickedFile({ name: "backup.json", content });
  await pressControl("Restore a backup");
}

test("reports a corrupt shard instead of opening the app", async () => {
  await startWithEntry(SHARD_KEY, TRUNCATED_SHARD);

  expect(screen.getByText("Your data cannot be opened")).toBeOnTheScreen();
});

test("asks for an update if a newer version saved the data", async () => {
  await startWithEntry("manifest", '{"schemaVersion":999}');

  expect(screen.getByText("Update Meterblick")).toBeOnTheScreen();
});

test("reports a retry that fails again", async () => {
  await startWithEntry(SHARD_KEY, TRUNCATED_SHARD);

  await pressControl("Try again");

  expect(await screen.findByRole("alert")).toHaveTextContent(
    /still cannot be opened/,
  );
});

test("opens the app after a retry that succeeds", async () => {
  const { services, originalText } = await startWithEntry(
    SHARD_KEY,
    TRUNCATED_SHARD,
  );
  services.storage.set(SHARD_KEY, originalText);

  await pressControl("Try again");

  expect(await screen.findByText("Cellar meter")).toBeOnTheScreen();
});

test("exports the corrupt shard unchanged", async () => {
  const { services } = await startWithEntry(SHARD_KEY, TRUNCATED_SHARD);

  await pressControl("Export raw data");

  const [file] = services.files.getSharedFiles();
  expect(JSON.parse(file.text)[SHARD_KEY]).toBe(TRUNCATED_SHARD);
});

test("a restored backup is there after a restart", async () => {
  const { services } = await startWithEntry(SHARD_KEY, TRUNCATED_SHARD);
  await pickBackup(services, JSON.stringify(backup));

  await pressControl("Replace data");

  const { store } = await restartApp(services);
  expect(selectAllRecords(store.getState()).properties).toMatchObject([
    { name: "Lindenweg 4" },
  ]);
});

test("changes nothing if the restore is not confirmed", async () => {
  const { services } = await startWithEntry(SHARD_KEY, TRUNCATED_SHARD);
  const entries = services.storage.getEntries();
  await pickBackup(services, JSON.stringify(backup));

  await pressControl("Cancel");

  expect(services.storage.getEntries()).toEqual(entries);
});

test("refuses a file that is not a backup", async () => {
  const { services } = await startWithEntry(SHARD_KEY, TRUNCATED_SHARD);

  await pickBackup(services, '{"name":"shopping list"}');

  expect(await screen.findByRole("alert")).toHaveTextContent(
    /not a Meterblick backup/,
  );
});

test("starts with no records after a confirmed reset", async () => {
  const { services } = await startWithEntry(SHARD_KEY, TRUNCATED_SHARD);
  await pressControl("Start over without a backup");

  await pressControl("Delete and start over");

  const { store } = await restartApp(services);
  expect(selectAllRecords(store.getState()).meters).toEqual([]);
});
