import { screen } from "@testing-library/react-native";

import {
  buildMeter,
  buildProperty,
  buildReading,
} from "../../../testing/builders";
import { buildDailyLines, listUsage } from "../../../testing/csvImport";
import { renderApp } from "../../../testing/renderApp";
import { fillField, pressControl } from "../../../testing/userActions";
import { selectAllRecords } from "../../redux/recordSelectors";

async function renderImport(lines, records) {
  const { services, store } = await renderApp({
    records: { properties: [buildProperty()], ...records },
    route: ["CsvImport"],
  });
  services.files.setPickedFile({ name: "log.csv", content: lines.join("\n") });
  return { services, getRecords: () => selectAllRecords(store.getState()) };
}

async function openLines(lines, records) {
  const app = await renderImport(lines, records);
  await pressControl("Choose CSV file");
  return app;
}

async function reviewLines(lines, records) {
  const app = await openLines(lines, records);
  await pressControl("Continue");
  return app;
}

test("says how to save a workbook as CSV", async () => {
  const { services } = await renderImport([]);
  services.files.setPickedFile({ name: "log.xlsx" });

  await pressControl("Choose CSV file");

  expect(screen.getByText(/This is a workbook.*CSV UTF-8/)).toBeOnTheScreen();
});

test.each([
  ["01/02/2025", "Month first"],
  ["25-01-02", "Year first"],
])(
  "waits for the answer to the ambiguous date %s, and applies it",
  async (date, answer) => {
    const { getRecords } = await openLines(["Date,Gas", `${date},100`]);
    expect(screen.getByRole("button", { name: "Continue" })).toBeDisabled();

    await pressControl(answer, "radio");
    await pressControl("Continue");
    await pressControl("Import 1 reading");

    expect(getRecords().readings).toMatchObject([
      { takenAt: "2025-01-02T00:00:00.000Z", source: "import" },
    ]);
  },
);

test("imports the columns of a corrected mapping", async () => {
  const { getRecords } = await openLines(
    buildDailyLines("Gas;Who", ["100;Kim"]),
  );

  await pressControl("Who");
  await pressControl("Note", "radio");
  await pressControl("Continue");
  await pressControl("Import 1 reading");

  expect(getRecords().readings).toMatchObject([{ value: "100", note: "Kim" }]);
});

test("explains a file of usage and imports nothing from it", async () => {
  await reviewLines(buildDailyLines("Usage", [8, 6, 9]));

  expect(
    screen.getByText("This looks like usage, not readings"),
  ).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Import" })).toBeDisabled();
});

test("reports rejected rows by line", async () => {
  const { services } = await reviewLines(
    buildDailyLines("Gas", [100, "x", 90, 120]),
  );

  await pressControl("2 entries rejected");
  await pressControl("Share report");

  expect(services.files.getSharedFiles()[0].text).toBe(
    "Line 3: “x” is not a number.\n" +
      "Line 4 · Gas: 90 does not fit the readings before and after it.\n",
  );
});

test("imports into the meter that the user chooses", async () => {
  const records = {
    meters: [buildMeter({ name: "Cellar" })],
    readings: [buildReading({ takenAt: "2024-12-01" })],
  };
  const { getRecords } = await reviewLines(
    buildDailyLines("Value", [100]),
    records,
  );

  await pressControl("Import into");
  await pressControl("Cellar", "radio");
  await pressControl("Import 1 reading");

  expect(listUsage(getRecords())).toEqual(["100"]);
});

test("creates a feed-in meter on request", async () => {
  const { getRecords } = await reviewLines(buildDailyLines("Value", [100]));

  await pressControl("Meter details");
  await fillField("Meter name", "Roof");
  await pressControl("Solar export", "switch");
  await pressControl("Done");
  await pressControl("Import 1 reading");

  expect(getRecords().meters).toMatchObject([
    { name: "Roof", isFeedIn: true, propertyId: "property-1" },
  ]);
});

test("imports falling levels as a tank once its capacity is known", async () => {
  const { getRecords } = await reviewLines(
    buildDailyLines("Value", [50, 40, 30, 90]),
  );

  await pressControl("Enter tank size");
  await fillField("Tank capacity", "3000");
  await pressControl("Done");
  await pressControl("Import 4 readings");

  expect(listUsage(getRecords())).toEqual(["300", "300", "0"]);
});

test("rejects the lower row when the offered replacement is switched off", async () => {
  await reviewLines(["2025-01-01,5400", "2025-02-01,5422", "2025-02-01,0"]);

  await pressControl(/Meter replaced on/, "switch");

  expect(screen.getByText("1 entry rejected")).toBeOnTheScreen();
});

test("keeps the preview and stores nothing when the write fails", async () => {
  const { services, getRecords } = await reviewLines(
    buildDailyLines("Gas", [100]),
  );
  services.storage.failWrites();

  await pressControl("Import 1 reading");

  expect(screen.getByRole("alert")).toHaveTextContent(/could not be saved/);
  expect(getRecords().meters).toEqual([]);
});
