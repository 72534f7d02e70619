import { toLocalDate } from "../dates";
import { findEarliestDate, toLocalInstant } from "./localDates";
import { findOccurrence } from "./recurrence";
import { findUpcomingOccurrence, getNudgeDate, hasNudge } from "./schedules";

function hasSatisfiedOccurrence({ recurrence, startDate, dueDate }) {
  return findOccurrence(recurrence, startDate) !== dueDate;
}

function calculateState(reminder, schedules, now) {
  const dueDate = findEarliestDate(
    schedules.map((schedule) => schedule.dueDate),
  );
  if (!dueDate || dueDate > toLocalDate(now)) {
    return schedules.some(hasSatisfiedOccurrence) ? "satisfied" : "scheduled";
  }

  const nudgeAt = toLocalInstant(getNudgeDate(dueDate), reminder.timeOfDay);
  return hasNudge(reminder) && nudgeAt <= now ? "nudged" : "due";
}

/** Returns the reading day that all of `schedules` have in common, or null. */
function findCommonReadingDay(schedules) {
  const [readingDay = null, ...otherDays] = new Set(
    schedules.map(({ recurrence }) => recurrence.readingDay),
  );
  return otherDays.length === 0 ? readingDay : null;
}

/**
 * Returns a reminder's `state` ("scheduled", "due", "nudged" or "satisfied")
 * and the date of its next notification. Both are derived from the readings,
 * so an edit, a deletion or a sync cannot leave them stale.
 */
export function calculateReminderStatus(reminder, schedules, now) {
  return {
    state: calculateState(reminder, schedules, now),
    nextDate: findEarliestDate(
      schedules.map((schedule) => findUpcomingOccurrence(schedule, now)),
    ),
    readingDay: findCommonReadingDay(schedules),
  };
}
