import { addDays } from "date-fns/addDays";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { parseISO } from "date-fns/parseISO";

import { parseLocalDate, toLocalDate } from "../dates";

/** Adds calendar days to a `YYYY-MM-DD` date. */
export function addLocalDays(localDate, dayCount) {
  return toLocalDate(addDays(parseLocalDate(localDate), dayCount));
}

export function countDaysBetween(startDate, endDate) {
  return differenceInCalendarDays(
    parseLocalDate(endDate),
    parseLocalDate(startDate),
  );
}

/** Returns the instant at which the device's clock shows `timeOfDay` (`HH:mm`) on `localDate`. */
export function toLocalInstant(localDate, timeOfDay) {
  return parseISO(`${localDate}T${timeOfDay}`);
}

/** Ignores null entries, and returns null when no date is left. */
export function findEarliestDate(localDates) {
  return localDates.filter(Boolean).sort()[0] ?? null;
}
