import { buildMeter, buildReading } from "../../../testing/builders";
import { summarizeReading } from "./trend";

/** The three values are read on 1 September, 1 October and 1 November. */
function calculateTrend(values, meterFields, isSouthernHemisphere = false) {
  const readings = ["2025-09-01", "2025-10-01", "2025-11-01"].map(
    (takenAt, index) => buildReading({ takenAt, value: values[index] }),
  );
  return summarizeReading(
    buildMeter(meterFields),
    readings,
    2,
    isSouthernHemisphere,
  ).trend;
}

test("compares daily usage, not the totals", () => {
  const trend = calculateTrend(["0", "300", "610"]);

  expect(trend.percentChange.toString()).toBe("0");
  expect(trend.direction).toBe("steady");
});

test("reports a decrease in percent", () => {
  const trend = calculateTrend(["0", "300", "548"]);

  expect(trend.percentChange.toString()).toBe("-20");
  expect(trend.direction).toBe("less");
});

test("has no percentage after an interval without usage", () => {
  expect(calculateTrend(["0", "0", "31"])).toMatchObject({
    percentChange: null,
    direction: "more",
  });
});

test.each([
  ["exactly 50% more", "765", false],
  ["over 50% more", "766", true],
  ["over 50% less", "454", true],
])(
  "%s than 10 a day (last value %s) is unusual: %s",
  (_name, lastValue, expected) => {
    expect(calculateTrend(["0", "300", lastValue]).isUnusual).toBe(expected);
  },
);

test("does not compare with an interval that needs review", () => {
  expect(calculateTrend(["300", "200", "500"])).toBeNull();
});

describe("12 a day in September and 31 a day in October", () => {
  const values = ["0", "360", "1321"];

  test("is unusual without heating", () => {
    expect(calculateTrend(values)).toMatchObject({
      isUnusual: true,
      isSeasonal: false,
    });
  });

  test("is normal for the season with heating", () => {
    expect(calculateTrend(values, { isUsedForHeating: true })).toMatchObject({
      isUnusual: false,
      isSeasonal: true,
    });
  });

  test("is unusual with heating in the southern spring", () => {
    expect(
      calculateTrend(values, { isUsedForHeating: true }, true).isUnusual,
    ).toBe(true);
  });
});
