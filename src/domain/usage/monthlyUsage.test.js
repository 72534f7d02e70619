import { buildMeter } from "../../../testing/builders";
import { buildReadingSeries } from "../../../testing/buildReadingSeries";
import { calculateMonthlyUsage } from "./monthlyUsage";

function listMonths(meterFields, valuesByTakenAt, now) {
  return calculateMonthlyUsage(
    buildMeter(meterFields),
    buildReadingSeries(valuesByTakenAt),
    new Date(now),
  ).map(({ month, measuredUsage, estimatedUsage }) => [
    month,
    measuredUsage.toString(),
    estimatedUsage.toDecimalPlaces(2).toString(),
  ]);
}

test("distributes an interval linearly and estimates the time up to now", () => {
  expect(
    listMonths({}, { "2025-01-01": "0", "2025-04-11": "1000" }, "2025-04-20"),
  ).toEqual([
    ["2025-01", "310", "0"],
    ["2025-02", "280", "0"],
    ["2025-03", "310", "0"],
    ["2025-04", "100", "90"],
  ]);
});

test("has no months with one reading", () => {
  expect(listMonths({}, { "2025-01-01": "0" }, "2025-04-20")).toEqual([]);
});

test("includes a reading later than now", () => {
  expect(
    listMonths({}, { "2025-01-01": "0", "2025-01-21": "200" }, "2025-01-20"),
  ).toEqual([["2025-01", "200", "0"]]);
});

test("continues the latest interval with under a year of data", () => {
  const months = listMonths(
    {},
    { "2025-01-01": "0", "2025-03-01": "5000", "2025-04-01": "5062" },
    "2025-04-11",
  );

  expect(months.at(-1)).toEqual(["2025-04", "0", "20"]);
});

test("continues the 365-day average with a year of data", () => {
  const months = listMonths(
    {},
    { "2024-04-01": "0", "2025-03-01": "3588", "2025-04-01": "3650" },
    "2025-04-11",
  );

  expect(months.at(-1)).toEqual(["2025-04", "0", "100"]);
});

test("weights a heating meter's estimate but not its measured intervals", () => {
  expect(
    listMonths(
      { isUsedForHeating: true },
      { "2025-09-01": "0", "2025-11-01": "610" },
      "2025-12-01",
    ),
  ).toEqual([
    ["2025-09", "300", "0"],
    ["2025-10", "310", "0"],
    ["2025-11", "0", "612.67"],
  ]);
});

test("does not estimate feed-in with under a year of data", () => {
  expect(
    listMonths(
      { isFeedIn: true },
      { "2025-06-01": "0", "2025-07-01": "600" },
      "2025-09-01",
    ),
  ).toEqual([["2025-06", "600", "0"]]);
});

test("counts usage across a rollover", () => {
  const valuesByTakenAt = {
    "2025-01-31": "99990",
    "2025-02-02": { value: "10", transition: { kind: "rollover" } },
  };

  expect(listMonths({ digits: 5 }, valuesByTakenAt, "2025-02-02")).toEqual([
    ["2025-01", "10", "0"],
    ["2025-02", "10", "0"],
  ]);
});

test.each([
  {
    timeZone: "Europe/Berlin",
    startAt: "2024-03-31T00:00+01:00",
    endAt: "2024-04-02T00:00+02:00",
    usage: "47",
    expected: [
      ["2024-03", "23", "0"],
      ["2024-04", "24", "0"],
    ],
  },
  {
    timeZone: "America/New_York",
    startAt: "2026-10-31T00:00-04:00",
    endAt: "2026-11-02T00:00-05:00",
    usage: "49",
    expected: [
      ["2026-10", "24", "0"],
      ["2026-11", "25", "0"],
    ],
  },
  {
    timeZone: "Australia/Sydney",
    startAt: "2023-09-30T00:00+10:00",
    endAt: "2023-10-02T00:00+11:00",
    usage: "47",
    expected: [
      ["2023-09", "24", "0"],
      ["2023-10", "23", "0"],
    ],
  },
])(
  "splits at local midnight across a daylight-saving change in $timeZone",
  ({ timeZone, startAt, endAt, usage, expected }) => {
    setTimeZone(timeZone);

    expect(listMonths({}, { [startAt]: "0", [endAt]: usage }, endAt)).toEqual(
      expected,
    );
  },
);
