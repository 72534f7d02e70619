import {
  buildProperty,
  buildReading,
  buildTariff,
} from "../../../../testing/builders";
import {
  buildYearSource,
  getDocumentText,
  runDocumentTask,
} from "../../../../testing/documents";
import { buildMeterReport } from "./buildMeterReport";

const ELECTRICITY = {
  meter: { number: "1234567" },
  end: { value: "3650" },
  tariff: { unitPrice: "0.3", standingChargeYear: "120" },
};

function buildReport(yearOptions, overrides, localeOptions) {
  return runDocumentTask(
    buildMeterReport,
    {
      ...buildYearSource(yearOptions),
      property: buildProperty(),
      ...overrides,
    },
    localeOptions,
  );
}

function getReportText(...options) {
  return getDocumentText(buildReport(...options));
}

test.each([
  [
    "the meter's details",
    "Property Garden flat Type Electricity Meter number 1234567",
  ],
  ["the period", "Electricity 1 Jan to 31 Dec 2025"],
  ["the totals", "Usage 3,650.0 kWh Per day 10 kWh"],
  ["the cost as an estimate", "Cost €1,215.00 Estimate"],
  ["the monthly chart", "Usage per month in kWh 310 Jan 2025 280 Feb"],
  ["each month", "February 2025 280.0 kWh €93.21"],
  ["each reading", "1 Jan 2026, 00:00 3,650.0 kWh 3,650.0 kWh 10.00 kWh"],
])("shows %s", (_title, expected) => {
  expect(getReportText(ELECTRICITY)).toContain(expected);
});

test("writes a German report with German numbers", () => {
  expect(getReportText(ELECTRICITY, {}, { language: "de" })).toContain(
    "Kosten 1.215,00 € Schätzung",
  );
});

test.each([
  ["DE", 595],
  ["US", 612],
])("uses the paper width of region %s", (regionCode, expected) => {
  expect(buildReport(ELECTRICITY, {}, { regionCode }).paper.width).toBe(
    expected,
  );
});

test("repeats the header of the readings table on every page", () => {
  const readings = Array.from({ length: 120 }, (_, index) =>
    buildReading({
      takenAt: new Date(2025, 0, 1 + index),
      value: String(index),
    }),
  );

  const readingPages = getReportText(ELECTRICITY, { readings })
    .split(/Page \d+ of/)
    .filter((page) => page.includes("00:00"));

  expect(
    readingPages.map((page) => page.includes("Date Reading Usage Per day")),
  ).toEqual([true, true, true, true]);
});

test("escapes every text that the user entered", () => {
  const text = "<img src=x>";
  const transition = {
    kind: "replacement",
    oldFinalValue: "5",
    newInitialValue: "0",
    oldNumber: text,
    newNumber: text,
  };

  const { html } = buildReport(
    { meter: { name: text, number: text }, end: { note: text, transition } },
    { property: buildProperty({ name: text }), includesNotes: true },
  );

  expect(html).not.toContain("<img");
  expect(html).toContain("&lt;img src=x&gt;");
});

test("says which dates the readings cover", () => {
  expect(
    getReportText({ end: { takenAt: "2025-04-11", value: "1000" } }),
  ).toContain("The readings cover 1 Jan to 11 Apr 2025");
});

describe("with a reading at 18:00 on the first day", () => {
  const yearOptions = {
    ...ELECTRICITY,
    start: { takenAt: "2025-01-01T18:00:00Z" },
  };

  test("shows the days of the standing charge", () => {
    expect(getReportText(yearOptions)).toContain(
      "Standing charge 364.25 days €120.00/year €119.75",
    );
  });

  test("says that the time of day counts", () => {
    expect(getReportText(yearOptions)).toContain(
      "from or up to its time of day",
    );
  });
});

test("reports a single reading without usage", () => {
  expect(
    getReportText(ELECTRICITY, { readings: [buildReading({ value: "100" })] }),
  ).toContain("100.0 kWh Read on 1 Jan 2025 There is only one reading");
});

test("splits the cost at a tariff change", () => {
  const tariffs = [
    buildTariff(),
    buildTariff({ validFrom: "2025-07-01", unitPrice: "0.4" }),
  ];

  expect(getReportText(ELECTRICITY, { tariffs })).toContain(
    "1 Jul to 31 Dec 2025 Usage 1,840 kWh €0.40/kWh €736.00",
  );
});

test("explains the missing total of tariffs in two currencies", () => {
  const tariffs = [
    buildTariff(),
    buildTariff({ validFrom: "2025-07-01", currency: "CHF" }),
  ];

  expect(getReportText(ELECTRICITY, { tariffs })).toContain(
    "No total is shown for a meter whose tariffs use different currencies.",
  );
});

test("lists both meters of a replacement", () => {
  const transition = {
    kind: "replacement",
    oldFinalValue: "5422",
    newInitialValue: "0",
    oldNumber: "A1",
    newNumber: "B2",
  };

  expect(
    getReportText({
      start: { value: "5400" },
      end: { value: "8", transition },
    }),
  ).toContain(
    "The old one ended at 5,422.0 kWh (No. A1); the new one started at 0.0 kWh (No. B2).",
  );
});
