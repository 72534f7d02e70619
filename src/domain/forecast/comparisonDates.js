import { subDays } from "date-fns/subDays";

import { toLocalDate } from "../dates";

const DAY_COUNT = 30;

function getDaysBefore(end) {
  return {
    firstDate: toLocalDate(subDays(end, DAY_COUNT)),
    lastDate: toLocalDate(subDays(end, 1)),
  };
}

/** Returns the last 30 whole days before `lastReadingMs`, and the 30 days before those. */
export function suggestComparisonDates(lastReadingMs) {
  return {
    current: getDaysBefore(lastReadingMs),
    previous: getDaysBefore(subDays(lastReadingMs, DAY_COUNT)),
  };
}
