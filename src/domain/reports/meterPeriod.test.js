import * as fc from "fast-check";

import { buildMeter, buildReading } from "../../../testing/builders";
import { toLocalDate } from "../dates";
import { sumDecimals } from "../decimal";
import { runTask } from "../tasks";
import { summarizeMeterPeriod, summarizePeriodMonths } from "./meterPeriod";

const TEN_A_DAY = [
  ["2025-01-01", "0"],
  ["2026-01-01", "3650"],
];

function summarizeRows(rows, firstDate, lastDate) {
  const readings = rows.map(([takenAt, value, transition]) =>
    buildReading({ takenAt, value, transition }),
  );
  return summarizeMeterPeriod(
    { meter: buildMeter(), readings, tariffs: [] },
    { firstDate, lastDate },
  );
}

test("counts both the first and the last date", () => {
  const { summary } = summarizeRows(TEN_A_DAY, "2025-09-17", "2025-11-19");

  expect(summary.usage.toString()).toBe("640");
});

test("interpolates the values of dates between readings", () => {
  expect(summarizeRows(TEN_A_DAY, "2025-09-17", "2025-11-19")).toMatchObject({
    start: { date: "2025-09-17", values: ["2590"], isInterpolated: true },
    end: { date: "2025-11-19", values: ["3230"], isInterpolated: true },
  });
});

test("reports the exact difference of readings on the first and the last date", () => {
  const rows = [
    ["2025-09-01", "0"],
    ["2025-09-17T14:00:00Z", "100"],
    ["2025-11-19T10:00:00Z", "750.5"],
    ["2025-12-01", "900"],
  ];

  const period = summarizeRows(rows, "2025-09-17", "2025-11-19");

  expect(period.summary.usage.toString()).toBe("650.5");
  expect(period).toMatchObject({ isInterpolated: false, isPartial: false });
});

test("assigns a reading to its local date", () => {
  setTimeZone("Europe/Berlin");
  const rows = [
    ["2025-09-01", "0"],
    ["2025-09-16T22:30:00Z", "100"],
    ["2025-12-01", "900"],
  ];

  expect(summarizeRows(rows, "2025-09-17", "2025-11-19").start).toMatchObject({
    values: ["100"],
    isInterpolated: false,
  });
});

test("does not extrapolate beyond the readings", () => {
  const period = summarizeRows(TEN_A_DAY, "2024-06-01", "2026-06-01");

  expect(period.summary.usage.toString()).toBe("3650");
  expect(period).toMatchObject({
    isPartial: true,
    start: { date: "2025-01-01" },
    end: { date: "2026-01-01" },
  });
});

test("has a value but no usage for a single reading", () => {
  expect(
    summarizeRows(
      [["2025-09-17T14:00:00Z", "100"]],
      "2025-09-17",
      "2025-09-17",
    ),
  ).toMatchObject({ start: { values: ["100"] }, summary: null });
});

test("has no value for a date in the interval of a replacement", () => {
  const rows = [
    ["2025-01-01", "5400"],
    [
      "2025-02-01",
      "8",
      { kind: "replacement", oldFinalValue: "5422", newInitialValue: "0" },
    ],
  ];

  expect(summarizeRows(rows, "2025-01-01", "2025-01-15").end.values).toEqual([
    null,
  ]);
});

test("has the old meter's number for a period before a replacement", () => {
  const rows = [
    ...TEN_A_DAY,
    [
      "2026-02-01",
      "8",
      {
        kind: "replacement",
        oldFinalValue: "3900",
        newInitialValue: "0",
        oldNumber: "A1",
        newNumber: "B2",
      },
    ],
  ];

  expect(summarizeRows(rows, "2025-01-01", "2025-12-31").meterNumber).toBe(
    "A1",
  );
});

test.each([
  ["no readings", [], "2025-01-01", "2025-12-31"],
  ["dates before the first reading", TEN_A_DAY, "2024-01-01", "2024-12-31"],
  ["dates after the last reading", TEN_A_DAY, "2026-01-02", "2026-12-31"],
  ["reversed dates", TEN_A_DAY, "2025-06-02", "2025-06-01"],
])("returns null for %s", (_title, rows, firstDate, lastDate) => {
  expect(summarizeRows(rows, firstDate, lastDate)).toBeNull();
});

test("the months add up to the end value minus the start value", () => {
  const steps = fc.array(
    fc.record({
      hourCount: fc.integer({ min: 1, max: 2000 }),
      usage: fc.nat(500),
    }),
    { minLength: 2, maxLength: 12 },
  );

  fc.assert(
    fc.property(
      steps,
      fc.nat(200),
      fc.nat(200),
      (readingSteps, firstDay, dayCount) => {
        let hour = 0;
        let value = 0;
        const rows = readingSteps.map(({ hourCount, usage }) => {
          hour += hourCount;
          value += usage;
          return [new Date(2025, 0, 1, hour), String(value)];
        });
        const period = summarizeRows(
          rows,
          toLocalDate(new Date(2025, 0, firstDay)),
          toLocalDate(new Date(2025, 0, firstDay + dayCount)),
        );
        fc.pre(Boolean(period?.summary));

        const monthTotal = sumDecimals(
          runTask(summarizePeriodMonths(period, [])).map(
            (month) => month.usage,
          ),
        );
        const roundingError = monthTotal
          .minus(period.end.values[0])
          .plus(period.start.values[0]);
        expect(roundingError.abs().toNumber()).toBeLessThanOrEqual(0.1);
      },
    ),
    { seed: 1 },
  );
});
