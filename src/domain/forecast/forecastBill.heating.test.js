import { buildMeter } from "../../../testing/builders";
import { buildReadingSeries } from "../../../testing/buildReadingSeries";
import { forecastBill } from "./forecastBill";

const FIRST_QUARTER = buildReadingSeries({
  "2021-01-01": "0",
  "2021-04-01": "996",
});

function forecastGas(meterFields, overrides) {
  return forecastBill({
    meter: buildMeter({
      type: "gas",
      unit: "m3",
      billingStart: "2021-01-01",
      ...meterFields,
    }),
    readings: FIRST_QUARTER,
    tariffs: [],
    advancePayments: [],
    now: new Date("2021-10-02"),
    ...overrides,
  });
}

test.each([
  [true, "2318.13"],
  [false, "4039.33"],
])(
  "with isUsedForHeating %s, 996 m³ in the first quarter project to %s",
  (isUsedForHeating, expected) => {
    expect(
      forecastGas({ isUsedForHeating }).projectedUsage.expected.toFixed(2),
    ).toBe(expected);
  },
);

test("treats the first quarter as summer in the southern hemisphere", () => {
  const { projectedUsage } = forecastGas(
    { isUsedForHeating: true },
    { isSouthernHemisphere: true },
  );

  expect(projectedUsage.expected.toFixed(0)).toBe("13165");
});

test("fills the unmeasured share of the year from the last bill", () => {
  const { projectedUsage } = forecastGas({
    isUsedForHeating: true,
    previousYearUsage: "2000",
  });

  // 996 + (996 + 2000 × 0.57034) × 0.57034
  expect(projectedUsage.expected.toFixed(2)).toBe("2214.64");
});

test("ignores the last bill once readings cover a year", () => {
  const readings = buildReadingSeries({
    "2020-10-01": "0",
    "2021-01-01": "700",
    "2021-10-01": "2000",
  });

  const { projectedUsage } = forecastGas(
    { isUsedForHeating: true, previousYearUsage: "9000" },
    { readings },
  );

  expect(projectedUsage.expected.toFixed(2)).toBe("1998.41");
});

test("ignores the last bill of a meter that is not used for heating", () => {
  const { projectedUsage } = forecastGas({ previousYearUsage: "2000" });

  expect(projectedUsage.expected.toFixed(2)).toBe("4039.33");
});

test("keeps the 30% range after three summer months", () => {
  const readings = buildReadingSeries({
    "2021-06-01": "0",
    "2021-09-01": "120",
  });

  const forecast = forecastGas({ isUsedForHeating: true }, { readings });

  expect(forecast.isTooEarly).toBe(true);
  expect(forecast.margin.toString()).toBe("0.3");
});
