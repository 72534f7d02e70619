import { MILLISECONDS_PER_DAY } from "../dates";

// `Date.parse` reads a `YYYY-MM-DD` date as UTC, where all days are equally long.
// Without a JIT compiler, that is over ten times faster than date-fns' `parseISO`.

/** Returns the `YYYY-MM-DD` date of `instantMs` in UTC. */
export function toUtcDate(instantMs) {
  return new Date(instantMs).toISOString().slice(0, 10);
}

/** Adds calendar days to a `YYYY-MM-DD` date. */
export function addLocalDays(localDate, dayCount) {
  return toUtcDate(Date.parse(localDate) + dayCount * MILLISECONDS_PER_DAY);
}

export function countDaysBetween(startDate, endDate) {
  return (Date.parse(endDate) - Date.parse(startDate)) / MILLISECONDS_PER_DAY;
}

/** Returns the instant at which the device's clock shows `timeOfDay` (`HH:mm`) on `localDate`. */
export function toLocalInstant(localDate, timeOfDay) {
  return new Date(`${localDate}T${timeOfDay}`);
}

/** Ignores null entries, and returns null when no date is left. */
export function findEarliestDate(localDates) {
  return localDates.filter(Boolean).sort()[0] ?? null;
}
