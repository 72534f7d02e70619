import { parseLocalDate, toLocalDate } from "../dates";
import { addLocalDays, countDaysBetween } from "./localDates";

function findMonthlyOccurrence(readingDay, earliestDate) {
  const earliest = parseLocalDate(earliestDate);
  const monthOffset = earliest.getDate() > readingDay ? 1 : 0;
  return toLocalDate(
    new Date(
      earliest.getFullYear(),
      earliest.getMonth() + monthOffset,
      readingDay,
    ),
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
