import { act, screen } from "@testing-library/react-native";

import {
  selectActiveMeters,
  selectReadings,
} from "../src/redux/recordSelectors";
import { buildMeter, buildProperty } from "../testing/builders";
import { buildReadingSeries } from "../testing/buildReadingSeries";
import { listUsage } from "../testing/csvImport";
import { renderApp } from "../testing/renderApp";
import { pressControl } from "../testing/userActions";

const REPLACEMENT = {
  kind: "replacement",
  oldFinalValue: "32",
  newInitialValue: "0",
  oldNumber: "A-1",
  newNumber: "B-2",
};

async function exportDeleteAndImport(readings) {
  const { services, store, navigation } = await renderApp({
    records: {
      properties: [buildProperty()],
      meters: [buildMeter({ digits: 5 })],
      readings,
    },
    entitlement: "expired",
    route: ["MeterDetail", { meterId: "meter-1" }],
  });

  await pressControl("Meter options");
  await pressControl("Export as CSV");
  await pressControl("Save or share");
  await pressControl("Back");
  await pressControl("Meter options");
  await pressControl("Delete meter");
  await screen.findByText("Add your first meter");

  const [{ name, text }] = services.files.getSharedFiles();
  services.files.setPickedFile({ name, content: text });
  await act(async () => navigation.navigate("ImportExport"));
  await pressControl("Import CSV");
  await pressControl("Choose CSV file");
  await pressControl("Continue");
  await pressControl(`Import ${readings.length} readings`);
  await pressControl("Show my meters");
  await screen.findByRole("button", { name: "Add reading: Electricity" });

  const meters = selectActiveMeters(store.getState());
  return { meters, readings: selectReadings(store.getState(), meters[0].id) };
}

test("the same readings reappear after export, deletion and import", async () => {
  const imported = await exportDeleteAndImport(
    buildReadingSeries({
      "2025-01-01T08:30Z": "100.5",
      "2025-02-01": { value: "180", note: '=Moved in, "new" tenant' },
    }),
  );

  expect(imported.readings).toMatchObject([
    { takenAt: "2025-01-01T08:30:00.000Z", value: "100.5" },
    {
      takenAt: "2025-02-01T00:00:00.000Z",
      value: "180",
      note: '=Moved in, "new" tenant',
    },
  ]);
});

test("usage across a rollover and a replacement survives the round trip", async () => {
  const imported = await exportDeleteAndImport(
    buildReadingSeries({
      "2025-01-01": "99990",
      "2025-02-01": { value: "10", transition: { kind: "rollover" } },
      "2025-03-01": { value: "8", transition: REPLACEMENT },
    }),
  );

  expect(listUsage(imported)).toEqual(["20", "30"]);
});
