import { act, screen } from "@testing-library/react-native";

import { createFakeServices } from "../../../dev/fakes/createFakeServices";
import {
  buildMeter,
  buildProperty,
  buildReading,
} from "../../../testing/builders";
import { renderApp, startApp } from "../../../testing/renderApp";
import { pressControl } from "../../../testing/userActions";
import version1 from "../../domain/backup/fixtures/version1.json";
import { selectActiveMeters } from "../../redux/recordSelectors";

const ENGLISH_BACKUP = JSON.stringify({
  ...version1,
  settings: { ...version1.settings, language: "en" },
});

async function renderHub() {
  const { services, store, navigation } = await renderApp({
    entitlement: "expired",
    route: ["ImportExport"],
    records: {
      properties: [buildProperty()],
      meters: [buildMeter(), buildMeter({ id: "meter-2", name: "Garage" })],
      readings: [buildReading(), buildReading({ meterId: "meter-2" })],
    },
  });
  return {
    navigation,
    files: services.files,
    listMeterNames: () =>
      selectActiveMeters(store.getState()).map(({ name }) => name),
  };
}

async function openBackup(files, content) {
  files.setPickedFile({ name: "backup.json", content });
  await pressControl(/Restore.* backup/);
  await pressControl("Choose backup file");
}

async function confirmRestore() {
  await pressControl("Restore this backup");
  await pressControl("Replace data");
}

test("exports all meters without a subscription", async () => {
  const { files } = await renderHub();

  await pressControl("Export CSV");
  await pressControl("Save or share");

  expect(files.getSharedFiles()[0].text).toMatch(/\nElectricity,.*\r\nGarage,/);
});

test("shows the date of the last backup in Settings", async () => {
  await renderHub();

  await pressControl("Back up now");
  await pressControl("Back");
  await pressControl("Settings", "tab");

  expect(screen.getByText(/^Last backup .+/)).toBeOnTheScreen();
});

test("does not count a backup that could not be written", async () => {
  const { files } = await renderHub();
  files.setFailing(true);

  await pressControl("Back up now");

  expect(screen.getByRole("alert")).toHaveTextContent(/could not be created/);
  expect(screen.getByText("None yet")).toBeOnTheScreen();
});

test("says why a truncated backup cannot be restored", async () => {
  const { files } = await renderHub();

  await openBackup(files, ENGLISH_BACKUP.slice(0, 500));

  expect(screen.getByText(/The backup is incomplete/)).toBeOnTheScreen();
});

test("keeps the data when the confirmation is declined", async () => {
  const { files, listMeterNames } = await renderHub();
  await openBackup(files, ENGLISH_BACKUP);

  await pressControl("Restore this backup");
  await pressControl("Cancel");

  expect(listMeterNames()).toEqual(["Electricity", "Garage"]);
});

test("brings back the data that a restore replaced", async () => {
  const { files, navigation, listMeterNames } = await renderHub();
  await openBackup(files, ENGLISH_BACKUP);
  await confirmRestore();
  expect(listMeterNames()).toEqual(["Strom"]);

  await act(async () => navigation.navigate("RestoreBackup"));
  await pressControl("Your data just before that restore");
  await confirmRestore();

  expect(listMeterNames()).toEqual(["Electricity", "Garage"]);
});

test("leaves onboarding after a restore", async () => {
  const { services } = await startApp(createFakeServices());

  await openBackup(services.files, JSON.stringify(version1));
  await pressControl("Restore this backup");

  expect(await screen.findByText("Lindenweg 4")).toBeOnTheScreen();
});
