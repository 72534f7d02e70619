import { fromInclusiveDates } from "../usage/timeRange";
import { calculateStandingCharge } from "./standingCharge";

function calculateCharge(standingChargeYear, firstDate, lastDate) {
  return calculateStandingCharge(
    standingChargeYear,
    "2020-01-01",
    fromInclusiveDates({ firstDate, lastDate }),
  ).toString();
}

test("charges exactly the yearly amount for a leap year", () => {
  expect(calculateCharge("120.19", "2024-01-01", "2024-12-31")).toBe("120.19");
});

test("charges each billing period of a longer range", () => {
  expect(calculateCharge("120", "2023-01-01", "2025-12-31")).toBe("360");
});

test.each(["Europe/Berlin", "America/New_York", "Australia/Sydney"])(
  "charges whole days across a daylight-saving change in %s",
  (timeZone) => {
    setTimeZone(timeZone);

    expect(calculateCharge("365", "2025-01-01", "2025-06-30")).toBe("181");
  },
);
