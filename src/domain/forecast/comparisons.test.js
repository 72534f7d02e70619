import { buildMeter } from "../../../testing/builders";
import { buildReadingSeries } from "../../../testing/buildReadingSeries";
import { createUsageModel } from "../usage/usageModel";
import {
  compareDateRanges,
  compareReadingPeriods,
  compareYears,
  listMeasuredYears,
} from "./comparisons";

// 10 a day from 1 March 2025, and 12 a day in 2026.
const READINGS = buildReadingSeries({
  "2025-03-01": "0",
  "2026-01-01": "3060",
  "2026-04-11": "4260",
});
const MODEL = createUsageModel(buildMeter(), READINGS);
const JANUARY_2026 = { firstDate: "2026-01-01", lastDate: "2026-01-31" };

describe("date ranges", () => {
  test("includes both ends of a range", () => {
    const { previous } = compareDateRanges(MODEL, JANUARY_2026, {
      firstDate: "2025-09-17",
      lastDate: "2025-11-19",
    });

    expect(previous.usage.toString()).toBe("640");
  });

  test("gives the change relative to the previous range", () => {
    const { percentChange } = compareDateRanges(MODEL, JANUARY_2026, {
      firstDate: "2025-12-01",
      lastDate: "2025-12-31",
    });

    expect(percentChange.toString()).toBe("20");
  });

  test("names the dates that readings cover in a partly covered range", () => {
    const { current } = compareDateRanges(
      MODEL,
      { firstDate: "2026-04-01", lastDate: "2026-04-30" },
      JANUARY_2026,
    );

    expect(current).toMatchObject({
      coverage: "partial",
      coveredDates: { firstDate: "2026-04-01", lastDate: "2026-04-10" },
    });
  });

  test("has no change against a range without readings", () => {
    const comparison = compareDateRanges(MODEL, JANUARY_2026, {
      firstDate: "2025-01-01",
      lastDate: "2025-01-31",
    });

    expect(comparison).toMatchObject({
      previous: { coverage: "none" },
      percentChange: null,
    });
  });

  test("has no percentage if the previous usage is 0", () => {
    const model = createUsageModel(
      buildMeter(),
      buildReadingSeries({
        "2025-12-01": "5",
        "2026-01-01": "5",
        "2026-02-01": "9",
      }),
    );

    const comparison = compareDateRanges(model, JANUARY_2026, {
      firstDate: "2025-12-01",
      lastDate: "2025-12-31",
    });

    expect(comparison).toMatchObject({
      percentChange: null,
      dailyPercentChange: null,
    });
  });
});

describe("years", () => {
  test("lists the measured years, newest first", () => {
    expect(listMeasuredYears(MODEL)).toEqual([2026, 2025]);
  });

  test("compares the dates that readings cover in both years", () => {
    const comparison = compareYears(MODEL, 2026);

    expect(comparison).toMatchObject({
      isPartialYear: true,
      current: { firstDate: "2026-03-01", lastDate: "2026-04-10" },
      previous: { firstDate: "2025-03-01", lastDate: "2025-04-10" },
    });
    expect(comparison.percentChange.toString()).toBe("20");
  });

  test("shows the first year without a year before it", () => {
    const { current, previous } = compareYears(MODEL, 2025);

    expect(current.usage.toString()).toBe("3060");
    expect(previous.coverage).toBe("none");
  });

  test.each(["Europe/Berlin", "America/New_York", "Australia/Sydney"])(
    "divides years at local midnight in %s",
    (timeZone) => {
      setTimeZone(timeZone);
      const readings = buildReadingSeries({
        "2024-01-01T00:00": "0",
        "2025-01-01T00:00": "1000",
        "2026-01-01T00:00": "4000",
      });

      const { current, previous } = compareYears(
        createUsageModel(buildMeter(), readings),
        2025,
      );

      expect([previous.usage, current.usage].map(String)).toEqual([
        "1000",
        "3000",
      ]);
    },
  );
});

describe("reading periods", () => {
  test("compares periods of different lengths by daily usage", () => {
    expect(
      compareReadingPeriods(
        MODEL,
        READINGS,
        2,
        1,
      ).dailyPercentChange.toString(),
    ).toBe("20");
  });

  test("returns null for a period before the first reading", () => {
    expect(compareReadingPeriods(MODEL, READINGS, 1, 0)).toBeNull();
  });
});
