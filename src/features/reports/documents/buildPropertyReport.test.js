import { buildProperty } from "../../../../testing/builders";
import {
  buildYearSource,
  getDocumentText,
  runDocumentTask,
} from "../../../../testing/documents";
import { buildPropertyReport } from "./buildPropertyReport";

const IMPORT_SOURCE = buildYearSource({
  meter: { name: "House", number: "A1" },
  end: { value: "100" },
  tariff: { unitPrice: "0.3", standingChargeYear: "0" },
});

function buildReport(meterSources, overrides) {
  return runDocumentTask(buildPropertyReport, {
    property: buildProperty(),
    meterSources,
    ...overrides,
  });
}

function getReportText(meterSources, overrides) {
  return getDocumentText(buildReport(meterSources, overrides));
}

test("lists a meter's start value, end value, usage and cost", () => {
  expect(getReportText([IMPORT_SOURCE])).toContain(
    "House No. A1 0.0 kWh 1 Jan 2025 100.0 kWh 1 Jan 2026 100.0 kWh €30.00",
  );
});

test("marks a value between two readings as calculated", () => {
  const dates = { firstDate: "2025-03-15", lastDate: "2025-12-31" };

  expect(getReportText([IMPORT_SOURCE], { dates })).toContain(
    "20.0 kWh calculated 100.0 kWh",
  );
});

test("says when readings cover only a part of the period", () => {
  const dates = { firstDate: "2024-06-01", lastDate: "2025-12-31" };

  expect(getReportText([IMPORT_SOURCE], { dates })).toContain(
    "Some readings cover only part of this period.",
  );
});

test("subtracts feed-in earnings from the total", () => {
  const exportSource = buildYearSource({
    meter: { isFeedIn: true },
    end: { value: "200" },
    tariff: { unitPrice: "0.08", standingChargeYear: "0" },
  });

  expect(getReportText([IMPORT_SOURCE, exportSource])).toContain(
    "Total €14.00",
  );
});

test("shows one total per currency", () => {
  const poundSource = buildYearSource({
    end: { value: "100" },
    tariff: { unitPrice: "0.2", standingChargeYear: "0", currency: "GBP" },
  });

  expect(getReportText([IMPORT_SOURCE, poundSource])).toContain(
    "Total €30.00 Total £20.00",
  );
});

test("lists the night register in its own row", () => {
  const source = buildYearSource({
    meter: { hasNightRegister: true },
    start: { nightValue: "50" },
    end: { value: "200", nightValue: "120" },
  });

  expect(getReportText([source])).toMatch(
    /Electricity, Night .* 50.0 kWh 1 Jan 2025 120.0 kWh 1 Jan 2026 70.0 kWh/,
  );
});

test("lists the events of the period", () => {
  const source = buildYearSource({
    start: { value: "999990" },
    end: { value: "10", transition: { kind: "rollover" } },
  });

  expect(getReportText([source])).toContain(
    "1 Jan 2026: The counter rolled over to zero.",
  );
});

test("lists a meter without readings", () => {
  expect(getReportText([{ ...IMPORT_SOURCE, readings: [] }])).toContain(
    "House No. A1 There are no readings for this period.",
  );
});

test("escapes names and meter numbers", () => {
  const text = "<img src=x>";

  const { html } = buildReport(
    [buildYearSource({ meter: { name: text, number: text } })],
    { property: buildProperty({ name: text }) },
  );

  expect(html).not.toContain("<img");
  expect(html).toContain("&lt;img src=x&gt;");
});
