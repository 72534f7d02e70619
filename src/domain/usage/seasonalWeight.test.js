import { buildMeter } from "../../../testing/builders";
import { calculateWeightedDays } from "./seasonalWeight";
import { toTimeRange } from "./timeRange";

const HEATING_METER = buildMeter({ isUsedForHeating: true });
const JANUARY = toTimeRange("2025-01-01", "2025-02-01");

test("counts elapsed days for a meter that is not used for heating", () => {
  expect(calculateWeightedDays(buildMeter(), JANUARY, false).toString()).toBe(
    "31",
  );
});

test("weights January by its degree-day share", () => {
  expect(calculateWeightedDays(HEATING_METER, JANUARY, false).toString()).toBe(
    "58.945",
  );
});

test("gives July the share of January in the southern hemisphere", () => {
  const july = toTimeRange("2025-07-01", "2025-08-01");

  expect(calculateWeightedDays(HEATING_METER, july, true).toString()).toBe(
    "58.945",
  );
});

test("gives 365 days to a year that starts within a month", () => {
  const year = toTimeRange("2025-08-17", "2026-08-17");

  expect(calculateWeightedDays(HEATING_METER, year, false).toString()).toBe(
    "365",
  );
});
