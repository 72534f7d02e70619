import {
  buildAdvancePayment,
  buildMeter,
  buildTariff,
} from "../../../testing/builders";
import { buildReadingSeries } from "../../../testing/buildReadingSeries";
import { forecastBill } from "./forecastBill";

const DEFAULTS = {
  tariffs: [],
  advancePayments: [],
  now: new Date("2025-10-02"),
};

describe("feed-in", () => {
  const SOLAR = {
    ...DEFAULTS,
    meter: buildMeter({ isFeedIn: true }),
    readings: buildReadingSeries({
      "2024-10-01": "0",
      "2025-01-01": "200",
      "2025-10-01": "4000",
    }),
    tariffs: [buildTariff({ unitPrice: "0.08", standingChargeYear: "0" })],
  };

  test("is not projected from under a year of data", () => {
    const readings = buildReadingSeries({
      "2024-10-02": "0",
      "2025-10-01": "4000",
    });

    expect(forecastBill({ ...SOLAR, readings })).toBeNull();
  });

  test("repeats the same days of the year before", () => {
    expect(forecastBill(SOLAR).summary.estimatedUsage.toString()).toBe("200");
  });

  test("has its lowest cost at the highest export", () => {
    const { low, expected, high } = forecastBill(SOLAR).cost;

    expect([low, expected, high].map(String)).toEqual(["-368", "-320", "-304"]);
  });

  test("counts advances as money received", () => {
    const advancePayments = [buildAdvancePayment({ monthlyAmount: "25" })];

    expect(forecastBill({ ...SOLAR, advancePayments }).balance.toString()).toBe(
      "-20",
    );
  });
});

test("projects day and night usage in their measured proportion", () => {
  const { cost } = forecastBill({
    ...DEFAULTS,
    meter: buildMeter({ hasNightRegister: true }),
    readings: buildReadingSeries({
      "2025-01-01": { value: "0", nightValue: "0" },
      "2025-03-15": { value: "400", nightValue: "200" },
    }),
    tariffs: [
      buildTariff({
        unitPrice: "0.3",
        nightUnitPrice: "0.14",
        standingChargeYear: "120",
      }),
    ],
  });

  expect(cost.expected.toString()).toBe("860");
});

test("measures a tank's usage across a delivery", () => {
  const { summary } = forecastBill({
    ...DEFAULTS,
    meter: buildMeter({
      type: "heatingOil",
      unit: "l",
      measurementMode: "tankLevel",
      tankCapacity: "3000",
    }),
    readings: buildReadingSeries({
      "2025-01-01": "2000",
      "2025-03-01": {
        value: "2200",
        transition: { kind: "delivery", deliveredAmount: "500" },
      },
    }),
  });

  expect(summary.measuredUsage.toString()).toBe("300");
});

test("gives an allocator without a price its usage across a reset and no cost", () => {
  const { summary, cost } = forecastBill({
    ...DEFAULTS,
    meter: buildMeter({
      type: "heatCostAllocator",
      unit: "units",
      billingStart: "2024-11-01",
    }),
    readings: buildReadingSeries({
      "2024-12-01": "850",
      "2025-01-10": {
        value: "12",
        transition: { kind: "reset", finalValue: "900" },
      },
    }),
  });

  expect(summary.measuredUsage.toString()).toBe("62");
  expect(cost).toBeNull();
});
