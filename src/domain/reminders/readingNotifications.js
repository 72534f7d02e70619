import { findLowerBound } from "../usage/binarySearch";
import { addLocalDays, toLocalInstant } from "./localDates";
import { findOccurrence } from "./recurrence";
import {
  findUpcomingOccurrence,
  hasNudge,
  NUDGE_DELAY_DAYS,
} from "./schedules";

/** Merges schedules that fire at the same instants, so that their dates are calculated once. */
function groupByTiming(schedules) {
  const groupsByKey = new Map();
  for (const schedule of schedules) {
    const { reminder, dueDate, meter } = schedule;
    const key = `${dueDate} ${reminder.timeOfDay} ${reminder.kind} ${reminder.intervalDays}`;
    if (!groupsByKey.has(key))
      groupsByKey.set(key, { index: groupsByKey.size, schedule, meters: [] });
    groupsByKey.get(key).meters.push(meter);
  }
  return [...groupsByKey.values()];
}

/** A cursor points at one occurrence of a group. Returns null past the last one. */
function createCursor(group, occurrenceDate, delayDays) {
  if (!occurrenceDate) return null;

  const fireAt = toLocalInstant(
    addLocalDays(occurrenceDate, delayDays),
    group.schedule.reminder.timeOfDay,
  );
  return { group, occurrenceDate, delayDays, fireAtMs: fireAt.getTime() };
}

function advanceCursor({ group, occurrenceDate, delayDays }) {
  const nextDate = findOccurrence(
    group.schedule.recurrence,
    addLocalDays(occurrenceDate, 1),
  );
  return createCursor(group, nextDate, delayDays);
}

/** Usually the due date itself is the next occurrence, which saves the search. */
function createFirstCursor(group, delayDays, now) {
  const cursor = createCursor(group, group.schedule.dueDate, delayDays);
  if (!cursor || cursor.fireAtMs > now.getTime()) return cursor;
  return createCursor(
    group,
    findUpcomingOccurrence(group.schedule, now, delayDays),
    delayDays,
  );
}

function compareCursors(first, second) {
  return (
    first.fireAtMs - second.fireAtMs || first.group.index - second.group.index
  );
}

function insertCursor(cursors, cursor) {
  const isLater = (index) => compareCursors(cursors[index], cursor) > 0;
  cursors.splice(findLowerBound(cursors.length, isLater), 0, cursor);
}

/** Merges the occurrences of all schedules in time order, one notification per instant. */
function listNotifications({ kind, schedules, delayDays, now, maxCount }) {
  const notifications = [];
  const cursors = groupByTiming(schedules)
    .map((group) => createFirstCursor(group, delayDays, now))
    .filter(Boolean)
    .sort(compareCursors);

  while (cursors.length > 0 && notifications.length < maxCount) {
    const { fireAtMs } = cursors[0];
    const meters = new Set();
    while (cursors[0]?.fireAtMs === fireAtMs) {
      const cursor = cursors.shift();
      for (const meter of cursor.group.meters) meters.add(meter);
      const nextCursor = advanceCursor(cursor);
      if (nextCursor) insertCursor(cursors, nextCursor);
    }
    notifications.push({
      kind,
      fireAt: new Date(fireAtMs),
      meters: [...meters],
    });
  }
  return notifications;
}

/**
 * Returns the next `maxCount` reminders and the next `maxCount` nudges, on the
 * assumption that no further reading is saved.
 */
export function listReadingNotifications(schedules, now, maxCount) {
  const nudgeSchedules = schedules.filter(({ reminder }) => hasNudge(reminder));
  return [
    ...listNotifications({
      kind: "reading",
      schedules,
      delayDays: 0,
      now,
      maxCount,
    }),
    ...listNotifications({
      kind: "nudge",
      schedules: nudgeSchedules,
      delayDays: NUDGE_DELAY_DAYS,
      now,
      maxCount,
    }),
  ];
}
