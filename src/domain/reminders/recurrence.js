import { addLocalDays, countDaysBetween, toUtcDate } from "./localDates";

function findMonthlyOccurrence(readingDay, earliestDate) {
  const earliest = new Date(earliestDate);
  const monthOffset = earliest.getUTCDate() > readingDay ? 1 : 0;
  return toUtcDate(
    earliest.setUTCMonth(earliest.getUTCMonth() + monthOffset, readingDay),
  );
}

/**
 * Returns the first date of a recurrence on or after `earliestDate`, or null
 * when a recurrence of kind "once" is earlier.
 */
export function findOccurrence(
  { kind, date, intervalDays, readingDay },
  earliestDate,
) {
  if (kind === "auto") return findMonthlyOccurrence(readingDay, earliestDate);
  if (date >= earliestDate) return date;
  if (kind === "once") return null;

  const intervalCount = Math.ceil(
    countDaysBetween(date, earliestDate) / intervalDays,
  );
  return addLocalDays(date, intervalCount * intervalDays);
}
