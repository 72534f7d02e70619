import { buildMeter, buildTariff } from "../../../testing/builders";
import { buildReadingSeries } from "../../../testing/buildReadingSeries";
import { toTimeRange } from "../usage/timeRange";
import { createUsageModel } from "../usage/usageModel";
import { summarizeMeasuredRange } from "./rangeSummary";

const GAS = {
  type: "gas",
  unit: "m3",
  calorificValue: "11.2",
  correctionFactor: "0.95",
};
const YEAR = toTimeRange("2025-01-01", "2026-01-01");

/** Summarises a meter that counts from 0 to `finalReading` during 2025. */
function summarizeYear(meterFields, finalReading, tariffs = [], range = YEAR) {
  const readings = buildReadingSeries({
    "2025-01-01": { value: "0", nightValue: "0" },
    "2026-01-01": finalReading,
  });
  return summarizeMeasuredRange(
    createUsageModel(buildMeter(meterFields), readings),
    tariffs.map(buildTariff),
    range,
  );
}

describe("energy", () => {
  test("converts gas with the calorific value and the correction factor", () => {
    expect(summarizeYear(GAS, "100").energy.toString()).toBe("1064");
  });

  test("converts a calorific value in MJ/m³", () => {
    const meterFields = {
      ...GAS,
      calorificValue: "40",
      correctionFactor: "1.02264",
      calorificUnit: "MJ",
    };

    expect(summarizeYear(meterFields, "100").energy.toFixed(2)).toBe("1136.27");
  });

  test("keeps earlier factors for earlier usage", () => {
    const previousGasFactors = [
      { validUntil: "2025-04-11", calorificValue: "10", correctionFactor: "1" },
    ];

    // 100 m³ × 10 + 265 m³ × 10.64
    expect(
      summarizeYear({ ...GAS, previousGasFactors }, "365").energy.toString(),
    ).toBe("3819.6");
  });

  test("does not convert a gas meter that counts kWh", () => {
    expect(summarizeYear({ ...GAS, unit: "kWh" }, "100").energy).toBeNull();
  });
});

describe("cost", () => {
  test("prices gas per kWh", () => {
    const { cost } = summarizeYear(GAS, "100", [
      { unitPrice: "0.1", standingChargeYear: "0" },
    ]);

    expect(cost.total.toString()).toBe("106.4");
  });

  test("prices day and night separately, with one standing charge", () => {
    const tariff = {
      unitPrice: "0.3",
      nightUnitPrice: "0.14",
      standingChargeYear: "120",
    };

    const { cost } = summarizeYear(
      { hasNightRegister: true },
      { value: "2000", nightValue: "1000" },
      [tariff],
    );

    expect(cost.total.toString()).toBe("860");
  });

  test("adds the sewage price", () => {
    const tariff = {
      unitPrice: "1.65",
      sewageUnitPrice: "2.36",
      standingChargeYear: "120.19",
    };

    expect(
      summarizeYear({ type: "water", unit: "m3" }, "80", [
        tariff,
      ]).cost.total.toString(),
    ).toBe("440.99");
  });

  test("subtracts feed-in earnings from the standing charge", () => {
    const { cost } = summarizeYear({ isFeedIn: true }, "200", [
      { unitPrice: "0.08", standingChargeYear: "5" },
    ]);

    expect(cost.total.toString()).toBe("-11");
  });

  test("rounds the total half up", () => {
    expect(
      summarizeYear({}, "1", [
        { unitPrice: "1.005", standingChargeYear: "0" },
      ]).cost.total.toString(),
    ).toBe("1.01");
  });

  test("prices the time before the first tariff with that tariff", () => {
    const { cost } = summarizeYear({}, "100", [
      { validFrom: "2025-07-01", unitPrice: "0.3", standingChargeYear: "120" },
    ]);

    expect(cost.total.toString()).toBe("150");
    expect(cost.isPriceAssumed).toBe(true);
  });

  test.each([
    ["noTariff", {}, []],
    ["noGasFactors", { type: "gas", unit: "m3" }, [{}]],
    [
      "mixedCurrencies",
      {},
      [{ currency: "EUR" }, { validFrom: "2025-07-01", currency: "CHF" }],
    ],
  ])("reports %s instead of a cost", (costError, meterFields, tariffs) => {
    expect(summarizeYear(meterFields, "100", tariffs)).toMatchObject({
      cost: null,
      costError,
    });
  });
});

describe("coverage", () => {
  test("leaves out the time after the latest reading", () => {
    expect(
      summarizeYear(
        {},
        "365",
        [],
        toTimeRange("2025-12-01", "2026-03-01"),
      ).usage.toString(),
    ).toBe("31");
  });

  test("returns null for a range outside the readings", () => {
    expect(
      summarizeYear({}, "365", [], toTimeRange("2026-01-01", "2026-03-01")),
    ).toBeNull();
  });
});
