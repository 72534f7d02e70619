import { toInclusiveDates } from "../usage/timeRange";
import { getBillingPeriod } from "./billingPeriod";

test.each([
  ["2020-07-15", "2025-07-14", "2024-07-15", "2025-07-14"],
  ["2020-07-15", "2025-07-15", "2025-07-15", "2026-07-14"],
  ["2027-07-15", "2025-08-01", "2025-07-15", "2026-07-14"],
  ["2024-02-29", "2027-06-01", "2027-02-28", "2028-02-28"],
])(
  "with billingStart %s, the period on %s is %s to %s",
  (billingStart, date, firstDate, lastDate) => {
    expect(
      toInclusiveDates(getBillingPeriod(billingStart, new Date(date))),
    ).toEqual({ firstDate, lastDate });
  },
);

test.each([
  ["Europe/Berlin", "2024-12-31T23:00:00.000Z"],
  ["America/New_York", "2024-01-01T05:00:00.000Z"],
  ["Australia/Sydney", "2024-12-31T13:00:00.000Z"],
])(
  "in %s, the period at the UTC turn of the year starts at %s",
  (timeZone, expected) => {
    setTimeZone(timeZone);

    const { startMs } = getBillingPeriod(
      "2020-01-01",
      new Date("2025-01-01T00:00:00Z"),
    );

    expect(new Date(startMs).toISOString()).toBe(expected);
  },
);
