import { screen } from "@testing-library/react-native";

import {
  buildMeter,
  buildProperty,
  buildReading,
} from "../../../testing/builders";
import { getDocumentText } from "../../../testing/documents";
import { renderApp } from "../../../testing/renderApp";
import { pickDate, pressControl } from "../../../testing/userActions";

const RECORDS = {
  properties: [
    buildProperty(),
    buildProperty({ id: "loft", name: "Loft" }),
    buildProperty({ id: "empty", name: "Shed" }),
  ],
  meters: [
    buildMeter({ name: "Kitchen" }),
    buildMeter({ id: "unread", name: "Cellar" }),
    buildMeter({
      id: "binned",
      name: "Garage",
      deletedAt: "2025-05-30T00:00:00.000Z",
    }),
    buildMeter({ id: "other", name: "Attic", propertyId: "loft" }),
  ],
  readings: [
    buildReading({ takenAt: "2024-12-01", value: "0" }),
    buildReading({
      takenAt: "2025-03-01",
      value: "900",
      note: "Key under the mat",
    }),
  ],
};
const METER_REPORT = ["MeterReport", { meterId: "meter-1" }];
const PROPERTY_REPORT = ["PropertyReport", { propertyId: "property-1" }];

async function openRoute(route) {
  const { services } = await renderApp({
    records: RECORDS,
    route,
    entitlement: "none",
  });
  return services.printer;
}

async function shareDocument(printer) {
  await pressControl("Share PDF");
  return getDocumentText(printer.getSharedDocuments().at(-1));
}

describe("meter report", () => {
  test("shares the last twelve months without a subscription", async () => {
    const printer = await openRoute(METER_REPORT);

    await pressControl("Share PDF");

    expect(printer.getSharedDocuments()).toMatchObject([
      { fileName: "Meter-report-Kitchen-2024-07-01-2025-06-01.pdf" },
    ]);
  });

  test("previews the usage of a preset period", async () => {
    await openRoute(METER_REPORT);

    await pressControl("Period");
    await pressControl("This year", "radio");

    expect(screen.getByText("590 kWh")).toBeOnTheScreen();
  });

  test("writes the PDF in another language than the app's", async () => {
    const printer = await openRoute(METER_REPORT);

    await pressControl("Language of the PDF");
    await pressControl("Deutsch", "radio");

    expect(await shareDocument(printer)).toContain("Zählerbericht");
  });

  test("omits notes by default", async () => {
    const printer = await openRoute(METER_REPORT);

    expect(await shareDocument(printer)).not.toContain("Key under the mat");
  });

  test("includes notes on request", async () => {
    const printer = await openRoute(METER_REPORT);

    await pressControl("Include my notes", "switch");

    expect(await shareDocument(printer)).toContain("Key under the mat");
  });

  test.each([
    ["2024-07-01", "No readings in this period"],
    ["2024-01-01", "Choose a last day on or after the first day."],
  ])("disables sharing for the last date %s", async (lastDate, message) => {
    await openRoute(METER_REPORT);

    await pressControl("To");
    await pickDate(lastDate);

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Share PDF" })).toBeDisabled();
  });

  test("reports a PDF that could not be created", async () => {
    const printer = await openRoute(METER_REPORT);
    printer.setFailing(true);

    await pressControl("Share PDF");

    expect(
      await screen.findByText(/The PDF could not be created/),
    ).toBeOnTheScreen();
  });

  test("asks for a reading on a meter that has none", async () => {
    await openRoute(["MeterReport", { meterId: "unread" }]);

    expect(
      screen.getByText("Add a reading, and you can share it as a report."),
    ).toBeOnTheScreen();
  });
});

describe("property report", () => {
  test("reports the usage between chosen dates", async () => {
    const printer = await openRoute(PROPERTY_REPORT);

    await pressControl("From");
    await pickDate("2025-01-10");
    await pressControl("To");
    await pickDate("2025-01-14");

    expect(await shareDocument(printer)).toContain(
      "400.0 kWh calculated 450.0 kWh calculated 50.0 kWh",
    );
  });

  test("adds signature lines on request", async () => {
    const printer = await openRoute(PROPERTY_REPORT);

    await pressControl("Signature lines", "switch");

    expect(await shareDocument(printer)).toContain(
      "Place and date Tenant Landlord",
    );
  });
});

describe.each(["PropertyReport", "QrLabel"])("%s", (routeName) => {
  test("holds only the property's meters outside the bin", async () => {
    const printer = await openRoute([routeName, { propertyId: "property-1" }]);

    const text = await shareDocument(printer);

    expect(text.match(/Kitchen|Cellar|Garage|Attic/g)).toEqual([
      "Kitchen",
      "Cellar",
    ]);
  });

  test("offers to add a meter to an empty property", async () => {
    await openRoute([routeName, { propertyId: "empty" }]);

    expect(
      screen.getByText("Add a meter to this property first."),
    ).toBeOnTheScreen();
  });
});

test.each(["MeterReport", "QrLabel"])(
  "%s offers to restore a binned meter",
  async (routeName) => {
    await openRoute([routeName, { meterId: "binned" }]);

    expect(screen.getByRole("button", { name: "Restore" })).toBeOnTheScreen();
  },
);
