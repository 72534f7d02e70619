import {
  buildYearSource,
  getDocumentText,
  runDocumentTask,
} from "../../../../testing/documents";
import { buildMeterReport } from "./buildMeterReport";

function getReportText(yearOptions) {
  return getDocumentText(
    runDocumentTask(buildMeterReport, buildYearSource(yearOptions)),
  );
}

const tank = {
  type: "heatingOil",
  unit: "l",
  decimals: 0,
  measurementMode: "tankLevel",
  tankCapacity: "3000",
  tankLevelUnit: "l",
};

test("adds a delivery to a tank's usage", () => {
  const text = getReportText({
    meter: tank,
    start: { value: "2000" },
    end: {
      value: "2200",
      transition: { kind: "delivery", deliveredAmount: "500" },
    },
  });

  expect(text).toContain("2,200 L 300 L 0.82 L Delivery of 500 L.");
});

test("shows a percent tank's level in percent and its usage in litres", () => {
  const text = getReportText({
    meter: { ...tank, tankLevelUnit: "percent" },
    start: { value: "80" },
    end: { value: "30" },
  });

  expect(text).toMatch(/30 ?% 1,500 L/);
});

test("shows an allocator's usage across a reset, without a cost", () => {
  const text = getReportText({
    meter: { type: "heatCostAllocator", unit: "units", decimals: 0 },
    start: { value: "850" },
    end: { value: "12", transition: { kind: "reset", finalValue: "900" } },
  });

  expect(text).toContain("Usage 62 units");
  expect(text).not.toContain("€");
});

test("prices the day and the night register separately", () => {
  const text = getReportText({
    meter: { hasNightRegister: true },
    start: { nightValue: "0" },
    end: { value: "2000", nightValue: "1000" },
    tariff: {
      unitPrice: "0.3",
      nightUnitPrice: "0.14",
      standingChargeYear: "120",
    },
  });

  expect(text).toContain(
    "Day rate 2,000 kWh €0.30/kWh €600.00 Night rate 1,000 kWh €0.14/kWh €140.00 Standing charge 365 days €120.00/year €120.00 Total €860.00",
  );
});

test("shows feed-in as earnings", () => {
  const text = getReportText({
    meter: { isFeedIn: true },
    end: { value: "200" },
    tariff: { unitPrice: "0.08", standingChargeYear: "0" },
  });

  expect(text).toContain("Earnings €16.00 Estimate");
});

test("lists sewage as its own charge", () => {
  const text = getReportText({
    meter: { type: "water", unit: "m3" },
    end: { value: "80" },
    tariff: {
      unitPrice: "1.65",
      sewageUnitPrice: "2.36",
      standingChargeYear: "120.19",
    },
  });

  expect(text).toContain(
    "Sewage 80 m³ €2.36/m³ €188.80 Standing charge 365 days €120.19/year €120.19 Total €440.99",
  );
});

test.each([
  [
    { calorificValue: "11.2", correctionFactor: "0.95" },
    "100 m³ × calorific value 11.2 kWh/m³ × correction factor 0.95 = 1,064 kWh",
  ],
  [
    {
      calorificValue: "40",
      correctionFactor: "1.02264",
      calorificUnit: "MJ",
    },
    "100 m³ × correction factor 1.02264 × calorific value 40 MJ/m³ ÷ 3.6 = 1,136.27 kWh",
  ],
])("shows the gas conversion for %j", (gasFactors, expected) => {
  const text = getReportText({
    meter: { type: "gas", unit: "m3", decimals: 0, ...gasFactors },
    end: { value: "100" },
    tariff: { unitPrice: "0.1" },
  });

  expect(text).toContain(expected);
});
