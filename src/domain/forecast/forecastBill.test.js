import {
  buildAdvancePayment,
  buildMeter,
  buildTariff,
} from "../../../testing/builders";
import { buildReadingSeries } from "../../../testing/buildReadingSeries";
import { forecastBill } from "./forecastBill";

const TARIFF = buildTariff({ unitPrice: "0.3", standingChargeYear: "120" });
const ADVANCE = buildAdvancePayment({ monthlyAmount: "90" });
const TEN_A_DAY = {
  meter: buildMeter({ billingStart: "2025-01-01" }),
  readings: buildReadingSeries({ "2025-01-01": "0", "2025-04-11": "1000" }),
  tariffs: [TARIFF],
  advancePayments: [ADVANCE],
  now: new Date("2025-04-20"),
};
const JULY_PRICE_RISE = {
  tariffs: [TARIFF, buildTariff({ validFrom: "2025-07-01", unitPrice: "0.4" })],
  advancePayments: [
    ADVANCE,
    buildAdvancePayment({ validFrom: "2025-07-01", monthlyAmount: "110" }),
  ],
};

function listRange({ low, expected, high }) {
  return [low, expected, high].map(String);
}

describe("projected usage", () => {
  test("extends the daily average from the latest reading, within 15%", () => {
    const { projectedUsage } = forecastBill(TEN_A_DAY);

    expect(listRange(projectedUsage)).toEqual(["3102.5", "3650", "4197.5"]);
  });

  test("estimates the days before the first reading, within 30% under 60 days of data", () => {
    const { projectedUsage } = forecastBill({
      ...TEN_A_DAY,
      readings: buildReadingSeries({
        "2025-07-01": "5000",
        "2025-07-31": "5300",
      }),
      now: new Date("2025-08-01"),
    });

    expect(listRange(projectedUsage)).toEqual(["2555", "3650", "4745"]);
  });

  test.each([
    ["2025-03-01", true],
    ["2025-03-02", false],
  ])(
    "with readings from 1 January to %s, isTooEarly is %s",
    (takenAt, expected) => {
      const readings = buildReadingSeries({
        "2025-01-01": "0",
        [takenAt]: "600",
      });

      expect(forecastBill({ ...TEN_A_DAY, readings }).isTooEarly).toBe(
        expected,
      );
    },
  );

  test("keeps the low end at the usage already measured", () => {
    const { projectedUsage } = forecastBill({
      ...TEN_A_DAY,
      readings: buildReadingSeries({ "2025-01-01": "0", "2025-12-17": "3500" }),
      now: new Date("2025-12-20"),
    });

    expect(projectedUsage.low.toString()).toBe("3500");
  });

  test("averages only the 365 days before the latest reading", () => {
    const readings = buildReadingSeries({
      "2023-01-01": "0",
      "2024-04-11": "50000",
      "2025-04-11": "53650",
    });

    const { projectedUsage } = forecastBill({ ...TEN_A_DAY, readings });

    expect(projectedUsage.expected.toString()).toBe("3650");
  });

  test("estimates the whole period if all readings precede it", () => {
    const { summary } = forecastBill({
      ...TEN_A_DAY,
      now: new Date("2026-02-01"),
    });

    expect(summary.estimatedUsage.toString()).toBe("3650");
  });
});

describe("cost and balance", () => {
  test("adds the standing charge to the priced usage range", () => {
    expect(listRange(forecastBill(TEN_A_DAY).cost)).toEqual([
      "1050.75",
      "1215",
      "1379.25",
    ]);
  });

  test("subtracts all advances of the period", () => {
    expect(forecastBill(TEN_A_DAY).balance.toString()).toBe("135");
  });

  test("gives a credit as a negative balance", () => {
    expect(forecastBill(TEN_A_DAY).balanceRange.low.toString()).toBe("-29.25");
  });

  test("rounds the suggested advance up to a whole unit", () => {
    expect(forecastBill(TEN_A_DAY).suggestedAdvance.toString()).toBe("102");
  });

  test("applies a new tariff and advance from their validFrom", () => {
    const forecast = forecastBill({ ...TEN_A_DAY, ...JULY_PRICE_RISE });

    expect(forecast.cost.expected.toString()).toBe("1399");
    expect(forecast.balance.toString()).toBe("199");
    expect(forecast.suggestedAdvance.toString()).toBe("117");
  });

  test("prices the range at the tariff of the days still to come", () => {
    const { cost } = forecastBill({
      ...TEN_A_DAY,
      ...JULY_PRICE_RISE,
      readings: buildReadingSeries({ "2025-01-01": "0", "2025-07-01": "1810" }),
      now: new Date("2025-07-02"),
    });

    expect(listRange(cost)).toEqual(["1180", "1399", "1618"]);
  });

  test("charges only the standing charge without usage", () => {
    const readings = buildReadingSeries({
      "2025-01-01": "7",
      "2025-04-11": "7",
    });

    expect(listRange(forecastBill({ ...TEN_A_DAY, readings }).cost)).toEqual([
      "120",
      "120",
      "120",
    ]);
  });

  test("divides the unpaid cost over the remaining payments", () => {
    expect(forecastBill(TEN_A_DAY).amountPerRemainingPayment.toString()).toBe(
      "106.88",
    );
  });

  test("has no amount per remaining payment after the last payment", () => {
    const forecast = forecastBill({
      ...TEN_A_DAY,
      now: new Date("2025-12-02"),
    });

    expect(forecast.amountPerRemainingPayment).toBeNull();
  });

  test("settles 11 advances a year", () => {
    const advancePayments = [{ ...ADVANCE, paymentsPerYear: 11 }];

    const forecast = forecastBill({ ...TEN_A_DAY, advancePayments });

    expect(forecast.balance.toString()).toBe("225");
    expect(forecast.suggestedAdvance.toString()).toBe("111");
  });
});

describe("missing data", () => {
  test("returns null with one reading", () => {
    const readings = buildReadingSeries({ "2025-01-01": "0" });

    expect(forecastBill({ ...TEN_A_DAY, readings })).toBeNull();
  });

  test("returns null if both readings are from one instant", () => {
    const [reading] = TEN_A_DAY.readings;

    expect(
      forecastBill({
        ...TEN_A_DAY,
        readings: [reading, { ...reading, value: "5" }],
      }),
    ).toBeNull();
  });

  test("projects usage but no cost without a tariff", () => {
    const forecast = forecastBill({ ...TEN_A_DAY, tariffs: [] });

    expect(forecast.projectedUsage.expected.toString()).toBe("3650");
    expect(forecast.cost).toBeNull();
  });

  test.each([
    ["2025-07-10", false],
    ["2025-07-11", true],
  ])(
    "on %s, isReadingStale for a reading of 11 April is %s",
    (date, expected) => {
      expect(
        forecastBill({ ...TEN_A_DAY, now: new Date(date) }).isReadingStale,
      ).toBe(expected);
    },
  );
});

test("accepts tariffs and advances in any order", () => {
  const { balance } = forecastBill({
    ...TEN_A_DAY,
    tariffs: [...JULY_PRICE_RISE.tariffs].reverse(),
    advancePayments: [...JULY_PRICE_RISE.advancePayments].reverse(),
  });

  expect(balance.toString()).toBe("199");
});

test("rounds each end of the cost range once", () => {
  const tariffs = [
    buildTariff({ unitPrice: "0.3001", standingChargeYear: "120" }),
  ];

  const { cost } = forecastBill({ ...TEN_A_DAY, tariffs });

  expect(listRange(cost)).toEqual(["1051.06", "1215.37", "1379.67"]);
});
