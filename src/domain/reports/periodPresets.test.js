import { getPeriodPresets } from "./periodPresets";

const now = new Date("2025-06-15T12:00:00Z");

test("offers calendar periods for a property", () => {
  expect(getPeriodPresets({ now })).toEqual({
    lastTwelveMonths: { firstDate: "2024-07-01", lastDate: "2025-06-15" },
    thisYear: { firstDate: "2025-01-01", lastDate: "2025-06-15" },
    lastYear: { firstDate: "2024-01-01", lastDate: "2024-12-31" },
  });
});

test("offers the last completed billing year", () => {
  expect(
    getPeriodPresets({ now, billingStart: "2020-10-01" }).lastBillingYear,
  ).toEqual({ firstDate: "2023-10-01", lastDate: "2024-09-30" });
});

test("offers the time since the first reading", () => {
  expect(
    getPeriodPresets({ now, firstReadingAt: "2021-03-04T09:00:00.000Z" })
      .allReadings,
  ).toEqual({ firstDate: "2021-03-04", lastDate: "2025-06-15" });
});
