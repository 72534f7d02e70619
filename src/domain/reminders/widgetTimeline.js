import { parseLocalDate, toLocalDate } from "../dates";
import { addLocalDays } from "./localDates";

function getStatus(dueDate, today) {
  if (dueDate < today) return "overdue";
  if (dueDate === today) return "today";
  return dueDate === addLocalDays(today, 1) ? "tomorrow" : "upcoming";
}

function createEntry(nextReadings, date) {
  const [{ meter, dueDate }] = nextReadings;
  const today = toLocalDate(date);
  const dueReadings = nextReadings.filter(
    (other) => other.dueDate === dueDate || other.dueDate <= today,
  );
  return {
    date,
    status: getStatus(dueDate, today),
    meter,
    dueDate,
    otherMeterCount: dueReadings.length - 1,
  };
}

/**
 * Returns an entry for `now` and for each later midnight at which the widget
 * changes, so that it stays current while the app is closed. `nextReadings`
 * is sorted by `dueDate` and not empty.
 */
export function calculateWidgetTimeline(nextReadings, now) {
  const today = toLocalDate(now);
  const dueDates = nextReadings.map(({ dueDate }) => dueDate);
  const changeDates = new Set([
    addLocalDays(dueDates[0], -1),
    addLocalDays(dueDates[0], 1),
    ...dueDates,
  ]);
  const midnights = [...changeDates]
    .filter((date) => date > today)
    .sort()
    .map(parseLocalDate);

  return [now, ...midnights].map((date) => createEntry(nextReadings, date));
}
