import { subDays } from "date-fns/subDays";

import { toLocalDate } from "../dates";
import { suggestReadingDay } from "./readingDay";
import { addLocalDays, toLocalInstant } from "./localDates";
import { findOccurrence } from "./recurrence";

export const NUDGE_DELAY_DAYS = 3;

const MAX_EARLY_DAYS = 3;
const DAYS_PER_WEEK = 7;

/** A reading this many days before an occurrence already satisfies it. */
function getEarlyDayCount({ kind, intervalDays }) {
  if (kind === "auto") return MAX_EARLY_DAYS;
  if (kind === "once") return 0;
  return Math.min(MAX_EARLY_DAYS, Math.floor(intervalDays / DAYS_PER_WEEK));
}

function getLaterDate(firstDate, secondDate) {
  return firstDate > secondDate ? firstDate : secondDate;
}

function getRecurrence(
  { kind, date, intervalDays, readingDay },
  meter,
  readings,
) {
  if (kind !== "auto") return { kind, date, intervalDays };
  return {
    kind,
    readingDay: readingDay ?? meter.readingDay ?? suggestReadingDay(readings),
  };
}

/** A one-off reminder asks for a new reading, even on a day that already has one. */
function canSatisfy(reading, reminder) {
  if (!reading) return false;
  return reminder.kind !== "once" || reading.takenAt >= reminder.createdAt;
}

/**
 * Applies one reminder to one meter. `dueDate` is the first occurrence that no
 * reading satisfies, or null when none is left. Occurrences from before the
 * reminder or the meter existed do not count.
 */
export function calculateSchedule(reminder, meter, readings = []) {
  const recurrence = getRecurrence(reminder, meter, readings);
  const startDate = toLocalDate(
    getLaterDate(reminder.createdAt, meter.createdAt),
  );

  const latestReading = readings.at(-1);
  const firstUnsatisfiedDate = canSatisfy(latestReading, reminder)
    ? addLocalDays(
        toLocalDate(latestReading.takenAt),
        getEarlyDayCount(reminder) + 1,
      )
    : startDate;
  const dueDate = findOccurrence(
    recurrence,
    getLaterDate(startDate, firstUnsatisfiedDate),
  );

  return { reminder, meter, recurrence, startDate, dueDate };
}

/** Returns `{ reminder, meter }` for each reminder and each of `meters` that it covers. */
export function pairRemindersWithMeters(reminders, meters) {
  const metersById = new Map(meters.map((meter) => [meter.id, meter]));

  return reminders.flatMap((reminder) => {
    const coveredMeters = reminder.meterId
      ? [metersById.get(reminder.meterId)]
      : meters;
    return coveredMeters
      .filter((meter) => meter && !meter.deletedAt)
      .map((meter) => ({ reminder, meter }));
  });
}

export function calculateSchedules({ reminders, meters, readingsByMeterId }) {
  return pairRemindersWithMeters(reminders, meters).map(({ reminder, meter }) =>
    calculateSchedule(reminder, meter, readingsByMeterId[meter.id]),
  );
}

/** A reminder that repeats within the nudge delay is followed by its next occurrence instead. */
export function supportsNudge({ kind, intervalDays }) {
  return kind !== "repeating" || Number(intervalDays) > NUDGE_DELAY_DAYS;
}

export function getNudgeDate(occurrenceDate) {
  return addLocalDays(occurrenceDate, NUDGE_DELAY_DAYS);
}

export function hasNudge(reminder) {
  return reminder.nudge && supportsNudge(reminder);
}

/**
 * Returns the first unsatisfied occurrence whose notification, sent
 * `delayDays` after it, is later than `now`; null when there is none.
 */
export function findUpcomingOccurrence(
  { reminder, recurrence, dueDate },
  now,
  delayDays = 0,
) {
  if (!dueDate) return null;

  const hasTimePassed =
    toLocalInstant(toLocalDate(now), reminder.timeOfDay) <= now;
  const earliestDate = toLocalDate(
    subDays(now, hasTimePassed ? delayDays - 1 : delayDays),
  );
  return findOccurrence(recurrence, getLaterDate(dueDate, earliestDate));
}
