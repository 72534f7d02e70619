import { countDaysBetween } from "./localDates";

function compareStrings(first, second) {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}

/**
 * Returns `{ meter, dueDate }` once for each meter that awaits a reading,
 * earliest first. Within a date, the meters of a property stay together.
 */
export function listNextReadings(schedules) {
  const openSchedules = schedules
    .filter((schedule) => schedule.dueDate)
    .sort(
      (first, second) =>
        compareStrings(first.dueDate, second.dueDate) ||
        compareStrings(first.meter.propertyId, second.meter.propertyId) ||
        first.meter.sortIndex - second.meter.sortIndex,
    );

  const nextReadingsByMeterId = new Map();
  for (const { meter, dueDate } of openSchedules) {
    if (!nextReadingsByMeterId.has(meter.id))
      nextReadingsByMeterId.set(meter.id, { meter, dueDate });
  }
  return [...nextReadingsByMeterId.values()];
}

/** `isDue` holds from the due date on, and `isOverdue` from the day after it. */
export function getDueStatus(dueDate, today) {
  return { dueDate, isDue: dueDate <= today, isOverdue: dueDate < today };
}

/** Returns the next due date with its meters, or null when there is none or a reading is already due. */
export function findUpcomingReading(nextReadings, today) {
  const dueDate = nextReadings[0]?.dueDate;
  if (!dueDate || dueDate <= today) return null;

  const meters = nextReadings
    .filter((reading) => reading.dueDate === dueDate)
    .map(({ meter }) => meter);
  return { dueDate, daysLeft: countDaysBetween(today, dueDate), meters };
}
