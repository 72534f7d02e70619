import { buildReading } from "../../../testing/builders";
import { suggestReadingDay } from "./readingDay";

function buildReadings(dates) {
  return dates.map((takenAt) => buildReading({ takenAt }));
}

test.each([
  ["the 1st without readings", [], 1],
  ["the day of the only reading", ["2025-01-17"], 17],
  [
    "the usual day despite one late reading",
    ["2025-01-15", "2025-02-15", "2025-03-27"],
    15,
  ],
  [
    "the middle of scattered days",
    ["2025-01-13", "2025-02-14", "2025-03-16"],
    14,
  ],
  ["the newer day on a tie", ["2025-01-05", "2025-02-20"], 20],
  [
    "the 1st for readings around the month end",
    ["2025-01-30", "2025-03-01", "2025-04-03"],
    1,
  ],
  ["the 1st for readings on the 31st", ["2025-01-31", "2025-03-31"], 1],
  ["the 28th for readings on the 29th", ["2025-01-29", "2025-03-29"], 28],
])("suggests %s", (_title, dates, expectedDay) => {
  expect(suggestReadingDay(buildReadings(dates))).toBe(expectedDay);
});

test("counts days in the device's time zone", () => {
  setTimeZone("Europe/Berlin");

  expect(suggestReadingDay(buildReadings(["2025-01-14T23:30:00Z"]))).toBe(15);
});
